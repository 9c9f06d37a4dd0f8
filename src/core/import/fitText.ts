import { MAX_DESCRIPTION_LENGTH, MAX_LINK_LENGTH, MAX_NAME_LENGTH, MAX_TAG_LENGTH, MAX_TAGS } from '../limits';
import type { ItemText } from '../records';
import { cleanItemText, cleanName, nameProblem } from '../text/itemText';
import { fitsVisible, shorten } from '../text/length';

export function isUsableName(text: string): boolean {
  return nameProblem(shorten(text, MAX_NAME_LENGTH)) === null;
}

/** Brings text within the limits, and keeps whole in `fullText` whatever it cuts. Null when nothing can name it. */
export function fitText(raw: Partial<ItemText>): ItemText | null {
  const text = cleanItemText(raw);
  const overflow: string[] = [];
  const fit = (whole: string, limit: number): string => {
    const short = shorten(whole, limit);
    if (short !== whole) overflow.push(whole);
    return short;
  };

  let name = fit(text.name, MAX_NAME_LENGTH);
  if (!isUsableName(name)) {
    name = shorten(text.link || cleanName(text.description.split('\n', 1)[0]), MAX_NAME_LENGTH);
    if (!isUsableName(name)) return null;
  }
  const description = fit(text.description, MAX_DESCRIPTION_LENGTH);

  // Part of a link or of a tag would mislead, so those move whole.
  const link = text.link.length <= MAX_LINK_LENGTH ? text.link : '';
  if (link !== text.link) overflow.push(text.link);
  const tags = text.tags.filter((tag) => fitsVisible(tag, MAX_TAG_LENGTH)).slice(0, MAX_TAGS);
  if (tags.length < text.tags.length) overflow.push(text.tags.filter((tag) => !tags.includes(tag)).join(', '));

  if (text.fullText) overflow.push(text.fullText);
  return { name, description, link, tags, fullText: overflow.join('\n\n') };
}
