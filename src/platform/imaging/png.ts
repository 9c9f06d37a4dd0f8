import { Unzlib } from 'fflate';

import type { Pixels } from '@/core/ports/imaging';
import { createPacer } from '@/core/task';

/** Deflate packs up to 1,032 bytes into one, so this bounds the work of a step, even for a blank image. */
const INFLATE_STEP = 512;
const FIRST_CHUNK = 8;
const IDAT = 0x49444154;
const CHANNELS: Record<number, number | undefined> = { 0: 1, 2: 3, 4: 2, 6: 4 };

function* compressedSteps(png: Uint8Array, view: DataView): Generator<Uint8Array> {
  for (let chunk = FIRST_CHUNK; chunk + 8 <= png.length; chunk += view.getUint32(chunk) + 12) {
    if (view.getUint32(chunk + 4) !== IDAT) continue;
    const data = png.subarray(chunk + 8, chunk + 8 + view.getUint32(chunk));
    for (let at = 0; at < data.length; at += INFLATE_STEP) yield data.subarray(at, at + INFLATE_STEP);
  }
}

/** Both rows begin with one pixel of zeros, so that every byte has a left neighbour. */
function unfilter(filter: number, row: Uint8Array, above: Uint8Array, pixel: number): void {
  const end = row.length;
  if (filter === 1) for (let i = pixel; i < end; i++) row[i] += row[i - pixel];
  if (filter === 2) for (let i = pixel; i < end; i++) row[i] += above[i];
  if (filter === 3) for (let i = pixel; i < end; i++) row[i] += (row[i - pixel] + above[i]) >> 1;
  if (filter !== 4) return;
  for (let i = pixel; i < end; i++) {
    const left = row[i - pixel];
    const up = above[i];
    const corner = above[i - pixel];
    const fromLeft = up > corner ? up - corner : corner - up;
    const fromUp = left > corner ? left - corner : corner - left;
    const sum = left + up - 2 * corner;
    const fromCorner = sum > 0 ? sum : -sum;
    row[i] += fromLeft <= fromUp && fromLeft <= fromCorner ? left : fromUp <= fromCorner ? up : corner;
  }
}

/** Takes the high byte of a 16-bit sample. */
function copyAsRgba(row: Uint8Array, channels: number, sample: number, target: Uint8Array): void {
  const pixel = channels * sample;
  if (channels === 4 && sample === 1) return target.set(row.subarray(pixel));
  const green = channels > 2 ? sample : 0;
  const blue = 2 * green;
  const alpha = channels % 2 === 0 ? pixel - sample : 0;
  for (let from = pixel, to = 0; to < target.length; from += pixel, to += 4) {
    target[to] = row[from];
    target[to + 1] = row[from + green];
    target[to + 2] = row[from + blue];
    target[to + 3] = alpha ? row[from + alpha] : 255;
  }
}

/**
 * Decodes the PNGs that phones write: grey or colour, 8 or 16 bits, no palette and no interlacing. It lets the screen
 * draw between rows, whereas PNG libraries decode in one call, which without a JIT takes hundreds of milliseconds.
 */
export async function decodePng(png: Uint8Array): Promise<Pixels> {
  const view = new DataView(png.buffer, png.byteOffset, png.byteLength);
  const [width, height] = [view.getUint32(16), view.getUint32(20)];
  const [bits, colourType, , , interlaced] = png.subarray(24, 29);
  const channels = CHANNELS[colourType];
  if (!channels || bits < 8 || interlaced) throw new Error('The PNG is of a kind that phones do not write.');
  const pixel = (channels * bits) / 8;
  const lineLength = 1 + width * pixel;

  const lines = new Uint8Array(lineLength * height);
  let inflated = 0;
  const inflater = new Unzlib((bytes) => {
    lines.set(bytes, inflated);
    inflated += bytes.length;
  });
  const pace = createPacer();
  for (const step of compressedSteps(png, view)) {
    inflater.push(step);
    await pace();
  }
  inflater.push(new Uint8Array(), true);
  if (inflated < lines.length) throw new Error('The PNG is cut short.');

  const data = new Uint8Array(width * height * 4);
  let row = new Uint8Array((width + 1) * pixel);
  let above = row.slice();
  for (let y = 0; y < height; y++) {
    [row, above] = [above, row];
    row.set(lines.subarray(y * lineLength + 1, (y + 1) * lineLength), pixel);
    unfilter(lines[y * lineLength], row, above, pixel);
    copyAsRgba(row, channels, bits / 8, data.subarray(y * width * 4, (y + 1) * width * 4));
    await pace();
  }
  return { data, width, height };
}
