import { MAX_DEPTH } from '@/core/limits';
import type { SqlDriver } from '@/core/ports/sql';
import type { ItemImage, Settings } from '@/core/records';
import { createPacer } from '@/core/task';

import type { Documents } from './schema/collections';
import { Anchor, isAnchor, toImage, toNode, toSettings, type NodeDocument } from './schema/documents';
import { validate } from './schema/validate';
import { DOCUMENTS_PER_STEP } from './sqlite/pendingWrites';
import type { TreeEntry } from './tree/walk';

export interface Salvage {
  /** As `walkTree` gives them. Nodes whose group was lost stand at the top level. */
  entries: TreeEntry[];
  settings: Settings | null;
  /** False when something could not be read. */
  complete: boolean;
}

/** Reading gives up once a jump of this many rows still lands on damage. */
const LONGEST_JUMP = 2 ** 24;

/** Reads a table in pages. At damage it goes row by row, then jumps ever further until it can read again. */
async function readTable<Name extends 'nodes' | 'images' | 'settings'>(
  sql: SqlDriver,
  name: Name,
  onDamage: () => void,
): Promise<Documents[Name][]> {
  const pace = createPacer();
  const documents: Documents[Name][] = [];
  const read = (from: number, limit: number): Promise<unknown[][] | null> =>
    sql.all(`SELECT rowid, data FROM ${name} WHERE rowid >= ? ORDER BY rowid LIMIT ?`, [from, limit]).catch(() => null);
  const readOne = (row: number): Promise<unknown[][] | null> =>
    sql.all(`SELECT rowid, data FROM ${name} WHERE rowid = ?`, [row]).catch(() => null);

  for (let from = 0, failures = 0; ; await pace()) {
    const page = (await read(from, DOCUMENTS_PER_STEP)) ?? (await read(from, 1));
    if (page?.length === 0) return documents;
    const rows = page ?? (await readOne(from));
    if (!page) onDamage();
    for (const [, json] of rows ?? []) {
      try {
        const document = JSON.parse(String(json)) as Documents[Name];
        validate(name, document);
        documents.push(document);
      } catch {
        onDamage();
      }
    }
    failures = page ? 0 : failures + 1;
    const jump = 2 ** Math.floor(failures / DOCUMENTS_PER_STEP);
    if (jump > LONGEST_JUMP) return documents;
    from = page ? Math.max(from, Number(page[page.length - 1][0])) + 1 : from + jump;
  }
}

function listsBy<T>(values: T[], keyOf: (value: T) => string): Map<string, T[]> {
  const lists = new Map<string, T[]>();
  for (const value of values) {
    const list = lists.get(keyOf(value)) ?? [];
    lists.set(keyOf(value), list);
    list.push(value);
  }
  return lists;
}

function arrange(nodes: NodeDocument[], images: ItemImage[]): TreeEntry[] {
  nodes.sort((a, b) => Number(a.type === 'item') - Number(b.type === 'item') || a.sortKey - b.sortKey);
  images.sort((a, b) => a.order - b.order);
  const children = listsBy(nodes, (node) => node.parentId);
  const imagesOf = listsBy(images, (image) => image.itemId);
  const visited = new Set<string>();
  const entries: TreeEntry[] = [];

  function visit(node: NodeDocument, depth: number, keep: boolean): void {
    // A group too deep is left for later, when it is placed at the top level.
    if (visited.has(node.id) || (node.type === 'group' && depth > MAX_DEPTH)) return;
    visited.add(node.id);
    if (keep && depth > 0) entries.push({ node: toNode(node), depth, images: imagesOf.get(node.id) ?? [] });
    for (const child of children.get(node.id) ?? []) visit(child, depth + 1, keep);
  }

  const ids = new Set(nodes.map((node) => node.id));
  for (const node of nodes) if (isAnchor(node.parentId)) visit(node, 0, node.parentId === Anchor.live);
  for (const node of nodes) if (!ids.has(node.parentId)) visit(node, 1, true);
  // What is left lies on a cycle.
  for (const node of nodes) visit(node, 1, true);
  return entries;
}

/** Reads all that can still be read of a database that will not open. It writes nothing. */
export async function salvage(sql: SqlDriver): Promise<Salvage> {
  let complete = true;
  const onDamage = (): void => {
    complete = false;
  };
  // With this SQLite reads a file that is cut short, or whose schema is partly damaged, instead of refusing it.
  await sql.exec('PRAGMA query_only = ON; PRAGMA writable_schema = ON').catch(onDamage);
  const nodes = await readTable(sql, 'nodes', onDamage);
  const images = await readTable(sql, 'images', onDamage);
  const [settings] = await readTable(sql, 'settings', onDamage);
  return { entries: arrange(nodes, images.map(toImage)), settings: settings ? toSettings(settings) : null, complete };
}
