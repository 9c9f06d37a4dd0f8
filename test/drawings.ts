import sharp from 'sharp';

export const drawing = (shapes: string, ground = 'white') =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="640" height="480"><rect width="640" height="480" fill="${ground}"/>${shapes}</svg>`,
    ),
  )
    .png()
    .toBuffer();

/** A busy picture of coloured triangles. Each seed gives another. */
export function poster(seed: number) {
  let state = seed * 7919 + 1;
  const next = (limit: number) => (state = (state * 48271) % 2147483647) % limit;
  const triangles = Array.from({ length: 120 }, () => {
    const [x, y] = [next(640), next(480)];
    const corners = [0, 1, 2].map(() => `${x + next(160) - 80},${y + next(160) - 80}`);
    return `<polygon points="${corners.join(' ')}" fill="hsl(${(seed * 100 + next(120)) % 360},70%,${15 + next(70)}%)"/>`;
  });
  return drawing(triangles.join(''), '#ddd');
}
