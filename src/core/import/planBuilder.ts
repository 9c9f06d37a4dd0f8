import type { Message } from '../errors';
import { MAX_DEPTH, MAX_NAME_LENGTH } from '../limits';
import type { ItemText } from '../records';
import { cleanItemText, cleanName } from '../text/itemText';
import { fitsVisible, shorten } from '../text/length';
import { fitText, isUsableName } from './fitText';
import { type ImportedNode, type ImportPlan, MAX_ENTRY_LENGTH, MAX_ROWS } from './model';
import { originOf } from './origin';
import * as problems from './problems';

const MAX_SKIPPED_LENGTH = 500;
const UNNAMED_GROUP = '–';

/** A folder of the file, at any depth. */
export interface Folder {
  group: ImportedNode | null;
  depth: number;
  /** The latest subfolder of each name. */
  children: Map<string, Folder>;
}

/** Every format's reader feeds this, so the rules on limits, depth and repeats are the same for all. */
export class PlanBuilder {
  readonly plan: ImportPlan = { nodes: [], skipped: [], notices: [], depth: 0 };
  readonly top: Folder = { group: null, depth: 0, children: new Map() };
  private readonly repeats = new Map<string, number>();
  private groupCount = 0;
  private rowCount = 0;

  constructor(private readonly fileName: string) {}

  /** Always a new group, even beside one of the same name. */
  addFolder(parent: Folder, rawName: string, createdAt?: string): Folder {
    if ((this.groupCount += 1) > MAX_ROWS) throw problems.tooManyRows(this.fileName, MAX_ROWS);
    const wholeName = cleanName(rawName.slice(0, MAX_ENTRY_LENGTH));
    let name = isUsableName(wholeName) ? shorten(wholeName, MAX_NAME_LENGTH) : UNNAMED_GROUP;
    if (!fitsVisible(wholeName, MAX_NAME_LENGTH)) this.skip(wholeName, problems.groupNameShortened(MAX_NAME_LENGTH));

    let home = parent.group;
    if (home && parent.depth >= MAX_DEPTH) {
      const joined = `${home.name} / ${name}`;
      if (fitsVisible(joined, MAX_NAME_LENGTH)) name = joined;
      home = home.parent;
      this.notice(problems.folded(MAX_DEPTH));
    }

    const origin = this.origin(parent, `group\n${wholeName}`);
    const group: ImportedNode = { ...cleanItemText({ name }), type: 'group', parent: home, origin, createdAt };
    this.plan.nodes.push(group);
    const folder = { group, depth: parent.depth + 1, children: new Map() };
    this.plan.depth = Math.min(MAX_DEPTH, Math.max(this.plan.depth, folder.depth));
    parent.children.set(wholeName, folder);
    return folder;
  }

  /** The folder at a path, made if the file has not named it yet. */
  folderAt(names: string[], start = this.top): Folder {
    let folder = start;
    for (const name of names.map(cleanName)) {
      if (name) folder = folder.children.get(name) ?? this.addFolder(folder, name);
    }
    return folder;
  }

  /** `what` tells the user which entry it was, should it be skipped. */
  addItem(folder: Folder, raw: Partial<ItemText>, createdAt: string | undefined, what: () => string): void {
    if ((this.rowCount += 1) > MAX_ROWS) throw problems.tooManyRows(this.fileName, MAX_ROWS);
    if (raw.link?.startsWith('place:')) return this.skip(raw.name || raw.link, problems.browserQuery());
    if (lengthOf(raw) > MAX_ENTRY_LENGTH) return this.skip(what(), problems.textTooLong(MAX_ENTRY_LENGTH));
    const text = fitText(raw);
    if (!text) return this.skip(what(), problems.nameless());

    // A link names the thing even if its title was edited since. Without one, all of the text does.
    const identity = text.link || [text.name, text.description, text.fullText].join('\n');
    const origin = this.origin(folder, `item\n${identity}`);
    const { name, description, link, tags, fullText } = text;
    this.plan.nodes.push({
      type: 'item',
      parent: folder.group,
      origin,
      createdAt,
      name,
      description,
      link,
      tags,
      fullText,
    });
  }

  skip(what: string, why: Message): void {
    this.plan.skipped.push({ what: shorten(what, MAX_SKIPPED_LENGTH), why });
  }

  /** Each kind is told once. */
  notice(message: Message): void {
    if (!this.plan.notices.some(({ id }) => id === message.id)) this.plan.notices.push(message);
  }

  /** Equal entries in one folder are numbered, so both are imported, and each only once. */
  private origin(folder: Folder, identity: string): string {
    const hash = originOf(`${folder.group?.origin ?? ''}\n${identity}`);
    const earlier = this.repeats.get(hash) ?? 0;
    this.repeats.set(hash, earlier + 1);
    return earlier === 0 ? hash : `${hash}-${earlier}`;
  }
}

function lengthOf({ name = '', description = '', link = '', fullText = '', tags = [] }: Partial<ItemText>): number {
  return tags.reduce(
    (sum, tag) => sum + tag.length + 1,
    name.length + description.length + link.length + fullText.length,
  );
}
