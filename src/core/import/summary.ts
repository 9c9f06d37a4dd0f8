import { MAX_DEPTH, MAX_NAME_LENGTH } from '../limits';
import { cleanName } from '../text/itemText';
import { shorten } from '../text/length';
import { isUsableName } from './fitText';
import type { ImportPreview } from './importFile';
import { fileStem } from './model';

export interface PlanSummary {
  groups: number;
  items: number;
  /** Items with text past a limit, which they keep whole in a field of its own. */
  shortened: number;
  /** A group that could hold it all, named after the file. Null when the file is one group already, or too deep. */
  groupName: string | null;
}

export function summarize({ nodes, file, depth }: ImportPreview): PlanSummary {
  let items = 0;
  let shortened = 0;
  let loose = 0;
  for (const { type, fullText, parent } of nodes) {
    if (type === 'item') items += 1;
    if (fullText) shortened += 1;
    if (!parent) loose += 1;
  }
  const name = shorten(cleanName(fileStem(file.name)), MAX_NAME_LENGTH);
  const isOneGroup = loose === 1 && nodes[0].type === 'group';
  const groupName = !isOneGroup && depth < MAX_DEPTH && isUsableName(name) ? name : null;
  return { groups: nodes.length - items, items, shortened, groupName };
}
