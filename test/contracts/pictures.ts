import type Sharp from 'sharp';

import type { PictureName } from './types';

/** Takes sharp as an argument, because the pretended phone has to load it outside its engine. */
export function picturesWith(sharp: typeof Sharp) {
  const draw = (width: number, height: number, shapes: string) =>
    sharp(
      new TextEncoder().encode(
        `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${shapes}</svg>`,
      ),
    );

  function scene(seed: number, shape: (x: number, y: number, size: number) => string) {
    const next = (limit: number) => (seed = (seed * 48271) % 2147483647) % limit;
    const shapes = Array.from(
      { length: 60 },
      () => `<${shape(next(480), next(360), 8 + next(50))} fill="hsl(${next(360)} 70% ${20 + next(60)}%)"/>`,
    );
    return draw(480, 360, `<rect width="480" height="360" fill="#998"/>${shapes.join('')}`).jpeg();
  }

  const pictures: Record<PictureName, () => Sharp.Sharp> = {
    'scene.jpg': () => scene(7, (x, y, size) => `circle cx="${x}" cy="${y}" r="${size}"`),
    'other.jpg': () => scene(11, (x, y, size) => `rect x="${x}" y="${y}" width="${size * 3}" height="${size / 2}"`),
    // Shot sideways: upright, it is 1200 x 2400 and red at the top.
    'turned.jpg': () =>
      draw(2400, 1200, '<rect width="2400" height="1200" fill="blue"/><rect width="600" height="1200" fill="red"/>')
        .withMetadata({ orientation: 6 })
        .withExifMerge({
          IFD2: { DateTimeOriginal: '2024:05:01 10:00:00' },
          IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '35/1 0/1 0/1' },
        })
        .jpeg(),
    'transparent.png': () => draw(90, 60, '<circle cx="45" cy="30" r="15" fill="blue"/>').png(),
  };

  return {
    picture: async (name: PictureName) => ({ name, bytes: new Uint8Array(await pictures[name]().toBuffer()) }),
    async inspect(jpeg: Uint8Array) {
      const { format, width, height, exif } = await sharp(jpeg).metadata();
      const pixels = await sharp(jpeg).raw().toBuffer();
      const corner = `#${Array.from(pixels.subarray(0, 3), (value) => (value > 127 ? 'f' : '0')).join('')}`;
      return { format, size: [width, height], hasExif: !!exif, corner };
    },
  };
}
