import { find, test } from 'linkifyjs';

export interface TextPart {
  text: string;
  href: string | null;
}

const OPENABLE = /^(https?:\/\/[^\s/?#]|mailto:\S|tel:[+\d(*#]|geo:[-+\d]|maps:\S)/i;
const CONTROL = /[\u0000-\u001f\u007f]/;
// linkifyjs finds web and mail addresses only.
const PHONE_OR_MAP = /\b(tel:\+?\d[\d\-().]*\d|geo:-?\d[!-~]*[\w%])/i;

/** The address to open for a web, mail, phone or map link. Anything else, `javascript:` for one, stays text. */
export function openableLink(text: string): string | null {
  const link = text.trim();
  if (CONTROL.test(link)) return null;
  if (OPENABLE.test(link)) return link.replace(/^[a-z]+/i, (scheme) => scheme.toLowerCase());
  if (/^[a-z][a-z\d+-]*:/i.test(link)) return null;
  if (test(link, 'email')) return `mailto:${link}`;
  return test(link, 'url') ? `https://${link}` : null;
}

function splitWebAndMail(text: string): TextPart[] {
  const parts: TextPart[] = [];
  let position = 0;
  // Japanese runs on without spaces, so its punctuation ends an address.
  for (const { start, end, value } of find(text.replace(/[、。「」『』（）【】！？]/g, ' '))) {
    const href = openableLink(value);
    if (!href) continue;
    parts.push({ text: text.slice(position, start), href: null }, { text: value, href });
    position = end;
  }
  return [...parts, { text: text.slice(position), href: null }];
}

/** Cuts text into plain parts and links. Joined again, the parts give the same text. */
export function splitLinks(text: string): TextPart[] {
  return splitWebAndMail(text)
    .flatMap((part) =>
      part.href
        ? [part]
        : part.text.split(PHONE_OR_MAP).map((piece, i) => ({ text: piece, href: i % 2 ? openableLink(piece) : null })),
    )
    .filter((part) => part.text !== '');
}

/** Equal for two spellings of one address: the scheme, "www.", the host's case and a closing slash do not count. */
export function linkIdentity(link: string): string {
  return link
    .trim()
    .replace(/^(https?:\/\/)?(www\.)?/i, '')
    .replace(/^[^/?#]*/, (host) => host.toLowerCase())
    .replace(/\/$/, '');
}
