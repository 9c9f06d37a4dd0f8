import { MAX_DEPTH } from '../limits';
import type { BackupNode } from './format';
import { badRecord, cycle, lostParent, tooDeep } from './problems';

/** Checks that a backup's nodes form one tree with each group listed before its contents. Only groups are kept. */
export class TreeCheck {
  private readonly depths = new Map<string | null, number>([[null, 0]]);
  private readonly unplacedGroups = new Map<string | null, BackupNode>();
  private firstUnplaced: BackupNode | undefined;
  private position = 0;

  add(node: BackupNode): void {
    this.position += 1;
    if (this.depths.has(node.id)) throw badRecord(this.position);
    const parentDepth = this.depths.get(node.parentId);
    if (parentDepth === undefined) {
      this.firstUnplaced ??= node;
      if (node.type === 'group') this.unplacedGroups.set(node.id, node);
    } else if (node.type === 'group') {
      if (parentDepth === MAX_DEPTH) throw tooDeep(node.name);
      this.depths.set(node.id, parentDepth + 1);
    }
  }

  /** Only at the end can a cycle be told from a missing group. */
  finish(): void {
    if (!this.firstUnplaced) return;
    const seen = new Set<BackupNode>();
    let node: BackupNode | undefined = this.firstUnplaced;
    while (node) {
      if (seen.has(node)) throw cycle(node.name);
      seen.add(node);
      node = this.unplacedGroups.get(node.parentId);
    }
    throw lostParent(this.firstUnplaced.name);
  }
}
