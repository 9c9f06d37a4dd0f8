import { describeCounts } from '@/features/nodes/summaries';

/** An import is counted in items. Its groups are mentioned only when it has nothing else. */
export function describeImport({ groups, items }: { groups: number; items: number }): string {
  return describeCounts(items > 0 ? 0 : groups, items);
}
