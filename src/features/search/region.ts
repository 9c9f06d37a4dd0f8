import type { Region } from '@/core/ports/imaging';

export interface Point {
  x: number;
  y: number;
}

/** A smaller part holds too few pixels to be recognised. */
export const SMALLEST = 0.1;

const clamp = (value: number, low: number, high: number): number => Math.min(high, Math.max(low, value));

/** Keeps the size where it can, and moves the box back inside the photo. */
function inside(box: Region): Region {
  const [width, height] = [clamp(box.width, SMALLEST, 1), clamp(box.height, SMALLEST, 1)];
  return { x: clamp(box.x, 0, 1 - width), y: clamp(box.y, 0, 1 - height), width, height };
}

export function shifted(box: Region, dx: number, dy: number): Region {
  return inside({ ...box, x: box.x + dx, y: box.y + dy });
}

export function grown(box: Region, amount: number): Region {
  const [width, height] = [clamp(box.width + amount, SMALLEST, 1), clamp(box.height + amount, SMALLEST, 1)];
  return inside({ x: box.x - (width - box.width) / 2, y: box.y - (height - box.height) / 2, width, height });
}

function between(a: Point, b: Point): Region {
  const [x, right] = [clamp(Math.min(a.x, b.x), 0, 1), clamp(Math.max(a.x, b.x), 0, 1)];
  const [y, bottom] = [clamp(Math.min(a.y, b.y), 0, 1), clamp(Math.max(a.y, b.y), 0, 1)];
  return inside({ x, y, width: right - x, height: bottom - y });
}

/**
 * The box after a drag. From within `reach` of a corner it resizes, from inside it moves, and from anywhere else it is
 * drawn anew. All values are fractions of the photo.
 */
export function dragged(box: Region | undefined, from: Point, to: Point, reach: Point): Region {
  if (!box) return between(from, to);
  const [dx, dy] = [to.x - from.x, to.y - from.y];
  const [right, bottom] = [box.x + box.width, box.y + box.height];
  const [nearX, farX] = from.x < box.x + box.width / 2 ? [box.x, right] : [right, box.x];
  const [nearY, farY] = from.y < box.y + box.height / 2 ? [box.y, bottom] : [bottom, box.y];
  if (Math.abs(from.x - nearX) <= reach.x && Math.abs(from.y - nearY) <= reach.y) {
    return between({ x: farX, y: farY }, { x: nearX + dx, y: nearY + dy });
  }
  const within = from.x > box.x && from.x < right && from.y > box.y && from.y < bottom;
  return within ? shifted(box, dx, dy) : between(from, to);
}
