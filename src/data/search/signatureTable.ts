import { BLOCK_ROWS, BUCKET_BYTES, BUCKETS, SEGMENT_BLOCKS, SEGMENT_ROWS } from '@/core/text/signature';

import type { Reader, Statement } from '../sqlite/connection';

// A signature is stored in stripes of buckets. One stripe of every segment lies together, so a probe reads few pages.
const STRIPE_BUCKETS = 32;
const STRIPE_BYTES = STRIPE_BUCKETS * BUCKET_BYTES;
const STRIPES = BUCKETS / STRIPE_BUCKETS;
const SEGMENT_BITS = 20;

const ALL_STRIPES = `WITH RECURSIVE stripes(n) AS (SELECT 0 UNION ALL SELECT n + 1 FROM stripes WHERE n + 1 < ${STRIPES})`;
/** The first stripe's ids are the numbers of the segments. */
const ALL_SEGMENTS = `SELECT id FROM text_signatures WHERE id < 1 << ${SEGMENT_BITS}`;

export function storeSignature(segment: number, signature: Uint8Array): Statement {
  return [
    `${ALL_STRIPES} INSERT INTO text_signatures
     SELECT (n << ${SEGMENT_BITS}) + ?, substr(?, n * ${STRIPE_BYTES} + 1, ${STRIPE_BYTES}) FROM stripes`,
    [segment, signature],
  ];
}

export const DROP_EMPTY_SEGMENTS: Statement = [
  `${ALL_STRIPES} DELETE FROM text_signatures WHERE id IN (
     SELECT (n << ${SEGMENT_BITS}) + segment.id FROM (${ALL_SEGMENTS}) AS segment CROSS JOIN stripes
     WHERE NOT EXISTS (SELECT 1 FROM text_rows
       WHERE text_rows.id BETWEEN segment.id * ${SEGMENT_ROWS} AND (segment.id + 1) * ${SEGMENT_ROWS} - 1))`,
];

/** One bit for each block of each signed segment. */
export type BlockMask = Int32Array;

export interface Probed {
  /** The blocks that have set all of these buckets. */
  having(buckets: number[]): BlockMask;
  /** The numbers of the blocks to read, newest first: those not signed yet, then those that every mask allows. */
  blocks(masks: BlockMask[]): Generator<number>;
}

const WORDS_PER_SEGMENT = BUCKET_BYTES / 4;

/** Reads these buckets of every segment in one statement. */
export async function probe(sql: Reader, buckets: number[]): Promise<Probed> {
  const [[nextRow, segmentList, bytes]] = await sql.all<[number | null, string, Uint8Array | null]>(
    `SELECT (SELECT value FROM counters WHERE name = 'nextTextRow'),
       (SELECT json_group_array(id) FROM (${ALL_SEGMENTS})),
       (SELECT CAST(group_concat(substr(bits, value % ${STRIPE_BUCKETS} * ${BUCKET_BYTES} + 1, ${BUCKET_BYTES}), '') AS BLOB)
        FROM json_each(?) CROSS JOIN text_signatures AS stripe
        ON stripe.id >= (value / ${STRIPE_BUCKETS}) << ${SEGMENT_BITS}
        AND stripe.id < (value / ${STRIPE_BUCKETS} + 1) << ${SEGMENT_BITS})`,
    [JSON.stringify(buckets)],
  );
  const segments = JSON.parse(segmentList) as number[];
  const size = segments.length * WORDS_PER_SEGMENT;
  const columns = new Int32Array(new Uint8Array(bytes ?? []).buffer);
  const rows = nextRow ?? 0;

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
