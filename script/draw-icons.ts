import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import sharp from 'sharp';

const FOLDER = join(__dirname, '../assets/icons');
const PINE = '#00705F';
const MINT = '#4FD1B5';
const WHITE = '#FFFFFF';
const NIGHT = '#0E1110';

interface Icon {
  size: number;
  ink: string;
  ground?: string;
  /** The mark's width as a share of the icon's. */
  scale: number;
  /** For places where the system does not round the corners itself. */
  rounded?: boolean;
}

/** A heart in a viewfinder, on a 100 x 100 grid. */
function mark(ink: string): string {
  const corners = [0, 90, 180, 270].map(
    (angle) => `<path d="M4 28V20A16 16 0 0 1 20 4H28" transform="rotate(${angle} 50 50)"/>`,
  );
  const heart =
    'M50 36C47.4 30.8 42.6 28 37.4 28C29.2 28 23 34.4 23 43C23 56.4 36.6 67.4 47.4 75.2' +
    'Q50 77 52.6 75.2C63.4 67.4 77 56.4 77 43C77 34.4 70.8 28 62.6 28C57.4 28 52.6 30.8 50 36Z';
  return `<g fill="none" stroke="${ink}" stroke-width="8" stroke-linecap="round">${corners.join('')}</g><path d="${heart}" fill="${ink}"/>`;
}

function svg({ size, ink, ground, scale, rounded }: Icon): string {
  const inset = +(50 * (1 - scale)).toFixed(2);
  const backdrop = ground ? `<rect width="100" height="100" rx="${rounded ? 22 : 0}" fill="${ground}"/>` : '';
  const placed = `<g transform="translate(${inset} ${inset}) scale(${scale})">${mark(ink)}</g>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">${backdrop}${placed}</svg>\n`;
}

const onPine = { ink: WHITE, ground: PINE };
const favicon: Icon = { ...onPine, size: 48, scale: 0.72, rounded: true };

const ICONS: Record<string, Icon> = {
  icon: { ...onPine, size: 1024, scale: 0.62 },
  'icon-dark': { size: 1024, ink: MINT, ground: NIGHT, scale: 0.62 },
  'icon-tinted': { size: 1024, ink: WHITE, ground: '#000000', scale: 0.62 },
  // Android may crop an adaptive icon to a circle 61% as wide, and a browser a maskable one to 80%.
  adaptive: { size: 1024, ink: WHITE, scale: 0.42 },
  'web-maskable-512': { ...onPine, size: 512, scale: 0.56 },
  'web-192': { ...onPine, size: 192, scale: 0.62, rounded: true },
  'web-512': { ...onPine, size: 512, scale: 0.62, rounded: true },
  'apple-touch-180': { ...onPine, size: 180, scale: 0.62 },
  favicon,
  splash: { size: 512, ink: PINE, scale: 1 },
  'splash-dark': { size: 512, ink: MINT, scale: 1 },
};

async function main(): Promise<void> {
  await writeFile(join(FOLDER, 'icon.svg'), svg(favicon));
  for (const [name, icon] of Object.entries(ICONS)) {
    const picture = sharp(Buffer.from(svg(icon)));
    // The App Store refuses an icon that has an alpha channel.
    if (icon.ground && !icon.rounded) picture.removeAlpha();
    await picture.png({ compressionLevel: 9 }).toFile(join(FOLDER, `${name}.png`));
  }
}

void main();
