import { BLOCK_ROWS, BUCKET_BYTES, BUCKETS, SEGMENT_BLOCKS, SEGMENT_ROWS } from '@/core/text/signature';

import type { Reader, Statement } from '../sqlite/connection';

/*
 * A signature is cut into stripes of buckets, one row each. Eight segments share a shelf, on which the same stripe of
 * each lies together: a probe reads one page of every shelf, and signing a segment rewrites one shelf.
 */
const STRIPE_BUCKETS = 32;
const STRIPE_BYTES = STRIPE_BUCKETS * BUCKET_BYTES;
const STRIPES = BUCKETS / STRIPE_BUCKETS;
const SHELF = 8;

function rowId(segment: string, stripe: string): string {
  return `(${segment} / ${SHELF} * ${STRIPES} + ${stripe}) * ${SHELF} + ${segment} % ${SHELF}`;
}

/** The rows of one stripe on the shelf that begins with segment `first`. */
function onShelf(stripe: string): string {
  return `text_signatures.id BETWEEN ${rowId('first', stripe)} AND ${rowId('first', stripe)} + ${SHELF - 1}`;
}

const NEXT_ROW = `coalesce((SELECT value FROM counters WHERE name = 'nextTextRow'), 0)`;
const WITH_LAYOUT = `WITH RECURSIVE
  stripes(stripe) AS (SELECT 0 UNION ALL SELECT stripe + 1 FROM stripes WHERE stripe + 1 < ${STRIPES}),
  shelves(first) AS MATERIALIZED (
    SELECT 0 UNION ALL SELECT first + ${SHELF} FROM shelves WHERE (first + ${SHELF}) * ${SEGMENT_ROWS} < ${NEXT_ROW}),
  segments(segment) AS (SELECT first + id % ${SHELF} FROM shelves CROSS JOIN text_signatures ON ${onShelf('0')})`;

export function storeSignature(segment: number, signature: Uint8Array): Statement {
  return [
    `${WITH_LAYOUT} INSERT INTO text_signatures
     SELECT ${rowId('segment', 'stripe')}, substr(?, stripe * ${STRIPE_BYTES} + 1, ${STRIPE_BYTES})
     FROM (SELECT CAST(? AS INTEGER) AS segment), stripes`,
    [signature, segment],
  ];
}

export const DROP_EMPTY_SEGMENTS: Statement = [
  `${WITH_LAYOUT} DELETE FROM text_signatures WHERE id IN (
     SELECT ${rowId('segment', 'stripe')} FROM segments CROSS JOIN stripes WHERE NOT EXISTS (
       SELECT 1 FROM text_rows WHERE id >= segment * ${SEGMENT_ROWS} AND id < (segment + 1) * ${SEGMENT_ROWS}))`,
];

const PROBE = `${WITH_LAYOUT} SELECT ${NEXT_ROW}, (SELECT json_group_array(segment) FROM segments), (
  SELECT CAST(group_concat(substr(bits, value % ${STRIPE_BUCKETS} * ${BUCKET_BYTES} + 1, ${BUCKET_BYTES}), '') AS BLOB)
  FROM json_each(?) CROSS JOIN shelves CROSS JOIN text_signatures ON ${onShelf(`value / ${STRIPE_BUCKETS}`)})`;

/** One bit for each block of each signed segment. */
type BlockMask = Int32Array;

export interface Probed {
  /** The blocks that have set all of these buckets. */
  having(buckets: number[]): BlockMask;
  /** The numbers of the blocks to read, newest first: those not signed yet, then those that every mask allows. */
  blocks(masks: BlockMask[]): Generator<number>;
}

const WORDS_PER_SEGMENT = BUCKET_BYTES / 4;

/** Reads these buckets of every segment in one statement. */
export async function probe(sql: Reader, buckets: number[]): Promise<Probed> {
  const [[rows, segmentList, bytes]] = await sql.all<[number, string, Uint8Array | null]>(PROBE, [
    JSON.stringify(buckets),
  ]);
  const segments = JSON.parse(segmentList) as number[];
  const size = segments.length * WORDS_PER_SEGMENT;
  const columns = new Int32Array(new Uint8Array(bytes ?? []).buffer);

  return {
    having(wanted) {
      const mask = new Int32Array(size).fill(-1);
      for (const bucket of wanted) {
        const start = buckets.indexOf(bucket) * size;
        for (let i = 0; i < size; i++) mask[i] &= columns[start + i];
      }
      return mask;
    },
    *blocks(masks) {
      const firstUnsigned = Math.floor(rows / SEGMENT_ROWS) * SEGMENT_BLOCKS;
      for (let block = Math.ceil(rows / BLOCK_ROWS) - 1; block >= firstUnsigned; block--) yield block;
      for (let i = size - 1; i >= 0; i--) {
        const first = segments[Math.floor(i / WORDS_PER_SEGMENT)] * SEGMENT_BLOCKS + (i % WORDS_PER_SEGMENT) * 32;
        for (let bits = masks.reduce((all, mask) => all & mask[i], -1); bits !== 0;) {
          const highest = 31 - Math.clz32(bits);
          yield first + highest;
          bits ^= 1 << highest;
        }
      }
    },
  };
}
