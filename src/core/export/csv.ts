import Papa from 'papaparse';
import { EXPORT_HEADER, guard } from './csvCells';
import { joinEscaped } from './escapedList';
import type { Walk } from './walk';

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
