import { removeGuard } from '../export/csvCells';
import { splitEscaped } from '../export/escapedList';
import { createPacer, type TaskOptions } from '../task';
import { shorten } from '../text/length';
import { headerLabel, headerRank, isTakeoutList, isTotalRow, type Meaning } from './columns';
import { type DateOrder, orderShownBy, parseDate } from './dates';
import { bodyOf, headerOf, isOwnExport, type Mapping } from './mapping';
import { fileStem, type ImportPlan, MAX_ENTRY_LENGTH } from './model';
import { type Folder, PlanBuilder } from './planBuilder';
import * as problems from './problems';
import type { Row, Table } from './table';

/** How the cells that hold several values are written. */
interface Dialect {
  text(cell: string): string;
  tags(cell: string): string[];
  path(cell: string): string[];
}

const OWN: Dialect = {
  text: removeGuard,
  tags: (cell) => splitEscaped(cell, ','),
  path: (cell) => splitEscaped(cell, '/'),
};

const FOREIGN: Dialect = {
  text: (cell) => cell,
  tags: (cell) => cell.split(/[,;|\n、，；]/),
  path: (cell) => cell.split(/[/>›／＞]/),
};

export async function planTable(table: Table, mapping: Mapping, options: TaskOptions = {}): Promise<ImportPlan> {
  const pace = createPacer(options.signal);
  const reader = new RowReader(table, mapping);
  const body = bodyOf(table, mapping.hasHeader);
  for (let at = 0; at < body.length; at += 1) {
    reader.read(body[at], at === body.length - 1);
    options.onProgress?.(at, body.length);
    await pace();
  }
  return reader.builder.plan;
}

const describe = (cells: string[]): string => cells.filter((cell) => cell.trim()).join(', ');

class RowReader {
  readonly builder: PlanBuilder;
  private readonly header: string[];
  private readonly labels: string[];
  /** The columns in the order in which they are read. */
  private readonly order: number[];
  private readonly dialect: Dialect;
  private readonly top: Folder;

  constructor(
    table: Table,
    private readonly mapping: Mapping,
  ) {
    this.builder = new PlanBuilder(table.fileName);
    this.header = headerOf(table, mapping.hasHeader);
    this.labels = this.header.map(headerLabel);
    const ranks = mapping.meanings.map((meaning, at) =>
      meaning === 'description' ? headerRank(this.header[at] ?? '') : -1,
    );
    this.order = ranks.map((_, at) => at).sort((a, b) => ranks[a] - ranks[b] || a - b);
    this.dialect = isOwnExport(this.header) ? OWN : FOREIGN;
    this.top = this.builder.folderAt(isTakeoutList(this.header) ? [fileStem(table.fileName)] : []);
    const title = describe(table.rows.slice(0, table.start).flatMap(({ cells }) => cells));
    if (title) this.builder.notice(problems.titleRows(shorten(title, 200)));
  }

  read({ number, cells }: Row, isLast: boolean): void {
    const { builder, dialect, header } = this;
    const what = (): string => `#${number} ${describe(cells)}`;
    if (header.length > 1 && header.every((cell, at) => cell === cells[at])) {
      return builder.skip(what(), problems.repeatedHeader());
    }
    if (cells.some((cell) => cell.length > MAX_ENTRY_LENGTH)) {
      return builder.skip(what(), problems.textTooLong(MAX_ENTRY_LENGTH));
    }
    if (isLast && isTotalRow(cells)) return builder.skip(what(), problems.totalRow());

    const { values, createdAt } = this.sort(cells);
    const folder = builder.folderAt(values.group?.flatMap(dialect.path) ?? [], this.top);
    const name = values.name?.join(' ') ?? '';
    if (values.type?.[0].trim().toLowerCase() === 'group') return void builder.addFolder(folder, name, createdAt);
    // A row with nothing but a group's name makes that group.
    if (values.group && Object.keys(values).length === 1) return;

    const [link, ...moreLinks] = values.link ?? [];
    const notes = new Set([...(values.description ?? []), ...moreLinks]);
    // Details alone, such as a quantity, are no name for an item.
    const details = name || link || notes.size > 0 ? (values.detail ?? []) : [];
    const description = [...notes, ...details].map((note) => note.trim()).join('\n');
    const tags = values.tags?.flatMap(dialect.tags);
    builder.addItem(folder, { name, description, link, tags, fullText: values.fullText?.[0] }, createdAt, what);
  }

  /** Gathers the filled cells by their meaning. */
  private sort(cells: string[]): { values: Partial<Record<Meaning, string[]>>; createdAt?: string } {
    const values: Partial<Record<Meaning, string[]>> = {};
    let createdAt: string | undefined;
    for (let step = 0; step < Math.max(cells.length, this.order.length); step += 1) {
      const at = this.order[step] ?? step;
      let meaning = this.mapping.meanings[at] ?? 'detail';
      if (meaning === 'ignore' || !cells[at]?.trim()) continue;
      if (meaning === 'date' || meaning === 'dayFirst' || meaning === 'monthFirst') {
        const date = this.date(cells[at], meaning === 'date' ? undefined : meaning);
        createdAt ??= date ?? undefined;
        if (date !== null) continue;
        meaning = 'detail';
      }
      const text = this.dialect.text(cells[at]);
      const label = meaning === 'detail' && this.labels[at];
      (values[meaning] ??= []).push(label ? `${label}: ${text.trim()}` : text);
    }
    return { values, createdAt };
  }

  /** Undefined for a date that could be read two ways, and null for text that is no date. */
  private date(cell: string, chosen: DateOrder | undefined): string | null | undefined {
    const shown = orderShownBy(cell);
    const date = parseDate(cell, chosen ?? (shown === 'either' ? undefined : shown));
    if (date) return date;
    const example = shorten(cell.trim(), 40);
    const ambiguous = !chosen && shown === 'either';
    this.builder.notice(ambiguous ? problems.ambiguousDates(example) : problems.unreadableDates(example));
    return ambiguous ? undefined : null;
  }
}
