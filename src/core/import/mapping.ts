import { EXPORT_HEADER } from '../export/csvCells';
import { guessMeanings, headerKey, type Meaning } from './columns';
import { orderShownBy } from './dates';
import type { Row, Table } from './table';

const SAMPLE_ROWS = 200;
const OWN_MEANINGS: Meaning[] = ['type', 'group', 'name', 'description', 'link', 'tags', 'date', 'fullText'];

/** How a table is read. The app guesses it, and the user may change it. */
export interface Mapping {
  hasHeader: boolean;
  meanings: Meaning[];
}

export interface Column {
  /** Empty where the table has none. */
  header: string;
  example: string;
}

export function headerOf(table: Table, hasHeader: boolean): string[] {
  return hasHeader ? table.rows[table.start].cells : [];
}

export function bodyOf(table: Table, hasHeader: boolean): Row[] {
  return table.rows.slice(table.start + Number(hasHeader));
}

export function isOwnExport(header: string[]): boolean {
  return EXPORT_HEADER.every((name, at) => headerKey(name) === headerKey(header[at] ?? ''));
}

function sampleOf(table: Table, hasHeader: boolean): string[][] {
  const first = table.start + Number(hasHeader);
  return table.rows.slice(first, first + SAMPLE_ROWS).map(({ cells }) => cells);
}

export function columnsOf(table: Table, hasHeader: boolean): Column[] {
  const header = headerOf(table, hasHeader);
  const sample = sampleOf(table, hasHeader);
  const width = Math.max(...[header, ...sample].map((cells) => cells.findLastIndex((cell) => cell.trim()) + 1));
  return Array.from({ length: width }, (_, at) => ({
    header: header[at]?.trim() ?? '',
    example: sample.find((cells) => cells[at]?.trim())?.[at].trim() ?? '',
  }));
}

export function guessMapping(table: Table, hasHeader = table.hasHeader): Mapping {
  const header = columnsOf(table, hasHeader).map((column) => column.header);
  if (isOwnExport(header)) return { hasHeader, meanings: header.map((_, at) => OWN_MEANINGS[at] ?? 'detail') };

  const sample = sampleOf(table, hasHeader);
  const meanings = guessMeanings(header, sample).map((meaning, at): Meaning => {
    if (meaning !== 'date') return meaning;
    // One date that can be read only one way settles its whole column.
    const orders = new Set(sample.map((cells) => orderShownBy(cells[at] ?? '')));
    if (orders.has('dayFirst') === orders.has('monthFirst')) return 'date';
    return orders.has('dayFirst') ? 'dayFirst' : 'monthFirst';
  });
  return { hasHeader, meanings };
}

/** An item has one name and one link, so the column that gave it before is kept as a detail. */
export function withMeaning(mapping: Mapping, column: number, meaning: Meaning): Mapping {
  const exclusive = meaning === 'name' || meaning === 'link';
  const change = (old: Meaning, at: number): Meaning =>
    at === column ? meaning : exclusive && old === meaning ? 'detail' : old;
  return { ...mapping, meanings: mapping.meanings.map(change) };
}
