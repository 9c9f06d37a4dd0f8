import sharp from 'sharp';
import type { Picture } from '../../e2e/support/pictures';

const repeat = (count: number, draw: (index: number) => string): string =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');
const shadow = (radius: number): string => `<ellipse cx="300" cy="470" rx="${radius}" ry="22" opacity=".16"/>`;
const room = (wall: string, table: string): string =>
  `<rect x="-300" y="-300" width="1200" height="1200" fill="${wall}"/><rect x="-300" y="410" width="1200" height="500" fill="${table}"/>`;

const DRAWINGS = {
  mug: `${shadow(150)}<path d="M400 250c110-10 110 140 0 150" fill="none" stroke="#b5302a" stroke-width="30"/>
    <path d="M170 190h240v230q0 50-50 50H220q-50 0-50-50z" fill="#d63c33"/><ellipse cx="290" cy="190" rx="120" ry="26" fill="#f6ece4"/>
    <ellipse cx="290" cy="195" rx="104" ry="18" fill="#4a2a1b"/>
    ${repeat(15, (at) => `<circle cx="${200 + (at % 5) * 42 + (Math.floor(at / 5) % 2) * 16}" cy="${265 + Math.floor(at / 5) * 72}" r="${8 + ((at * 7) % 6)}" fill="#fff"/>`)}`,
  teapot: `${shadow(190)}<path d="M205 240c0-170 200-170 200 0" fill="none" stroke="#a8763e" stroke-width="18"/>
    <path d="M175 380q-70-20-100-130l38-8q25 55 80 62z" fill="#27467f"/><ellipse cx="305" cy="345" rx="160" ry="128" fill="#30559a"/>
    <ellipse cx="305" cy="228" rx="80" ry="20" fill="#1f3a6c"/><circle cx="305" cy="203" r="17" fill="#f2efe6"/>
    ${repeat(12, (at) => `<path d="M${190 + (at % 4) * 60} ${320 + Math.floor(at / 4) * 44}a25 25 0 0 1 50 0" fill="none" stroke="#f2efe6" stroke-width="6"/>`)}`,
  plant: `${shadow(110)}${repeat(7, (at) => `<path transform="rotate(${at * 24 - 72} 300 345)" d="M300 345q-62-140 0-${235 + (at % 3) * 25}q62 110 0 ${235 + (at % 3) * 25}" fill="${['#2f7d4f', '#48a066', '#22623e'][at % 3]}"/>`)}
    <path d="M220 350h160l-22 120H242z" fill="#c9713f"/><rect x="208" y="330" width="184" height="36" rx="8" fill="#dc8650"/>`,
  lamp: `${shadow(120)}<path d="M190 250h220l130 220H60z" fill="#ffe9a8" opacity=".25"/><rect x="292" y="240" width="16" height="215" fill="#b9914a"/>
    <path d="M225 470q75-55 150 0z" fill="#cfa658"/><path d="M165 255a135 135 0 0 1 270 0z" fill="#f2b632"/>`,
  camera: `${shadow(200)}<rect x="150" y="215" width="60" height="30" rx="6" fill="#888"/><rect x="110" y="235" width="380" height="230" rx="26" fill="#dcdcdc"/>
    <rect x="110" y="300" width="380" height="130" fill="#2b2b2b"/><rect x="400" y="255" width="60" height="32" rx="5" fill="#35506b"/>
    ${repeat(4, (at) => `<circle cx="300" cy="355" r="${98 - at * 20}" fill="${['#b9b9b9', '#161616', '#31465c', '#0c1620'][at]}"/>`)}<circle cx="282" cy="337" r="10" fill="#cfe6ff"/>`,
  gate: `<circle cx="440" cy="130" r="55" fill="#fff6df"/><path d="M0 410 170 210l130 130 110-90 190 160z" fill="#7fa9a8"/>
    <path d="M185 500l14-290h28l-4 290zM377 500l-4-290h28l14 290zM150 265h300v24H150zM286 210h28v60h-28zM130 195h340v26H130z" fill="#e04a26"/>
    <path d="M100 160q200 34 400 0l-16 38q-184 14-368 0z" fill="#2a2626"/>`,
};

const ROOMS: Record<keyof typeof DRAWINGS, string> = {
  mug: room('#f4e3c8', '#d9b382'),
  teapot: room('#dfe8ee', '#b9c6cc'),
  plant: room('#f7dfdb', '#e8c3bb'),
  lamp: room('#26394d', '#5a4335'),
  camera: room('#bfe0d6', '#8fbfb1'),
  gate: room('#ffd9a8', '#4c8a96'),
};

/** A drawn thing. `elsewhere` shows it tilted and in another room, as a later photo would. */
export async function draw(thing: keyof typeof DRAWINGS, elsewhere = false): Promise<Picture> {
  const scene = elsewhere
    ? `<g transform="rotate(-16 300 330)">${room('#9fb4c0', '#55636b')}${DRAWINGS[thing]}</g>`
    : ROOMS[thing] + DRAWINGS[thing];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 600 600" width="900" height="900">${scene}</svg>`;
  return {
    name: `${thing}.jpg`,
    mimeType: 'image/jpeg',
    buffer: await sharp(Buffer.from(svg)).jpeg({ quality: 92 }).toBuffer(),
  };
}
