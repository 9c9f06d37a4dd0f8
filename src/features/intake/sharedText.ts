import { MAX_DESCRIPTION_LENGTH, MAX_NAME_LENGTH } from '@/core/limits';
import type { ItemText } from '@/core/records';
import { cleanItemText, cleanName } from '@/core/text/itemText';
import { truncateVisible } from '@/core/text/length';
import { openableLink, splitLinks } from '@/core/text/links';

/** A link at either end of the text is lifted out. One inside a sentence stays there too. */
function liftLink(text: string): { link: string; words: string } {
  if (!/\s/.test(text) && openableLink(text)) return { link: text, words: '' };
  const parts = splitLinks(text);
  const at = parts.findIndex((part) => part.href);
  if (at < 0) return { link: '', words: text };
  const rest = at === 0 || at === parts.length - 1 ? parts.filter((_, index) => index !== at) : parts;
  return { link: parts[at].text, words: rest.map((part) => part.text).join('') };
}

function siteOf(link: string): string {
  return /^(?:https?:\/\/)?(?:www\.)?([^/?#]*)/i.exec(link)?.[1] ?? '';
}

/** Spreads what another app shared over an item's fields. Text that is too long for them is also kept whole. */
export function itemTextFromShare(text: string, title: string = ''): ItemText {
  const lifted = liftLink(text.trim());
  const { link, description: words } = cleanItemText({ link: lifted.link, description: lifted.words });
  const [firstLine] = words.split('\n', 1);
  const heading = cleanName(title) || cleanName(firstLine) || siteOf(link);
  const name = truncateVisible(heading, MAX_NAME_LENGTH);
  const body = name === cleanName(firstLine) ? words.slice(firstLine.length).trim() : words;
  const description = truncateVisible(body, MAX_DESCRIPTION_LENGTH);
  const cutTitle = name !== heading && !body.includes(heading) && title.trim();
  const fullText = cutTitle || description !== body ? [cutTitle, body].filter(Boolean).join('\n\n') : '';
  return cleanItemText({ name, description, link, fullText });
}
