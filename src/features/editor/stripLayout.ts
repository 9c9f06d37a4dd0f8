export interface StripLayout {
  columns: number;
  /** A tile's side. */
  size: number;
  /** From one tile to the next. */
  step: number;
}

const GAP = 8;
const WIDEST_TILE = 104;

/** The strip wraps, so that every photo is in view and a drag never has to scroll. */
export function layOutStrip(width: number): StripLayout {
  const columns = Math.max(4, Math.ceil((width + GAP) / (WIDEST_TILE + GAP)));
  const step = (width + GAP) / columns;
  return { columns, step, size: step - GAP };
}

export function cornerOf({ columns, step }: StripLayout, index: number): { x: number; y: number } {
  'worklet';
  return { x: (index % columns) * step, y: Math.floor(index / columns) * step };
}

/** The place nearest to a tile whose corner is dragged to `x`, `y`. */
export function placeAt({ columns, step }: StripLayout, x: number, y: number, count: number): number {
  'worklet';
  const column = Math.min(columns - 1, Math.max(0, Math.round(x / step)));
  const row = Math.min(Math.ceil(count / columns) - 1, Math.max(0, Math.round(y / step)));
  return Math.min(count - 1, row * columns + column);
}
