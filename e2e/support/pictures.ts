import sharp, { type Sharp } from 'sharp';

export interface Picture {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

function seeded(seed: number) {
  let state = (seed * 2654435761 + 1) >>> 0;
  return () => (state = (Math.imul(state, 1664525) + 1013904223) >>> 0) / 2 ** 32;
}

/** A busy, one-of-a-kind scene. The same seed draws the same picture. */
export async function drawPicture(seed: number, name = `picture-${seed}.jpg`): Promise<Picture> {
  const random = seeded(seed);
  const upTo = (limit: number) => Math.floor(random() * limit);
  const colour = () => `hsl(${upTo(360)} ${40 + upTo(55)}% ${20 + upTo(65)}%)`;
  const point = () => `${upTo(640)},${upTo(480)}`;
  const shapes = [
    () => `<circle cx="${upTo(640)}" cy="${upTo(480)}" r="${8 + upTo(60)}" fill="${colour()}"/>`,
    () =>
      `<rect x="${upTo(600)}" y="${upTo(440)}" width="${10 + upTo(120)}" height="${10 + upTo(120)}" fill="${colour()}"/>`,
    () => `<polygon points="${point()} ${point()} ${point()}" fill="${colour()}"/>`,
    () =>
      `<path d="M${point()} Q${point()} ${point()}" fill="none" stroke="${colour()}" stroke-width="${3 + upTo(12)}"/>`,
  ];
  const scene = Array.from({ length: 40 }, () => shapes[random() < 0.7 ? seed % 4 : upTo(4)]()).join('');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="640" height="480"><rect width="640" height="480" fill="${colour()}"/>${scene}</svg>`;
  return { name, mimeType: 'image/jpeg', buffer: await sharp(Buffer.from(svg)).jpeg({ quality: 90 }).toBuffer() };
}

export const drawPictures = (count: number) =>
  Promise.all(Array.from({ length: count }, (_, seed) => drawPicture(seed)));

export const NOT_AN_IMAGE: Picture = {
  name: 'notes.jpg',
  mimeType: 'image/jpeg',
  buffer: Buffer.from('Just some words.'),
};

/** A drawn picture, or a file's path, changed by sharp. */
export async function alter(photo: Picture | string, change: (image: Sharp) => Sharp): Promise<Picture> {
  const buffer = await change(sharp(typeof photo === 'string' ? photo : photo.buffer))
    .jpeg({ quality: 90 })
    .toBuffer();
  return { name: 'altered.jpg', mimeType: 'image/jpeg', buffer };
}

export const upsideDownAndDark = (photo: Picture | string) => alter(photo, (image) => image.rotate(180).linear(0.6, 0));
