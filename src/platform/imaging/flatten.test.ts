import { imageSize } from 'image-size';
import { flattenToBmp, isOpaque } from './flatten';

describe('flattenToBmp', () => {
  const clearHalfSolid = [0, 0, 0, 0, 0, 0, 200, 128, 10, 20, 30, 255];
  const pixels = { data: Uint8Array.from(clearHalfSolid), width: 1, height: 3 };

  it('puts the picture on white, in padded rows from the bottom', async () => {
    const bmp = await flattenToBmp(pixels);
    expect([...bmp.subarray(54)]).toEqual([30, 20, 10, 0, 227, 127, 127, 0, 255, 255, 255, 0]);
    expect(imageSize(bmp)).toEqual({ type: 'bmp', width: 1, height: 3 });
  });

  it('is needed only where something shows through', () => {
    expect(isOpaque(pixels)).toBe(false);
    expect(isOpaque({ data: pixels.data.subarray(8), width: 1, height: 1 })).toBe(true);
  });
});
