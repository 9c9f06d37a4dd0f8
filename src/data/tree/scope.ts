import { Anchor } from '../schema/documents';

/** SQL for the ids that `seeds` selects and of all groups under them. It reads no items. */
export function withSubgroups(seeds: string): string {
  return `WITH RECURSIVE below(id) AS (
    ${seeds} UNION SELECT nodes.id FROM below CROSS JOIN nodes ON nodes.parentId = below.id AND nodes.type = 'group'
  ) SELECT id FROM below`;
}

/** SQL for every parent whose children are out of sight. */
export const HIDDEN_PARENTS = withSubgroups(`VALUES ('${Anchor.trash}'), ('${Anchor.staged}'), ('${Anchor.purging}')`);
