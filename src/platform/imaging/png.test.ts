import * as fc from 'fast-check';
import sharp from 'sharp';
import { decodePng } from './png';

const picture = fc.record({
  width: fc.integer({ min: 1, max: 60 }),
  height: fc.integer({ min: 1, max: 40 }),
  // Smooth and noisy pictures make the encoder choose different filters.
  noise: fc.constantFrom(0, 5, 255),
  seed: fc.nat(1000),
});

function draw({ width, height, noise, seed }) {
  const data = new Uint8Array(width * height * 4).map(
    (_, at) => ((at >> 2) % width) * 2 + (at / width) * 0.7 + ((Math.abs(Math.sin(at + seed)) * 1e4) % 1) * noise,
  );
  return sharp(data, { raw: { width, height, channels: 4 } });
}

describe('decodePng', () => {
  it('agrees with libpng on grey and colour, with and without alpha, at 8 and 16 bits', async () => {
    const spaces = fc.constantFrom('srgb', 'rgb16', 'b-w', 'grey16');
    await fc.assert(
      fc.asyncProperty(picture, spaces, fc.boolean(), async (shape, space, hasAlpha) => {
        const source = hasAlpha ? draw(shape) : draw(shape).removeAlpha();
        const png = await source.toColourspace(space).png({ adaptiveFiltering: true }).toBuffer();
        const expected = await sharp(png).toColourspace('srgb').ensureAlpha().raw().toBuffer();
        const { data, width, height } = await decodePng(png);
        expect([width, height]).toEqual([shape.width, shape.height]);
        expect(data.findIndex((value, at) => Math.abs(value - expected[at]) > 1)).toBe(-1);
      }),
      { seed: 1, numRuns: 80 },
    );
  });

  it('rejects a file that is cut short, and a palette', async () => {
    const shape = { width: 60, height: 40, noise: 255, seed: 1 };
    const png = await draw(shape).png().toBuffer();
    await expect(decodePng(png.subarray(0, png.length / 2))).rejects.toThrow();
    await expect(decodePng(await draw(shape).png({ palette: true }).toBuffer())).rejects.toThrow('kind');
  });
});
