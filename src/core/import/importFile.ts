import type { ByteSource } from '../ports/bytes';
import type { TaskOptions } from '../task';
import { readBookmarks } from './bookmarks';
import { type Column, columnsOf, guessMapping, type Mapping } from './mapping';
import { type ImportPlan, MAX_FILE_MB } from './model';
import { readPlaces } from './places';
import { nothingFound, tooLarge, westernEncoding } from './problems';
import { planTable } from './rows';
import { readTable, type Table } from './table';
import { openTextFile, type TextFile } from './textFile';

export interface Sheet {
  table: Table;
  mapping: Mapping;
  columns: Column[];
}

/** A file that was read, and what it would become. Nothing is stored yet. */
export interface ImportPreview extends ImportPlan {
  file: Pick<TextFile, 'name' | 'encoding'>;
  /** Only a spreadsheet has columns. */
  sheet: Sheet | null;
}

const HTML_START = /^\s*<(!|\?xml|(html|head|meta|title|h1|h3|dl|dt|a)[\s>])/i;
const JSON_START = /^\s*(\{\s*["}]|\[\s*[{[\]])/;

/** The contents tell the format, and the name only where they do not. Null for a spreadsheet. */
function readerFor(name: string, opening: string): typeof readBookmarks | null {
  if (HTML_START.test(opening)) return readBookmarks;
  if (JSON_START.test(opening) || /\.(geo)?json$/i.test(name)) return readPlaces;
  return /\.html?$/i.test(name) && /<a\s/i.test(opening) ? readBookmarks : null;
}

export async function previewImport(source: ByteSource, options: TaskOptions = {}): Promise<ImportPreview> {
  if (source.size > MAX_FILE_MB * 1e6) throw tooLarge(source.name, MAX_FILE_MB);
  const file = await openTextFile(source, options.signal);
  const opening = (await file.pieces({}).next()).value ?? '';

  const read = readerFor(file.name, opening);
  let preview: ImportPreview;
  if (read) {
    preview = toPreview(await read(file, options), file, null);
  } else {
    const table = await readTable(file, opening, half(options, 0));
    preview = await previewSheet(file, table, guessMapping(table), half(options, 1));
  }
  if (preview.nodes.length + preview.skipped.length === 0) throw nothingFound(source.name);
  return preview;
}

/** Reads a table with the given meanings, as when the user has changed one. */
export async function previewSheet(
  file: ImportPreview['file'],
  table: Table,
  mapping: Mapping,
  options: TaskOptions = {},
): Promise<ImportPreview> {
  return toPreview(await planTable(table, mapping, options), file, {
    table,
    mapping,
    columns: columnsOf(table, mapping.hasHeader),
  });
}

function toPreview(plan: ImportPlan, file: ImportPreview['file'], sheet: ImportPreview['sheet']): ImportPreview {
  const { name, encoding } = file;
  const notices = encoding === 'windows-1252' ? [westernEncoding(), ...plan.notices] : plan.notices;
  return { ...plan, notices, file: { name, encoding }, sheet };
}

function half({ signal, onProgress }: TaskOptions, which: 0 | 1): TaskOptions {
  return { signal, onProgress: (done, total) => onProgress?.(which * total + done, 2 * total) };
}
