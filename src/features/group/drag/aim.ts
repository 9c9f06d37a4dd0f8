export interface Rows {
  /** Subgroups come first. */
  groupCount: number;
  count: number;
}

interface Aim {
  /** The slot that is held open for the dragged row. */
  gap: number;
  /** The position of the group that the row would go into, or -1. */
  into: number;
}

/** Which position's row is at `slot` once the row at `from` has moved to `to`. */
export function positionBefore(slot: number, from: number, to: number): number {
  'worklet';
  if (slot === to) return from;
  if (slot >= from && slot < to) return slot + 1;
  if (slot <= from && slot > to) return slot - 1;
  return slot;
}

/** How far through a sibling group the finger goes before that group gives way. Until then it is a drop target. */
const GIVE_WAY = 0.75;

/** Where a row lifted `from` a position would land with the finger at `slot`, counted in rows from the list's top. */
export function aim(slot: number, from: number, gap: number, { groupCount, count }: Rows): Aim {
  'worklet';
  const over = Math.floor(slot);
  if (from >= groupCount) {
    if (over >= 0 && over < groupCount) return { gap: from, into: over };
    return { gap: Math.max(groupCount, Math.min(count - 1, over)), into: -1 };
  }
  if (over < 0) return { gap: 0, into: -1 };
  if (over >= groupCount) return { gap: groupCount - 1, into: -1 };
  const downwards = over > gap;
  const through = downwards ? slot - over : over + 1 - slot;
  if (over === gap || through > GIVE_WAY) return { gap: over, into: -1 };
  const beside = downwards ? over - 1 : over + 1;
  return { gap: beside, into: positionBefore(over, from, beside) };
}
