import type { Pixels } from '@/core/ports/imaging';
import { createPacer } from '@/core/task';

const HEADER = 54;

export function isOpaque({ data }: Pixels): boolean {
  for (let alpha = 3; alpha < data.length; alpha += 4) if (data[alpha] < 255) return false;
  return true;
}

/** The picture on white, as a 24-bit BMP: both phones read that, and it takes no compressing. */
export async function flattenToBmp({ data, width, height }: Pixels): Promise<Uint8Array> {
  const rowLength = Math.ceil((width * 3) / 4) * 4;
  const bmp = new Uint8Array(HEADER + rowLength * height);
  const header = new DataView(bmp.buffer);
  bmp.set([0x42, 0x4d]); // "BM"
  header.setUint32(2, bmp.length, true);
  header.setUint32(10, HEADER, true); // where the pixels start
  header.setUint32(14, 40, true); // the size of the information that follows
  header.setUint32(18, width, true);
  header.setUint32(22, height, true);
  header.setUint16(26, 1, true); // planes
  header.setUint16(28, 24, true); // bits a pixel

  const pace = createPacer();
  for (let y = 0; y < height; y++) {
    // Rows run from the bottom, and colours from blue.
    let to = HEADER + (height - 1 - y) * rowLength;
    for (let from = y * width * 4, end = from + width * 4; from < end; from += 4) {
      const alpha = data[from + 3];
      const white = 255 * (255 - alpha) + 127;
      bmp[to++] = (data[from + 2] * alpha + white) / 255;
      bmp[to++] = (data[from + 1] * alpha + white) / 255;
      bmp[to++] = (data[from] * alpha + white) / 255;
    }
    await pace();
  }
  return bmp;
}
