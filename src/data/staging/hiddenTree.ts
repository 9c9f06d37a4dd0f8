import { UserError } from '@/core/errors';
import { MAX_DEPTH, MAX_IMAGES } from '@/core/limits';
import type { GroupLayout, ItemText, NodeType, StoredPhoto } from '@/core/records';
import { TOO_DEEP } from '@/core/tree/moves';

import { newImage } from '../actions/images';
import { unmarkLoose } from '../actions/photos';
import { Anchor, type NodeDocument } from '../schema/documents';
import { TOO_MANY_PHOTOS } from '../schema/validate';
import { timestamp, type Store } from '../store';
import type { Transaction } from '../transaction';
import { newNode } from '../tree/newNode';
import type { TreeEditor } from '../tree/treeEditor';
import { findOriginals, type Original } from './origins';

export interface StagedNode extends Partial<ItemText> {
  /** Unique in one staging. Children name their parent by it. */
  key: string;
  /** Null for the destination. */
  parentKey: string | null;
  type: NodeType;
  name: string;
  /** The same in every file that holds this node. */
  origin?: string;
  createdAt?: string;
  updatedAt?: string;
  layout?: GroupLayout;
  photos?: StoredPhoto[];
}

export interface Counts {
  groups: number;
  items: number;
}

/** A group that children can name: a live one that is merged into, or a staged one at some depth. */
interface Parent {
  id: string;
  isLive: boolean;
  depth: number;
}

/** Builds new nodes out of sight. What will hang on a live group waits in an unnamed holder that stands for it. */
export class HiddenTree {
  readonly added: Counts = { groups: 0, items: 0 };
  readonly present: Counts = { groups: 0, items: 0 };
  /** The holder's id for each live group that gets new children. */
  readonly holders = new Map<string, string>();
  private readonly parents = new Map<string | null, Parent>();
  private readonly startedAt: string;
  private readonly idEnding: string;
  private sequence: number;

  constructor(
    private readonly store: Store,
    destinationId: string,
    private readonly merges: boolean,
  ) {
    this.parents.set(null, { id: destinationId, isLive: true, depth: 0 });
    this.startedAt = timestamp(store);
    const random = store.newId();
    this.sequence = parseInt(random.slice(0, 7), 16) * 8;
    this.idEnding = random.slice(8);
  }

  async add(tx: Transaction, tree: TreeEditor, batch: StagedNode[]): Promise<void> {
    tx.isOutOfSight = true;
    const origins = this.merges ? batch.flatMap((node) => node.origin ?? []) : [];
    const originals = await findOriginals(tx.sql, origins, tx.pace);
    const children = new Map<string, NodeDocument[]>();

    for (const staged of batch) {
      if (this.merge(staged, staged.origin === undefined ? undefined : originals.get(staged.origin))) continue;
      const parent = this.parents.get(staged.parentKey);
      if (!parent) throw new Error('A staged node came before its parent');
      const parentId = parent.isLive ? this.holderFor(tree, parent.id) : parent.id;
      const node = this.build(tx, staged, parentId, await tree.nextKey(parentId, staged.type));
      if (node.type === 'group') {
        if (parent.depth >= MAX_DEPTH) throw new UserError(TOO_DEEP);
        this.parents.set(staged.key, { id: node.id, isLive: false, depth: parent.depth + 1 });
        tree.noteEmptyGroup(node.id);
      }
      const siblings = children.get(parentId) ?? [];
      children.set(parentId, siblings);
      siblings.push(node);
      await tx.pace();
    }

    // Parents came first, so each is attached before its own children are.
    await tree.load([...children.keys()]);
    for (const siblings of children.values()) {
      tree.attach(siblings);
      await tx.pace();
    }
    const photoIds = tx.images.changes().flatMap(({ after }) => after?.id ?? []);
    if (photoIds.length > 0) tx.run(unmarkLoose(photoIds));
  }

  holderFor(tree: TreeEditor, groupId: string): string {
    const known = this.holders.get(groupId);
    if (known) return known;
    const id = this.nextId();
    this.holders.set(groupId, id);
    this.store.inUse.add(id);
    tree.attach([newNode({ id, type: 'group', parentId: Anchor.staged, text: {}, createdAt: this.startedAt })]);
    tree.noteEmptyGroup(id);
    return id;
  }

  /** Counts the node, and says whether the collection has it already. */
  private merge(staged: StagedNode, original: Original | undefined): boolean {
    const isPresent = original?.type === staged.type;
    (isPresent ? this.present : this.added)[staged.type === 'group' ? 'groups' : 'items']++;
    if (isPresent && staged.type === 'group') this.parents.set(staged.key, { id: original.id, isLive: true, depth: 0 });
    return isPresent;
  }

  private build(tx: Transaction, staged: StagedNode, parentId: string, sortKey: number): NodeDocument {
    const { type, createdAt = this.startedAt, updatedAt = createdAt, layout = 'list', origin } = staged;
    const photos = type === 'item' ? (staged.photos ?? []) : [];
    if (photos.length > MAX_IMAGES) throw new UserError(TOO_MANY_PHOTOS);
    const node = newNode({ id: this.nextId(), type, parentId, text: staged, createdAt, photos });
    photos.forEach((photo, order) => tx.images.put(newImage(photo, node.id, order, createdAt)));
    return Object.assign(node, { sortKey, updatedAt, layout }, origin ? { origin } : {});
  }

  /** A UUID whose first digits count up. Ids that sort together are written to a few index pages instead of all. */
  private nextId(): string {
    return (this.sequence++).toString(16).padStart(8, '0') + this.idEnding;
  }
}
