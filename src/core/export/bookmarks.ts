import type { TreeNode } from '../records';
import { openableLink } from '../text/links';
import { joinEscaped } from './escapedList';
import { escapeHtml } from './html';
import { nest, type Walk } from './walk';

const indent = (depth: number): string => '    '.repeat(depth);
const attribute = (name: string, value: string): string => (value ? ` ${name}="${escapeHtml(value)}"` : '');
const addDate = (node: TreeNode): string =>
  attribute('ADD_DATE', String(Math.floor(Date.parse(node.createdAt) / 1000)));

/** The Netscape bookmark file that every browser imports. What browsers have no field for goes in DATA- attributes. */
export async function* bookmarksHtml(walk: Walk, title: string): AsyncGenerator<string> {
  yield `<!DOCTYPE NETSCAPE-Bookmark-file-1>
<META HTTP-EQUIV="Content-Type" CONTENT="text/html; charset=UTF-8">
<TITLE>${escapeHtml(title)}</TITLE>
<H1>${escapeHtml(title)}</H1>
<DL><p>
`;
  yield* nest(walk, {
    openGroup: ({ node, depth }) =>
      `${indent(depth)}<DT><H3${addDate(node)}>${escapeHtml(node.name)}</H3>\n${indent(depth)}<DL><p>\n`,
    closeGroup: (depth) => `${indent(depth)}</DL><p>\n`,
    item: ({ node, depth }) => {
      const note = node.description && `${indent(depth)}<DD>${escapeHtml(node.description)}\n`;
      return `${indent(depth)}<DT><A${itemAttributes(node)}>${escapeHtml(node.name)}</A>\n${note}`;
    },
  });
  yield '</DL><p>\n';
}

function itemAttributes(node: TreeNode): string {
  // Only a link that the app would open becomes live; `javascript:` and its kind stay text.
  const href = openableLink(node.link) ?? '';
  return (
    attribute('HREF', href) +
    addDate(node) +
    attribute('TAGS', joinEscaped(node.tags, ',')) +
    attribute('DATA-LINK', href === node.link ? '' : node.link) +
    attribute('DATA-FULL-TEXT', node.fullText)
  );
}
