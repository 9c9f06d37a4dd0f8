/*
 * A signature says which blocks of a segment may hold a piece of text. Each run of one, two or three characters is
 * hashed to a few buckets, and a bucket has one bit for each block: a Bloom filter for each block, laid on its side so
 * that a query reads only its own buckets. These numbers are part of the stored format.
 */
export const BLOCK_ROWS = 16;
export const SEGMENT_BLOCKS = 64;
export const SEGMENT_ROWS = BLOCK_ROWS * SEGMENT_BLOCKS;
export const BUCKET_BYTES = SEGMENT_BLOCKS / 8;

/** Names have buckets of their own, so that the search of names is not slowed by long descriptions. */
export interface Area {
  first: number;
  bits: number;
}
export const NAME_AREA: Area = { first: 0, bits: 12 };
export const OTHER_AREA: Area = { first: 1 << NAME_AREA.bits, bits: 13 };
export const BUCKETS = OTHER_AREA.first + (1 << OTHER_AREA.bits);

const SPACE = 32;
/** From here on a character is a word's worth, and most words are two of them. */
const FIRST_IDEOGRAPH = 0x3400;
const MIX_A = 0x9e3779b1;
const MIX_B = 0x85ebca6b;
const MIX_C = 0xc2b2ae35;
const MOST_PROBES = 8;

/** Visits each run's buckets. Short runs get more of them, because a short word has few runs to tell blocks apart. */
function visitBuckets(text: string, { first, bits }: Area, visit: (bucket: number, runLength: number) => void): void {
  const { imul } = Math;
  const shift = 32 - bits;
  let one = 0;
  let two = 0;
  let run = 0;
  for (let i = 0; i < text.length; i++) {
    const code = text.charCodeAt(i);
    if (code === SPACE) {
      run = 0;
      continue;
    }
    run++;
    const isIdeograph = code >= FIRST_IDEOGRAPH;
    if (run >= 3 && !isIdeograph) visit(first + (imul(two ^ code, MIX_C) >>> shift), 3);
    if (run >= 2) {
      two = imul(one ^ code, MIX_B);
      visit(first + (two >>> shift), 2);
      visit(first + (imul(two, MIX_A) >>> shift), 2);
      if (isIdeograph) visit(first + (imul(two, MIX_C) >>> shift), 2);
    }
    one = imul(code, MIX_A);
    visit(first + (one >>> shift), 1);
    visit(first + (imul(one, MIX_B) >>> shift), 1);
    visit(first + (imul(one, MIX_C) >>> shift), 1);
  }
}

export function emptySignature(): Uint8Array {
  return new Uint8Array(BUCKETS * BUCKET_BYTES);
}

/** Records that `block` of the segment holds this folded text. */
export function sign(signature: Uint8Array, block: number, area: Area, text: string): void {
  const byte = block >> 3;
  const bit = 1 << (block & 7);
  visitBuckets(text, area, (bucket) => {
    signature[bucket * BUCKET_BYTES + byte] |= bit;
  });
}

/** A few buckets that any block holding the word has set: those of its longest runs, spread along it. */
export function probesFor(word: string, area: Area): number[] {
  const byRunLength: number[][] = [[], [], []];
  visitBuckets(word, area, (bucket, runLength) => byRunLength[runLength - 1].push(bucket));
  const [singles, pairs, triples] = byRunLength;
  const step = Math.ceil(triples.length / MOST_PROBES);
  const spread = triples.filter((_, i) => i % step === 0);
  return [...new Set([...spread, ...pairs, ...singles])].slice(0, MOST_PROBES);
}

/** FNV-1a over UTF-16 units. */
export function hashText(text: string): number {
  let hash = 0x811c9dc5;
  for (let i = 0; i < text.length; i++) hash = Math.imul(hash ^ text.charCodeAt(i), 0x01000193);
  return hash | 0;
}
