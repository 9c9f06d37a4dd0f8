import Papa from 'papaparse';
import type { TaskOptions } from '../task';
import { isKnownHeader, looksLikeLink } from './columns';
import { MAX_ROWS } from './model';
import { nothingFound, rowTooLong, tooManyColumns, tooManyRows, unclosedQuote } from './problems';
import type { TextFile } from './textFile';

/** No file holds this one, so it reads a plain list, whose lines may have commas in them. */
const NO_SEPARATOR = '\u001f';
const SEPARATORS = [NO_SEPARATOR, ',', ';', '\t', '|'];
/** How far down the header may be, below a title and notes. */
const OPENING_ROWS = 30;
const MAX_COLUMNS = 300;
const MAX_ROW_LENGTH = 1024 * 1024;
/** Excel's way of naming the separator, on a line of its own. */
const SEPARATOR_HINT = /^"?sep=(.)"?\n/i;
/** Around a table that was copied out of a chat or a Markdown page. */
const CODE_FENCE = /^```\w*\s*$/;

export interface Row {
  /** As a spreadsheet counts: from 1, empty rows included. */
  number: number;
  cells: string[];
}

export interface Table {
  fileName: string;
  /** Without the empty ones. */
  rows: Row[];
  /** Where the table starts in `rows`. Anything before is a title. */
  start: number;
  /** Whether the row at `start` seems to name the columns. */
  hasHeader: boolean;
}

const filled = (cells: string[]): number => cells.filter((cell) => cell.trim()).length;

export async function readTable(file: TextFile, opening: string, options: TaskOptions): Promise<Table> {
  const hint = SEPARATOR_HINT.exec(opening);
  const parser = csvParser(hint?.[1] ?? findSeparator(opening));
  const rows: Row[] = [];
  let count = 0;
  let rest = '';

  const take = (more: boolean): void => {
    const { data, errors, meta }: Papa.ParseResult<string[]> = parser.parse(rest, 0, more);
    // Papa reads on past a stray quote, and would merge the following rows into one cell.
    const broken = errors.find(({ row = 0 }) => data[row]?.some((cell) => cell.includes('\n')));
    if (broken) throw unclosedQuote(file.name, count + (broken.row ?? 0) + 1);
    for (const cells of data) {
      count += 1;
      // Excel can pad each row with thousands of empty cells.
      if (filled(cells.splice(MAX_COLUMNS)) > 0) throw tooManyColumns(file.name, count, MAX_COLUMNS);
      const isMarkup = (hint && count === 1) || (cells.length === 1 && CODE_FENCE.test(cells[0]));
      if (!isMarkup && cells.some((cell) => cell.trim())) rows.push({ number: count, cells });
    }
    if (rows.length > MAX_ROWS + OPENING_ROWS) throw tooManyRows(file.name, MAX_ROWS);
    rest = rest.slice(meta.cursor);
    if (rest.length > MAX_ROW_LENGTH) throw rowTooLong(file.name, count + 1);
  };
  for await (const piece of file.pieces(options)) {
    rest += piece;
    take(true);
  }
  take(false);

  if (rows.length === 0) throw nothingFound(file.name);
  const { start, hasHeader } = findHeader(rows.slice(0, OPENING_ROWS).map(({ cells }) => cells));
  if (rows.length - start - Number(hasHeader) > MAX_ROWS) throw tooManyRows(file.name, MAX_ROWS);
  return { fileName: file.name, rows, start, hasHeader };
}

function csvParser(delimiter: string): Papa.Parser {
  return new Papa.Parser({ delimiter, newline: '\n' });
}

/** Papa's own guess is thrown by a title above the header, so each separator is judged by the table that it gives. */
function findSeparator(opening: string): string {
  const scores = SEPARATORS.map((separator) => {
    const { data }: Papa.ParseResult<string[]> = csvParser(separator).parse(opening, 0, false);
    const rows = data.filter((cells) => filled(cells) > 0).slice(0, OPENING_ROWS);
    const { start, known } = findHeader(rows);
    const width = rows[start]?.length ?? 0;
    const alike = rows.slice(start).filter((cells) => cells.length === width).length;
    return known * 2 + (width > 1 ? alike / rows.length : 0.5);
  });
  return SEPARATORS[scores.indexOf(Math.max(...scores))];
}

function findHeader(rows: string[][]): { start: number; hasHeader: boolean; known: number } {
  const widest = Math.max(0, ...rows.map(filled));
  // A title fills one cell or two of a wider table.
  const firstWide = Math.max(
    0,
    rows.findIndex((cells) => filled(cells) * 2 > widest),
  );
  // One familiar word further down is more likely somebody's item, such as "Note" or "Label".
  const known = rows.map((cells, at) => {
    const count = cells.filter(isKnownHeader).length;
    return at === firstWide || (count > 1 && !cells.some(looksLikeLink)) ? count : 0;
  });
  const best = Math.max(0, ...known);
  if (best > 0) return { start: known.indexOf(best), hasHeader: true, known: best };

  const links = rows.findIndex((cells) => cells.some(looksLikeLink));
  if (links >= 0 && links <= firstWide) return { start: links, hasHeader: false, known: 0 };
  // A plain list has no header, and a header holds no numbers.
  const hasHeader = widest > 1 && !rows[firstWide].some((cell) => /^[\d\s.,/:-]*\d\s*$/.test(cell));
  return { start: hasHeader ? firstWide : 0, hasHeader, known: 0 };
}
