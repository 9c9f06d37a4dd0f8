import type { RxDocument, RxQuery } from 'rxdb/plugins/core';
import { map, type Observable } from 'rxjs';

import type { Message } from '@/core/errors';
import type { ItemImage, NodeType, TreeNode } from '@/core/records';
import { createPacer, forEachPaced } from '@/core/task';
import { linkIdentity } from '@/core/text/links';
import { addContents, groupsIn, NO_CONTENTS } from '@/core/tree/contents';

import { readCounters } from './counters';
import { Anchor, toImage, toNode, type ImageDocument, type NodeDocument } from './schema/documents';
import { hashLink } from './search/textIndex';
import type { Store } from './store';
import { readPopularTags, type TagCount } from './tagCounts';
import { readChildIds, readIndex } from './tree/children';
import { topmost } from './tree/lineage';
import { locate, readLineages } from './tree/locate';
import { HIDDEN_PARENTS } from './tree/scope';
import { problemWithTarget } from './tree/treeEditor';
import { walk, type TreeEntry } from './tree/walk';
import { watch, whileOpen } from './watch';

export interface Page {
  offset: number;
  limit: number;
}

export interface Totals {
  items: number;
  groups: number;
  photos: number;
  photoBytes: number;
}

/** Null once the node is gone, or in the trash. The root is a node too, with an empty name. */
export async function getNode(store: Store, id: string): Promise<TreeNode | null> {
  const [found] = await locate(store, [id]);
  return found?.node ?? null;
}

export function watchNode(store: Store, id: string): Observable<TreeNode | null> {
  return watch(store, ['nodes'], () => getNode(store, id));
}

/** The top level first and the group last. Empty for the root, and for a group that is gone. */
export async function getPath(store: Store, groupId: string): Promise<TreeNode[]> {
  const [found] = await locate(store, [groupId]);
  return found && found.node.parentId !== Anchor.live ? [...found.path, found.node] : [];
}

export function watchPath(store: Store, groupId: string): Observable<TreeNode[]> {
  return watch(store, ['nodes'], () => getPath(store, groupId));
}

// RxDB keeps one object for each revision, so a row that has not changed stays the same object and is not drawn again.
const plainNodes = new WeakMap<object, TreeNode>();

function plainNode(document: RxDocument<NodeDocument>): TreeNode {
  const node = plainNodes.get(document) ?? toNode(document.toJSON() as NodeDocument);
  plainNodes.set(document, node);
  return node;
}

export function watchChildren(store: Store, groupId: string, type: NodeType, page: Page): Observable<TreeNode[]> {
  return whileOpen(store, childrenQuery(store, groupId, type, page).$.pipe(map((nodes) => nodes.map(plainNode))));
}

export async function getChildren(store: Store, groupId: string, type: NodeType, page: Page): Promise<TreeNode[]> {
  return (await childrenQuery(store, groupId, type, page).exec()).map(plainNode);
}

type ListQuery<Doc> = RxQuery<Doc, RxDocument<Doc>[]>;

function childrenQuery(store: Store, parentId: string, type: NodeType, page: Page): ListQuery<NodeDocument> {
  return store.db.nodes.find({
    selector: { parentId, type },
    sort: [{ sortKey: 'asc' }],
    skip: page.offset,
    limit: page.limit,
  });
}

export function childIds(store: Store, groupId: string, type: NodeType): Promise<string[]> {
  return readChildIds(store.sql, groupId, type);
}

/** Among its siblings of one type, or -1 when there is no such node. */
export function indexInGroup(store: Store, id: string): Promise<number> {
  return readIndex(store.sql, id);
}

function imagesQuery(store: Store, itemId: string): ListQuery<ImageDocument> {
  return store.db.images.find({ selector: { itemId }, sort: [{ order: 'asc' }] });
}

function plainImages(images: RxDocument<ImageDocument>[]): ItemImage[] {
  return images.map((image) => toImage(image.toJSON()));
}

export async function getImages(store: Store, itemId: string): Promise<ItemImage[]> {
  return plainImages(await imagesQuery(store, itemId).exec());
}

export function watchImages(store: Store, itemId: string): Observable<ItemImage[]> {
  return whileOpen(store, imagesQuery(store, itemId).$.pipe(map(plainImages)));
}

/** What deleting these nodes would take: their whole subtrees, themselves included. For the root, everything. */
export async function countContents(store: Store, ids: string[]): Promise<{ groups: number; items: number }> {
  const lines = await readLineages(store, ids);
  const root = lines.find((line) => line.length === 1 && line[0].parentId === Anchor.live)?.[0];
  if (root) return { groups: groupsIn(root.contents) - 1, items: root.contents.items };
  const pace = createPacer();
  let contents = NO_CONTENTS;
  await forEachPaced(await topmost(lines, pace), pace, (node) => (contents = addContents(contents, node.contents)));
  return { groups: groupsIn(contents), items: contents.items };
}

/** Why `moveNodes` would refuse, or null. */
export async function moveProblem(store: Store, ids: string[], targetId: string): Promise<Message | null> {
  const [targetLine, ...lines] = await readLineages(store, [targetId, ...ids]);
  const pace = createPacer();
  let problem: Message | null = null;
  await forEachPaced(await topmost(lines, pace), pace, (node) => (problem ??= problemWithTarget(node, targetLine)));
  return problem;
}

export async function getTotals(store: Store): Promise<Totals> {
  const [{ contents }] = await store.table('nodes').select('WHERE parentId = ?', [Anchor.live]);
  return {
    items: contents.items,
    groups: groupsIn(contents) - 1,
    photos: contents.photos,
    photoBytes: contents.photoBytes,
  };
}

/** The database's pages in use and all photo files, the trash included. */
export async function getStorageBytes(store: Store): Promise<number> {
  const [databaseBytes] = await store.sql.column<number>(
    'SELECT (page_count - freelist_count) * page_size FROM pragma_page_count, pragma_freelist_count, pragma_page_size',
  );
  return databaseBytes + (await readCounters(store.sql)).photoBytes;
}

/** Grows whenever a node or its photos change, and not for indexing, settings or upkeep. */
export async function getRevision(store: Store): Promise<number> {
  return (await readCounters(store.sql)).revision;
}

export function watchTotals(store: Store): Observable<Totals> {
  return watch(store, ['nodes'], () => getTotals(store));
}

/** The items last added or edited, newest first. */
export async function recentItems(store: Store, limit: number): Promise<TreeNode[]> {
  const clause = `WHERE type = 'item' AND parentId NOT IN (${HIDDEN_PARENTS}) ORDER BY updatedAt DESC, id DESC LIMIT ?`;
  return (await store.table('nodes').select(clause, [limit])).map(toNode);
}

export function popularTags(store: Store, limit: number): Promise<TagCount[]> {
  return readPopularTags(store.sql, limit);
}

/** The items that have this link, however its scheme and host are spelt. */
export async function findByLink(store: Store, link: string): Promise<TreeNode[]> {
  const identity = linkIdentity(link);
  if (!identity) return [];
  const ids = await store.sql.column<string>('SELECT nodeId FROM text_rows WHERE linkHash = ?', [hashLink(link)]);
  const nodes = (await locate(store, ids)).flatMap((found) => found?.node ?? []);
  return nodes.filter((node) => linkIdentity(node.link) === identity);
}

/** All that a group holds, without the group itself: parents first, groups before items, in the user's order. */
export async function* walkTree(store: Store, groupId: string): AsyncGenerator<TreeEntry> {
  const [group] = await store.table('nodes').findDocumentsById([groupId], false);
  if (group) yield* walk(store, group);
}
