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
