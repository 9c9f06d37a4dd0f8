/** The importer knows the app's own files by this header, in either language of the app. */
export const EXPORT_HEADER = ['type', 'group', 'name', 'description', 'link', 'tags', 'created', 'full_text'];

/** What a spreadsheet would run as a formula or turn into a number or a date, and the guard itself. */
const NEEDS_GUARD = /^[\s=+\-@'＝＋－＠]|^[\d.,:/%e\-+ ]*\d%?$/i;

export const guard = (text: string): string => (NEEDS_GUARD.test(text) ? `'${text}` : text);

export function removeGuard(cell: string): string {
  return cell.startsWith("'") ? cell.slice(1) : cell;
}
