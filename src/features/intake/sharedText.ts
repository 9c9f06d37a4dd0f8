import { fitText } from '@/core/import/fitText';
import { MAX_NAME_LENGTH } from '@/core/limits';
import type { ItemText } from '@/core/records';
import { cleanItemText, cleanName } from '@/core/text/itemText';
import { shorten } from '@/core/text/length';
import { openableLink, splitLinks } from '@/core/text/links';

/** A link at either end of the text is lifted out. One inside a sentence stays there too. */
function liftLink(text: string): { link: string; description: string } {
  if (!/\s/.test(text) && openableLink(text)) return { link: text, description: '' };
  const parts = splitLinks(text);
  const at = parts.findIndex((part) => part.href);
  if (at < 0) return { link: '', description: text };
  const rest = at === 0 || at === parts.length - 1 ? parts.filter((_, index) => index !== at) : parts;
  return { link: parts[at].text, description: rest.map((part) => part.text).join('') };
}

function siteOf(link: string): string {
  return /^(?:https?:\/\/)?(?:www\.)?([^/?#]*)/i.exec(link)?.[1] ?? '';
}

/** Spreads what another app shared over an item's fields. Text that is too long for them is also kept whole. */
export function itemTextFromShare(text: string, title: string = ''): ItemText {
  const { link, description: words } = cleanItemText(liftLink(text.trim()));
  const [firstLine] = words.split('\n', 1);
  const opening = shorten(cleanName(firstLine), MAX_NAME_LENGTH);
  const name = cleanName(title) || opening || siteOf(link);
  const description = name === cleanName(firstLine) ? words.slice(firstLine.length) : words;
  return fitText({ name, description, link }) ?? cleanItemText({});
}
