import { chunks } from '@/core/chunks';
import { UserError, type Message } from '@/core/errors';
import type { NodeType } from '@/core/records';
import { forEachPaced } from '@/core/task';
import { addContents, NO_CONTENTS, type Contents } from '@/core/tree/contents';
import { placementProblem } from '@/core/tree/moves';

import { Anchor, isAnchor, type NodeDocument } from '../schema/documents';
import { DOCUMENTS_PER_STEP } from '../sqlite/pendingWrites';
import type { Transaction } from '../transaction';
import { isLive, lineage, topmost, WITH_ANCESTORS } from './lineage';

export const NODE_GONE: Message = /* i18n */ {
  id: 'tree.gone',
  message: 'This item or group has been deleted.',
};

const TARGET_GONE: Message = /* i18n */ {
  id: 'tree.targetGone',
  message: 'The destination group has been deleted.',
};

/** Why a node cannot go into the group at the end of `targetLine`, or null. */
export function problemWithTarget(node: NodeDocument, targetLine: NodeDocument[]): Message | null {
  if (!isLive(targetLine) || targetLine[targetLine.length - 1].type !== 'group') return TARGET_GONE;
  const targetPath = targetLine.slice(1).map((group) => group.id);
  return placementProblem({ id: node.id, height: node.contents.levels.length }, targetPath);
}

/** Changes the tree inside a transaction, and keeps the ancestors' counts right. It never touches a descendant. */
export class TreeEditor {
  private readonly lastKeys = new Map<string, number>();

  constructor(private readonly tx: Transaction) {}

  /** Reads the nodes and their ancestors. The methods that return no promise need that done first. */
  async load(ids: string[]): Promise<void> {
    for (const some of chunks(ids, DOCUMENTS_PER_STEP)) {
      const unread = some.filter((id) => !isAnchor(id) && !isAnchor(this.lineage(id)[0]?.parentId ?? ''));
      if (unread.length > 0) await this.tx.nodes.select(WITH_ANCESTORS, [JSON.stringify(unread)]);
      await this.tx.pace();
    }
  }

  lineage(id: string): NodeDocument[] {
    return lineage(id, (wanted) => this.tx.nodes.peek(wanted));
  }

  isLive(id: string): boolean {
    return isLive(this.lineage(id));
  }

  /** The node as this transaction has left it. */
  node(id: string): NodeDocument {
    const node = this.tx.nodes.peek(id);
    if (!node) throw new UserError(NODE_GONE);
    return node;
  }

  async liveNode(id: string): Promise<NodeDocument> {
    await this.load([id]);
    if (!this.isLive(id)) throw new UserError(NODE_GONE);
    return this.node(id);
  }

  async root(): Promise<NodeDocument> {
    const [root] = await this.tx.nodes.select('WHERE parentId = ?', [Anchor.live]);
    return root;
  }

  /** What a selection stands for: its live nodes, without those that another of them contains. */
  async selection(ids: string[]): Promise<NodeDocument[]> {
    await this.load(ids);
    const lines: NodeDocument[][] = [];
    await forEachPaced(ids, this.tx.pace, (id) => lines.push(this.lineage(id)));
    return topmost(lines, this.tx.pace);
  }

  async problem(node: NodeDocument, targetId: string): Promise<Message | null> {
    await this.load([targetId]);
    return problemWithTarget(node, this.lineage(targetId));
  }

  async refuseProblem(node: NodeDocument, targetId: string): Promise<void> {
    const problem = await this.problem(node, targetId);
    if (problem) throw new UserError(problem);
  }

  /** The wanted group, or the top level if that group is gone or lies too deep for the node. */
  async homeFor(node: NodeDocument, wantedId: string): Promise<string> {
    return (await this.problem(node, wantedId)) ? (await this.root()).id : wantedId;
  }

  /** A sortKey after all of a group's children of one type. Each call gives a later one. */
  async nextKey(parentId: string, type: NodeType): Promise<number> {
    const list = `${type} ${parentId}`;
    let last = this.lastKeys.get(list);
    if (last === undefined) {
      const sql = 'SELECT max(sortKey) FROM nodes WHERE parentId = ? AND type = ?';
      last = (await this.tx.sql.column<number | null>(sql, [parentId, type]))[0] ?? 0;
    }
    const key = Math.floor(last) + 1;
    this.lastKeys.set(list, key);
    return key;
  }

  /** Spares `nextKey` a look at a group that this transaction has just made. */
  noteEmptyGroup(id: string): void {
    this.lastKeys.set(`group ${id}`, 0).set(`item ${id}`, 0);
  }

  /** Adds nodes that are in no group yet. They all name the same parent. */
  attach(nodes: NodeDocument[]): void {
    for (const node of nodes) this.tx.nodes.put(node);
    this.count(nodes, 1);
  }

  /** Moves a node with all that it holds. Without a sortKey it goes last. */
  async move(id: string, parentId: string, changes: Partial<NodeDocument> = {}): Promise<void> {
    await this.load([parentId]);
    const { deletedFrom: _, ...node } = this.node(id);
    const sortKey = changes.sortKey ?? (await this.nextKey(parentId, node.type));
    this.count([node], -1);
    this.attach([{ ...node, ...changes, parentId, sortKey }]);
    await this.tx.pace();
  }

  /** Changes a node where it stands. */
  update(id: string, changes: Partial<NodeDocument>): void {
    const before = this.node(id);
    if (!changes.contents) return this.tx.nodes.put({ ...before, ...changes });
    this.count([before], -1);
    this.attach([{ ...before, ...changes }]);
  }

  private count(children: NodeDocument[], sign: 1 | -1): void {
    if (children.length === 0) return;
    const part = children.reduce<Contents>((sum, child) => addContents(sum, child.contents), NO_CONTENTS);
    const groups = children.filter((child) => child.type === 'group').length;
    const ancestors = this.lineage(children[0].parentId).reverse();
    ancestors.forEach((ancestor, distance) => {
      this.tx.nodes.put({
        ...ancestor,
        contents: addContents(ancestor.contents, part, sign, distance + 1),
        ...(distance === 0 && {
          groupCount: ancestor.groupCount + sign * groups,
          itemCount: ancestor.itemCount + sign * (children.length - groups),
        }),
      });
    });
  }
}
