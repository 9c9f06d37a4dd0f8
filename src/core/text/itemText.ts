import type { Message } from '../errors';
import { MAX_DESCRIPTION_LENGTH, MAX_LINK_LENGTH, MAX_NAME_LENGTH, MAX_TAG_LENGTH, MAX_TAGS } from '../limits';
import type { ItemText } from '../records';
import { foldPhrase } from './fold';
import { fitsVisible } from './length';

const LINE_BREAK = /[\u0000-\u001f\u007f\u2028\u2029]/;
const SOMETHING_VISIBLE = /[^\s\u200b-\u200f\u2060]/;

/** Trimmed and on one line. */
export function cleanName(name: string): string {
  if (!LINE_BREAK.test(name)) return name.trim();
  const lines = name.split(LINE_BREAK).map((line) => line.trim());
  return lines.filter(Boolean).join(' ');
}

/** Drops empty tags, and repeats that differ only in what search ignores. */
export function cleanTags(tags: string[]): string[] {
  const byFolded = new Map<string, string>();
  for (const tag of tags.map(cleanName)) {
    const folded = foldPhrase(tag);
    if (folded && !byFolded.has(folded)) byFolded.set(folded, tag);
  }
  return [...byFolded.values()];
}

/** The form in which text is stored. Absent fields become empty, and nothing is cut. */
export function cleanItemText(text: Partial<ItemText>): ItemText {
  return {
    name: cleanName(text.name ?? ''),
    description: (text.description ?? '').replace(/\r\n?/g, '\n').trim(),
    link: cleanName(text.link ?? ''),
    tags: cleanTags(text.tags ?? []),
    fullText: text.fullText ?? '',
  };
}

export function nameProblem(name: string): Message | null {
  if (!SOMETHING_VISIBLE.test(name)) return /* i18n */ { id: 'text.nameEmpty', message: 'Enter a name.' };
  if (fitsVisible(name.trim(), MAX_NAME_LENGTH)) return null;
  return /* i18n */ {
    id: 'text.nameTooLong',
    message: 'A name can have at most {limit} characters.',
    values: { limit: MAX_NAME_LENGTH },
  };
}

function descriptionProblem(description: string): Message | null {
  if (fitsVisible(description.trim(), MAX_DESCRIPTION_LENGTH)) return null;
  return /* i18n */ {
    id: 'text.descriptionTooLong',
    message: 'A description can have at most {limit} characters.',
    values: { limit: MAX_DESCRIPTION_LENGTH },
  };
}

function linkProblem(link: string): Message | null {
  if (link.trim().length <= MAX_LINK_LENGTH) return null;
  return /* i18n */ {
    id: 'text.linkTooLong',
    message: 'A link can have at most {limit} characters.',
    values: { limit: MAX_LINK_LENGTH },
  };
}

function tagsProblem(tags: string[]): Message | null {
  if (tags.length > MAX_TAGS) {
    return /* i18n */ {
      id: 'text.tooManyTags',
      message: 'An item can have at most {limit} tags.',
      values: { limit: MAX_TAGS },
    };
  }
  if (tags.every((tag) => fitsVisible(tag.trim(), MAX_TAG_LENGTH))) return null;
  return /* i18n */ {
    id: 'text.tagTooLong',
    message: 'A tag can have at most {limit} characters.',
    values: { limit: MAX_TAG_LENGTH },
  };
}

/** The one set of rules for the editor's form and for the database. Empty when the text can be saved. */
export function itemTextProblems(text: ItemText): Partial<Record<keyof ItemText, Message>> {
  const name = nameProblem(text.name);
  const description = descriptionProblem(text.description);
  const link = linkProblem(text.link);
  const tags = tagsProblem(text.tags);
  return { ...(name && { name }), ...(description && { description }), ...(link && { link }), ...(tags && { tags }) };
}
