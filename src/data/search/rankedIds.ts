import { foldTag } from '@/core/text/fields';
import { foldPhrase, queryWords } from '@/core/text/fold';
import { BLOCK_ROWS, NAME_AREA, OTHER_AREA, probesFor } from '@/core/text/signature';

import type { Reader } from '../sqlite/connection';
import { HIDDEN_PARENTS, withSubgroups } from '../tree/scope';
import { probe } from './signatureTable';

export interface TextFilter {
  withinGroupId?: string;
  /** Only items with this very tag. The query may then be empty. */
  tag?: string;
}

interface Condition {
  sql: string;
  params: string[];
}

/** The longest words narrow the search down. Any others are only checked on the rows that hold these. */
const LEADING_WORDS = 4;
const BLOCKS_PER_READ = 1024;
/** Reads start at a screenful and grow, since a caller who asks on may be listing everything. */
const FIRST_READ = 16;
const LARGEST_READ = 1024;
const LAST_CHARACTER = '\u{10ffff}';

function* readSizes(): Generator<number, never> {
  for (let size = FIRST_READ; ; size = Math.min(size * 2, LARGEST_READ)) yield size;
}

/** Rows in sight that pass the filter. Parameter 1 is the folded tag, and 2 the group; either may be empty. */
const PASSES_FILTER = `(?1 = '' OR instr(other, ?1)) AND (?2 = '' OR +parentId IN (${withSubgroups('SELECT ?2')}))
  AND parentId NOT IN (${HIDDEN_PARENTS})`;
type FilterParams = [tag: string, groupId: string];

/** Plain `instr`, so that no character of a query has a meaning. */
function holdsAll(words: string[], columns: string[], filter: FilterParams): Condition {
  const holds = (word: string): string => `(${columns.map((column) => `instr(${column}, ${word})`).join(' OR ')})`;
  const params: string[] = [...filter];
  const clauses = words.slice(0, LEADING_WORDS).map((word) => holds(`?${params.push(word)}`));
  if (words.length > LEADING_WORDS) {
    params.push(JSON.stringify(words.slice(LEADING_WORDS)));
    clauses.push(`NOT EXISTS (SELECT 1 FROM json_each(?${params.length}) AS word WHERE NOT ${holds('word.value')})`);
  }
  return { sql: [...clauses, PASSES_FILTER].join(' AND '), params };
}

/** In alphabetical order, which puts the exact name first. */
async function* namesStartingWith(sql: Reader, phrase: string, filter: FilterParams): AsyncGenerator<string[]> {
  let after: [name: string, row: number] = [phrase, -1];
  for (const size of readSizes()) {
    const [json] = await sql.column<string>(
      `SELECT json_group_array(json_array(nodeId, name, id)) FROM (
         SELECT nodeId, name, id FROM text_rows WHERE (name, id) > (?3, ?4) AND name < ?5 AND ${PASSES_FILTER}
         ORDER BY name, id LIMIT ?6)`,
      [...filter, ...after, phrase + LAST_CHARACTER, size],
    );
    const rows = JSON.parse(json) as [nodeId: string, name: string, row: number][];
    if (rows.length > 0) yield rows.map(([nodeId]) => nodeId);
    if (rows.length < size) return;
    after = [rows[size - 1][1], rows[size - 1][2]];
  }
}

/** The rows of these blocks that meet the condition, newest first. */
async function* scan(sql: Reader, blocks: Generator<number>, condition: Condition): AsyncGenerator<string[]> {
  const { length } = condition.params;
  const sizes = readSizes();
  let size = sizes.next().value;
  let waiting: number[] = [];
  for (;;) {
    for (let next; waiting.length < BLOCKS_PER_READ && !(next = blocks.next()).done;) waiting.push(next.value);
    if (waiting.length === 0) return;
    const [json] = await sql.column<string>(
      `SELECT json_group_array(json_array(id, nodeId)) FROM (
         SELECT text.id, nodeId FROM json_each(?${length + 1}) AS block CROSS JOIN text_rows AS text
         ON text.id >= block.value * ${BLOCK_ROWS} AND text.id < (block.value + 1) * ${BLOCK_ROWS}
         WHERE ${condition.sql} LIMIT ?${length + 2})`,
      [...condition.params, JSON.stringify(waiting), size + BLOCK_ROWS],
    );
    const rows = JSON.parse(json) as [row: number, nodeId: string][];
    // A full read may have stopped inside a block, so that block is read again with the next.
    const unfinished = rows.length === size + BLOCK_ROWS ? Math.floor(rows[rows.length - 1][0] / BLOCK_ROWS) : -1;
    waiting = waiting.filter((block) => block <= unfinished);
    const complete = rows.filter(([row]) => row >= (unfinished + 1) * BLOCK_ROWS).sort((a, b) => b[0] - a[0]);
    if (complete.length === 0) continue;
    yield complete.map(([, nodeId]) => nodeId);
    size = sizes.next().value;
  }
}

/**
 * The ids of the live nodes that match, in batches and in rank: the exact name, names that start with the
 * query, names that hold every word, and then the rest. A later rank repeats the earlier ones. It reads only as far as
 * it is asked.
 */
export async function* rankedIds(sql: Reader, query: string, options: TextFilter): AsyncGenerator<string[]> {
  const words = queryWords(query).sort((a, b) => b.length - a.length);
  const tag = options.tag ? foldTag(options.tag) : '';
  const filter: FilterParams = [tag, options.withinGroupId ?? ''];
  if (words.length === 0 && !tag) return;
  if (words.length > 0) yield* namesStartingWith(sql, foldPhrase(query), filter);

  const leading = words.slice(0, LEADING_WORDS);
  const nameProbes = leading.map((word) => probesFor(word, NAME_AREA));
  const otherProbes = leading.map((word) => probesFor(word, OTHER_AREA));
  const tagProbes = probesFor(tag, OTHER_AREA);
  const probed = await probe(sql, [...new Set([...nameProbes.flat(), ...otherProbes.flat(), ...tagProbes])]);
  const tagged = probed.having(tagProbes);
  const inName = nameProbes.map(probed.having);
  if (words.length > 0) yield* scan(sql, probed.blocks([tagged, ...inName]), holdsAll(words, ['name'], filter));

  const anywhere = otherProbes.map((probes, word) => probed.having(probes).map((bits, i) => bits | inName[word][i]));
  yield* scan(sql, probed.blocks([tagged, ...anywhere]), holdsAll(words, ['name', 'other'], filter));
}
