import type { NodeType } from '@/core/records';

import type { Reader } from '../sqlite/connection';

/** Picks a group's children of one type. The id settles equal keys, which a restore from the trash can cause. */
const CHILDREN = 'WHERE parentId = ? AND type = ? ORDER BY sortKey, id';

export async function readChildIds(sql: Reader, groupId: string, type: NodeType): Promise<string[]> {
  const [json] = await sql.column<string>(`SELECT json_group_array(id) FROM (SELECT id FROM nodes ${CHILDREN})`, [
    groupId,
    type,
  ]);
  return JSON.parse(json) as string[];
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
