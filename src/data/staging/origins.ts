import { chunks } from '@/core/chunks';
import type { NodeType } from '@/core/records';

import type { Reader } from '../sqlite/connection';
import { liveAmong } from '../tree/locate';

export interface Original {
  id: string;
  type: NodeType;
}

const ORIGINS_PER_READ = 1000;

/** The live node for each origin that has one: a node that came from there, or that has it as its own id. */
export async function findOriginals(
  sql: Reader,
  origins: string[],
  pace: () => Promise<void>,
): Promise<Map<string, Original>> {
  const originals = new Map<string, Original>();
  for (const some of chunks(origins, ORIGINS_PER_READ)) {
    const [json] = await sql.column<string>(
      `SELECT json_group_array(json_array(wanted.value, nodes.id, nodes.type))
       FROM json_each(?) AS wanted CROSS JOIN nodes ON nodes.origin = wanted.value OR nodes.id = wanted.value`,
      [JSON.stringify([...new Set(some)])],
    );
    const rows = JSON.parse(json) as [origin: string, id: string, type: NodeType][];
    const ids = rows.map(([, id]) => id);
    const live = new Set(await liveAmong(sql, ids));
    for (const [origin, id, type] of rows) if (live.has(id)) originals.set(origin, { id, type });
    await pace();
  }
  return originals;
}
