import { dayStamp } from '../export/fileName';
import { escapeHtml } from '../export/html';
import { nest, type Walk, type WalkedNode } from '../export/walk';
import { openableLink } from '../text/links';
import { photoPaths } from './format';

export interface PageText {
  title: string;
  /** The language of the title, such as "ja". */
  locale: string;
}

const STYLE = `
:root { color-scheme: light dark; font: 17px/1.45 system-ui, sans-serif; --line: #8884; }
body { max-width: 46rem; margin: 0 auto; padding: 1.5rem 1rem; overflow-wrap: anywhere; }
h1 { margin: 0; }
h2 { margin: 0; font-size: 1rem; }
header { margin-bottom: 1.5rem; }
details, article { border-top: 1px solid var(--line); }
details > :not(summary) { margin-left: min(1.25rem, 2.5vw); }
summary { padding: 0.75rem 0; font-weight: 700; cursor: pointer; }
article { padding: 0.75rem 0; content-visibility: auto; contain-intrinsic-size: auto 6rem; }
p { margin: 0.25rem 0 0; white-space: pre-wrap; }
img { width: 7.5rem; height: 7.5rem; margin: 0.5rem 0.5rem 0 0; border-radius: 0.375rem; object-fit: cover; vertical-align: top; }
small { margin-right: 0.375rem; padding: 0.125rem 0.5rem; border: 1px solid var(--line); border-radius: 1rem; }
`;

/** A page for browsing the unzipped backup. It has no script and asks nothing of the network, so it works for good. */
export async function* indexHtml({ title, locale }: PageText, createdAt: string, walk: Walk): AsyncGenerator<string> {
  yield `<!doctype html>
<html lang="${escapeHtml(locale)}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="referrer" content="no-referrer">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src 'self' file:; style-src 'unsafe-inline'">
<title>${escapeHtml(title)}</title>
<style>${STYLE}</style>
<header><h1>${escapeHtml(title)}</h1><time>${dayStamp(new Date(createdAt))}</time></header>
<main>
`;
  yield* nest(walk, {
    openGroup: ({ node }) => `<details><summary>${escapeHtml(node.name)}</summary>\n`,
    closeGroup: () => '</details>\n',
    item: article,
  });
  yield '</main>\n</html>\n';
}

function article({ node, images }: WalkedNode): string {
  const name = escapeHtml(node.name);
  const href = openableLink(node.link);
  const link = href ? `<a href="${escapeHtml(href)}">${escapeHtml(node.link)}</a>` : escapeHtml(node.link);
  const tags = node.tags.map((tag) => `<small>${escapeHtml(tag)}</small>`).join('');
  const paragraphs = [escapeHtml(node.description), escapeHtml(node.fullText), link, tags]
    .filter(Boolean)
    .map((html) => `<p>${html}</p>`);
  const photos = images.map(({ id }) => {
    const { file, thumbnail } = photoPaths(escapeHtml(id));
    return `<a href="${file}"><img src="${thumbnail}" alt="${name}" loading="lazy"></a>`;
  });
  return `<article><h2>${name}</h2>${paragraphs.join('')}${photos.join('')}</article>\n`;
}
