import type { SqlValue } from '@/core/ports/sql';
import type { NodeType } from '@/core/records';

import type { Reader } from '../sqlite/connection';

const CHILDREN = 'SELECT id FROM nodes WHERE parentId = ? AND type = ?';

/** The ids that a query selects, in its order. One text crosses from SQLite's thread far faster than many rows. */
export async function readIds(sql: Reader, query: string, params?: SqlValue[]): Promise<string[]> {
  const [json] = await sql.column<string>(`SELECT json_group_array(id) FROM (${query})`, params);
  return JSON.parse(json) as string[];
}

export async function hasChildren(sql: Reader, parentId: string): Promise<boolean> {
  return (await sql.column('SELECT 1 FROM nodes WHERE parentId = ? LIMIT 1', [parentId])).length > 0;
}

/** In the user's order. The id settles equal keys, which a restore from the trash can cause. */
export function readChildIds(sql: Reader, groupId: string, type: NodeType): Promise<string[]> {
  return readIds(sql, `${CHILDREN} ORDER BY sortKey, id`, [groupId, type]);
}

/** In the file's order. Reading or writing a long list in any other comes back to each page many times. */
export function readChildIdsAsStored(sql: Reader, groupId: string, type: NodeType): Promise<string[]> {
  return readIds(sql, `${CHILDREN} ORDER BY rowid`, [groupId, type]);
}

export async function readAllChildIds(sql: Reader, groupId: string): Promise<string[]> {
  return [...(await readChildIds(sql, groupId, 'group')), ...(await readChildIds(sql, groupId, 'item'))];
}

/** A node's place among its siblings of one type, or -1 when there is no such node. */
export async function readIndex(sql: Reader, id: string): Promise<number> {
  const [index = -1] = await sql.column<number>(
    `SELECT (SELECT count(*) FROM nodes WHERE parentId = own.parentId AND type = own.type AND sortKey < own.sortKey)
       + (SELECT count(*) FROM nodes
          WHERE parentId = own.parentId AND type = own.type AND sortKey = own.sortKey AND id < own.id)
     FROM nodes AS own WHERE id = ?`,
    [id],
  );
  return index;
}
