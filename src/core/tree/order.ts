import type { TreeNode } from '../records';

export type SortOrder = 'name' | 'newest' | 'oldest';
type Sortable = Pick<TreeNode, 'name' | 'createdAt'>;

const SMALLEST_GAP = 1e-6;

/**
 * The sortKey for a drop between two siblings, either of which may be absent. Null when the gap has become too small,
 * and the siblings must be renumbered 1, 2, 3 and so on.
 */
export function keyBetween(before: number | undefined, after: number | undefined): number | null {
  if (before === undefined) return after === undefined ? 1 : after - 1;
  if (after === undefined) return before + 1;
  return (after - before) / 2 < SMALLEST_GAP ? null : (before + after) / 2;
}

/** Names compare as the language does, with "Shelf 2" before "Shelf 10". */
export function comparator(order: SortOrder, locale: string): (a: Sortable, b: Sortable) => number {
  if (order === 'name') {
    const collator = new Intl.Collator(locale, { numeric: true });
    return (a, b) => collator.compare(a.name, b.name);
  }
  const direction = order === 'oldest' ? 1 : -1;
  return (a, b) => direction * (Date.parse(a.createdAt) - Date.parse(b.createdAt));
}

const SORTED_AT_ONCE = 64;

/** A stable merge sort that lets the screen draw meanwhile. `Array.sort` holds a phone for seconds on a large group. */
export async function sortInSteps<T>(
  list: T[],
  compare: (a: T, b: T) => number,
  pace: () => Promise<void>,
): Promise<T[]> {
  if (list.length <= SORTED_AT_ONCE) return [...list].sort(compare);
  const middle = list.length >> 1;
  const left = await sortInSteps(list.slice(0, middle), compare, pace);
  const right = await sortInSteps(list.slice(middle), compare, pace);
  const merged: T[] = [];
  let l = 0;
  let r = 0;
  while (l < left.length && r < right.length) {
    merged.push(compare(left[l], right[r]) <= 0 ? left[l++] : right[r++]);
    if (merged.length % SORTED_AT_ONCE === 0) await pace();
  }
  return merged.concat(left.slice(l), right.slice(r));
}
