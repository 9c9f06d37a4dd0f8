import { chunks } from '@/core/chunks';
import { forEachPaced } from '@/core/task';
import { foldOtherFields } from '@/core/text/fields';
import { foldPhrase } from '@/core/text/fold';
import { linkIdentity } from '@/core/text/links';
import { BLOCK_ROWS, emptySignature, hashText, NAME_AREA, OTHER_AREA, SEGMENT_ROWS, sign } from '@/core/text/signature';

import { readCounters, setCounters } from '../counters';
import type { NodeDocument } from '../schema/documents';
import { IN_LIST, RECORDS, type Statement } from '../sqlite/connection';
import { DOCUMENTS_PER_STEP, type Change } from '../sqlite/pendingWrites';
import type { Statements } from '../sqlite/storageInstance';
import type { Transaction } from '../transaction';
import { storeSignature } from './signatureTable';

type TextRow = [id: number, name: string, other: string, ...rest: (string | number | null)[]];

/** Long text is signed in pieces. They overlap by two characters, so that no run of three is missed. */
const PIECE_LENGTH = 10_000;

export function hashLink(link: string): number {
  return hashText(linkIdentity(link));
}

function sameText(a: NodeDocument, b: NodeDocument): boolean {
  const sameTags = a.tags.length === b.tags.length && a.tags.every((tag, i) => tag === b.tags[i]);
  return (
    sameTags && a.name === b.name && a.description === b.description && a.link === b.link && a.fullText === b.fullText
  );
}

async function readUnsignedRows(tx: Transaction, firstRow: number): Promise<TextRow[]> {
  const [json] = await tx.sql.column<string>(
    'SELECT json_group_array(json_array(id, name, other)) FROM text_rows WHERE id >= ?',
    [firstRow],
  );
  return JSON.parse(json) as TextRow[];
}

async function signatureOf(tx: Transaction, rows: TextRow[]): Promise<Uint8Array> {
  const signature = emptySignature();
  for (const [id, name, other] of rows) {
    const block = Math.floor((id % SEGMENT_ROWS) / BLOCK_ROWS);
    sign(signature, block, NAME_AREA, name);
    for (let start = 0; start < other.length; start += PIECE_LENGTH) {
      sign(signature, block, OTHER_AREA, other.slice(start, start + PIECE_LENGTH + 2));
      await tx.pace();
    }
  }
  return signature;
}

function textRow(id: number, node: NodeDocument): TextRow {
  const linkHash = node.link ? hashLink(node.link) : null;
  return [id, foldPhrase(node.name), foldOtherFields(node), node.parentId, node.id, linkHash];
}

/** Gives the nodes the rows from `firstRow` on, and signs each segment that they fill. `unsigned` is what it holds so far. */
async function* addRows(
  tx: Transaction,
  nodes: NodeDocument[],
  firstRow: number,
  unsigned: TextRow[],
): AsyncGenerator<Statement> {
  let next = firstRow;
  for (const some of chunks(nodes, DOCUMENTS_PER_STEP)) {
    const rows = some.map((node) => textRow(next++, node));
    yield [
      `INSERT INTO text_rows
       SELECT fields ->> 0, fields ->> 1, fields ->> 2, fields ->> 3, fields ->> 4, fields ->> 5 FROM ${RECORDS}`,
      [JSON.stringify(rows)],
    ];
    for (const row of rows) {
      unsigned.push(row);
      if ((row[0] + 1) % SEGMENT_ROWS > 0) continue;
      yield storeSignature(Math.floor(row[0] / SEGMENT_ROWS), await signatureOf(tx, unsigned.splice(0)));
    }
    await tx.pace();
  }
}

/** A row names its node's group, so that a search can pass over hidden rows without reading their nodes. */
function followMoves(tx: Transaction, changes: Change<NodeDocument>[]): void {
  const moved = changes.filter(({ before, after }) => before && after && before.parentId !== after.parentId);
  if (moved.length === 0) return;
  tx.run([
    'UPDATE text_rows SET parentId = move.value ->> 1 FROM json_each(?) AS move WHERE text_rows.id = move.value ->> 0',
    [JSON.stringify(moved.map(({ before, after }) => [before?.textRow, after?.parentId]))],
  ]);
}

/**
 * New and changed text always gets the next row, so a full segment is signed once and never again. The bits of a row
 * that has gone only cause a look at its block.
 *
 * Returns the statements that add the new rows. Each is made when it is asked for, while SQLite runs the one before.
 */
export async function updateTextIndex(tx: Transaction, changes: Change<NodeDocument>[]): Promise<Statements> {
  const rewritten: Change<NodeDocument>[] = [];
  for (const some of chunks(changes, DOCUMENTS_PER_STEP)) {
    followMoves(tx, some);
    rewritten.push(...some.filter(({ before, after }) => !(before && after && sameText(before, after))));
    await tx.pace();
  }
  const stale = rewritten.flatMap(({ before }) => before?.textRow ?? []);
  if (stale.length > 0) tx.run([`DELETE FROM text_rows WHERE id ${IN_LIST}`, [JSON.stringify(stale)]]);

  const fresh = rewritten.flatMap(({ after }) => after ?? []);
  if (fresh.length === 0) return [];
  const { nextTextRow: firstRow } = await readCounters(tx.sql);
  let nextTextRow = firstRow;
  await forEachPaced(fresh, tx.pace, (node) => tx.nodes.put({ ...node, textRow: nextTextRow++ }));
  tx.run(setCounters({ nextTextRow }));

  const segmentStart = firstRow - (firstRow % SEGMENT_ROWS);
  const fillsSegment = nextTextRow >= segmentStart + SEGMENT_ROWS;
  return addRows(tx, fresh, firstRow, fillsSegment ? await readUnsignedRows(tx, segmentStart) : []);
}
