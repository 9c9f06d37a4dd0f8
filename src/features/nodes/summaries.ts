import { plural, t } from '@lingui/core/macro';
import type { TreeNode } from '@/core/records';
import { formatLink, formatTags } from '@/ui/format';

export function describeCounts(groups: number, items: number): string {
  const groupText = plural(groups, { one: '# group', other: '# groups' });
  const itemText = plural(items, { one: '# item', other: '# items' });
  if (groups > 0 && items > 0) return t`${groupText}, ${itemText}`;
  return groups > 0 ? groupText : itemText;
}

/** The line under a node's name. */
export function summarize(node: TreeNode): string {
  if (node.type === 'group') return describeCounts(node.groupCount, node.itemCount);
  return (node.description || formatLink(node.link) || formatTags(node.tags)).replace(/\s+/g, ' ');
}
