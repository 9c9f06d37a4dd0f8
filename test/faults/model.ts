import { MAX_DEPTH, TRASH_DAYS } from '@/core/limits';

export interface ModelNode {
  id: string;
  type: 'group' | 'item';
  name: string;
  tags: string[];
  /** The seeds of its photos. */
  photos: number[];
  origin?: string;
  /** Groups and items together. Each kind keeps its own order. */
  children: ModelNode[];
}

export function modelNode(id: string, type: ModelNode['type'], name: string, rest: Partial<ModelNode> = {}): ModelNode {
  return { id, type, name, tags: [], photos: [], children: [], ...rest };
}

export function subtree(node: ModelNode): ModelNode[] {
  return [node, ...node.children.flatMap(subtree)];
}

export function height(node: ModelNode): number {
  return node.type === 'item' ? 0 : 1 + Math.max(0, ...node.children.map(height));
}

export function childrenOf(group: ModelNode, type: ModelNode['type']): ModelNode[] {
  return group.children.filter((child) => child.type === type);
}

/** The collection as plain nested arrays. It knows nothing of sort keys, counts, indexes or transactions. */
export class Model {
  /** Last deleted last. */
  trash: { node: ModelNode; parentId: string | null; days: number }[] = [];
  drafts: { id: string; photos: number[] }[] = [];

  constructor(public root: ModelNode) {}

  copy(): Model {
    return Object.assign(new Model(this.root), JSON.parse(JSON.stringify(this)));
  }

  live(type?: ModelNode['type']): ModelNode[] {
    return subtree(this.root).filter((node) => node !== this.root && (!type || node.type === type));
  }

  find(id: string | null): ModelNode | undefined {
    return subtree(this.root).find((node) => node.id === id);
  }

  parentOf(node: ModelNode): ModelNode {
    return subtree(this.root).find((group) => group.children.includes(node));
  }

  depthOf(node: ModelNode): number {
    return node === this.root ? 0 : 1 + this.depthOf(this.parentOf(node));
  }

  accepts(target: ModelNode | undefined, node: ModelNode): boolean {
    return !!target && !subtree(node).includes(target) && this.depthOf(target) + height(node) <= MAX_DEPTH;
  }

  topmost(nodes: ModelNode[]): ModelNode[] {
    return [...new Set(nodes)].filter(
      (node) => !nodes.some((other) => other !== node && subtree(other).includes(node)),
    );
  }

  detach(node: ModelNode): ModelNode {
    const parent = this.parentOf(node);
    parent.children.splice(parent.children.indexOf(node), 1);
    return parent;
  }

  place(node: ModelNode, parent: ModelNode, index: number) {
    const next = childrenOf(parent, node.type)[index];
    parent.children.splice(next ? parent.children.indexOf(next) : parent.children.length, 0, node);
  }

  delete(nodes: ModelNode[]) {
    for (const node of this.topmost(nodes)) this.trash.push({ node, parentId: this.detach(node).id, days: 0 });
  }

  replaceRoot(root: ModelNode, replacedName: string) {
    this.trash.push({ node: { ...this.root, name: replacedName }, parentId: null, days: 0 });
    this.root = { ...root, name: '' };
  }

  takeFromTrash(id: string) {
    const entry = this.trash.find(({ node }) => node.id === id);
    this.trash = this.trash.filter((other) => other !== entry);
    return entry;
  }

  age(days: number) {
    for (const entry of this.trash) entry.days += days;
    this.trash = this.trash.filter((entry) => entry.days < TRASH_DAYS);
  }
}
