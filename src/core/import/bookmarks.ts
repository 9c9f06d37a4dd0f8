import { Parser } from 'htmlparser2';
import { splitEscaped } from '../export/escapedList';
import type { TaskOptions } from '../task';
import { parseDate } from './dates';
import { type ImportPlan, MAX_ROWS } from './model';
import { type Folder, PlanBuilder } from './planBuilder';
import { groupNotes, tooManyRows } from './problems';
import type { TextFile } from './textFile';

interface Entry {
  tag: 'a' | 'h3';
  attributes: Record<string, string>;
  name: string;
  note: string;
}

/** The Netscape bookmark file, which every browser and most bookmark services export. */
export async function readBookmarks(file: TextFile, options: TaskOptions): Promise<ImportPlan> {
  await refuseTooManyLinks(file, options.signal);
  const reader = new BookmarkReader(new PlanBuilder(file.name));
  const parser = new BookmarkParser(reader);
  for await (const piece of file.pieces(options)) parser.write(piece);
  parser.end();
  return reader.finish();
}

/** Counting takes a fraction of the time that parsing does. */
async function refuseTooManyLinks(file: TextFile, signal: AbortSignal | undefined): Promise<void> {
  let links = 0;
  let text = '';
  for await (const piece of file.pieces({ signal })) {
    text = text.slice(-2) + piece;
    links += text.match(/<a\s/gi)?.length ?? 0;
    if (links > MAX_ROWS) throw tooManyRows(file.name, MAX_ROWS);
  }
}

/** These files never close <DT>, <DD> and <p>. Left open, they would pile up in the parser and slow each step. */
class BookmarkParser extends Parser {
  protected override isVoidElement(name: string): boolean {
    return name === 'dt' || name === 'dd' || name === 'p' || super.isVoidElement(name);
  }
}

/** Only <DL> gives the nesting. An <H3> names the <DL> that follows it, and a <DD> is the note of the entry before. */
class BookmarkReader {
  private readonly folders: Folder[];
  private entry: Entry | null = null;
  private reading: 'name' | 'note' | null = null;
  private folderNotes = 0;

  constructor(private readonly builder: PlanBuilder) {
    this.folders = [builder.top];
  }

  onopentag(tag: string, attributes: Record<string, string>): void {
    if (tag === 'dl') {
      this.folders.push(this.finishEntry());
    } else if (tag === 'dt' || tag === 'hr') {
      this.finishEntry();
    } else if (tag === 'dd') {
      this.reading = 'note';
    } else if (tag === 'h3' || (tag === 'a' && this.reading !== 'note')) {
      this.finishEntry();
      this.entry = { tag, attributes, name: '', note: '' };
      this.reading = 'name';
    } else if (tag === 'br' || tag === 'p') {
      this.ontext('\n');
    } else if (tag === 'a' && attributes.href) {
      this.ontext(`${attributes.href} `);
    }
  }

  ontext(text: string): void {
    if (this.entry && this.reading) this.entry[this.reading] += text;
  }

  onclosetag(tag: string): void {
    if (tag === 'dl') {
      this.finishEntry();
      if (this.folders.length > 1) this.folders.pop();
    } else if (this.reading === 'name' && tag === this.entry?.tag) {
      this.reading = null;
    }
  }

  finish(): ImportPlan {
    this.finishEntry();
    if (this.folderNotes > 0) this.builder.notice(groupNotes(this.folderNotes));
    return this.builder.plan;
  }

  /** Returns the folder that a <DL> here would fill. */
  private finishEntry(): Folder {
    const { entry, builder } = this;
    const folder = this.folders[this.folders.length - 1];
    this.entry = this.reading = null;
    if (!entry) return folder;

    const { attributes, name, note } = entry;
    const createdAt = parseDate(attributes.add_date ?? attributes.time_added ?? '');
    if (entry.tag === 'h3') {
      if (note.trim()) this.folderNotes += 1;
      return builder.addFolder(folder, name, createdAt);
    }
    const link = attributes['data-link'] ?? attributes.href;
    const tags = attributes.tags ? splitEscaped(attributes.tags, ',') : [];
    const text = { name, description: note, link, tags, fullText: attributes['data-full-text'] };
    builder.addItem(folder, text, createdAt, () => name.trim() || link || '<A>');
    return folder;
  }
}
