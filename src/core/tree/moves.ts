import type { Message } from '../errors';
import { MAX_DEPTH } from '../limits';

export const TOO_DEEP: Message = /* i18n */ {
  id: 'tree.tooDeep',
  message: 'Groups can be nested at most {limit} levels deep.',
  values: { limit: MAX_DEPTH },
};

const INTO_ITSELF: Message = /* i18n */ {
  id: 'tree.intoItself',
  message: 'A group cannot be moved into itself or into one of its own groups.',
};

/**
 * Why a node cannot go into a group, or null. `height` is the node's own levels of groups: 0 for an item, 1 for a
 * group without subgroups. `targetPath` holds the ids from the top level down to the target.
 */
export function placementProblem(node: { id: string; height: number }, targetPath: string[]): Message | null {
  if (targetPath.includes(node.id)) return INTO_ITSELF;
  return targetPath.length + node.height > MAX_DEPTH ? TOO_DEEP : null;
}
