import Papa from 'papaparse';
import { joinEscaped } from './escapedList';
import type { Walk } from './walk';

/** The importer knows the app's own files by this header, in either language of the app. */
export const EXPORT_HEADER = ['type', 'group', 'name', 'description', 'link', 'tags', 'created', 'full_text'];

/** What a spreadsheet would run as a formula or turn into a number or a date, and the guard itself. */
const NEEDS_GUARD = /^[\s=+\-@'＝＋－＠]|^[\d.,:/%e\-+ ]*\d%?$/i;

const guard = (text: string): string => (NEEDS_GUARD.test(text) ? `'${text}` : text);

export function removeGuard(cell: string): string {
  return cell.startsWith("'") ? cell.slice(1) : cell;
}

/** Every cell is quoted, so a spreadsheet that splits at semicolons cannot start a formula in the middle of one. */
const line = (cells: string[]): string => `${Papa.unparse([cells], { quotes: true })}\r\n`;

/** Groups have rows of their own, so that empty ones and two of one name come back as they were. */
export async function* collectionCsv(walk: Walk): AsyncGenerator<string> {
  // Excel reads UTF-8 only after a byte order mark.
  yield `\ufeff${line(EXPORT_HEADER)}`;
  const path: string[] = [];
  for await (const { node, depth } of walk) {
    path.length = depth - 1;
    const texts = [joinEscaped(path, '/'), node.name, node.description, node.link, joinEscaped(node.tags, ',')];
    yield line([node.type, ...texts.map(guard), node.createdAt, guard(node.fullText)]);
    if (node.type === 'group') path.push(node.name);
  }
}
