import type { Region } from '@/core/ports/imaging';

export interface Size {
  width: number;
  height: number;
}

/** Never enlarges. */
export function fitWithin({ width, height }: Size, edge: number): Size {
  const scale = Math.min(1, edge / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

function spanOf(start: number, length: number, total: number): [number, number] {
  const first = Math.min(Math.max(Math.round(start * total), 0), total - 1);
  const end = Math.min(Math.max(Math.round((start + length) * total), first + 1), total);
  return [first, end - first];
}

/** The region in whole pixels: inside the photo, and never empty. */
export function cropOf(size: Size, region: Region = { x: 0, y: 0, width: 1, height: 1 }): Region {
  const [x, width] = spanOf(region.x, region.width, size.width);
  const [y, height] = spanOf(region.y, region.height, size.height);
  return { x, y, width, height };
}

/** The sizes on the way down to an edge, each at least half the one before. Empty when the photo already fits. */
export function shrinkSteps(size: Size, edge: number): Size[] {
  const steps: Size[] = [];
  for (let next = edge; next < Math.max(size.width, size.height); next *= 2) steps.unshift(fitWithin(size, next));
  return steps;
}
