import type { Reader } from './sqlite/connection';

const SMALLEST_COMMIT = 1000;
/** About a second's work. Reads wait for that long. */
const LARGEST_COMMIT = 10_000;
const CHARACTERS_PER_NODE = 1000;

/**
 * How many nodes a long job should write in its next commit. Names, links and origins come in no order, so even a small
 * commit rewrites most pages of their indexes. Commits must grow with the database, or the job's time grows with its
 * square.
 */
export async function readCommitSize(sql: Reader): Promise<number> {
  const [nodes] = await sql.column<number>(`SELECT count(*) FROM (SELECT 1 FROM nodes LIMIT ${LARGEST_COMMIT})`);
  return Math.max(SMALLEST_COMMIT, nodes);
}

/** How many nodes one with this text counts for, since a commit is held in memory. */
export function weightOf(fullText: string): number {
  return 1 + Math.floor(fullText.length / CHARACTERS_PER_NODE);
}
