import { t } from '@lingui/core/macro';
import { useRef, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import type { TreeNode } from '@/core/records';
import { reorderNode } from '@/data/actions/move';
import { useSettings, useStore } from '@/features/app/services';
import { useRowHeight } from '@/features/nodes/NodeLabel';
import type { Children } from '@/features/nodes/useChildren';
import type { PlacedGroup } from '@/features/nodes/useGroup';
import { useNodeActions } from '@/features/nodes/useNodeActions';
import { attempt, showDone } from '@/ui/feedback';
import { withSpinner } from '@/ui/withSpinner';
import { useDrag, type Drag, type Dragging, type Spot } from './drag/useDrag';
import { useDropZones, type DropZones } from './drag/useDropZones';

interface GroupDrag {
  dragging: Dragging;
  dropZones: DropZones;
  scrollOffset: SharedValue<number>;
  /** The node under the finger, while there is one. */
  carried: TreeNode | undefined;
  reorder: (to: number, from: number) => Promise<boolean>;
}

/** Turns drags into moves and reorders. */
export function useGroupDrag({ group, path }: PlacedGroup, children: Children, enabled: boolean): GroupDrag {
  const store = useStore();
  const { rootId } = useSettings();
  const actions = useNodeActions();
  const dropZones = useDropZones(rootId);
  const scrollOffset = useSharedValue(0);
  // Kept from the lift, because its page may be unloaded as the list scrolls on.
  const [carried, setCarried] = useState<TreeNode>();
  const droppedBetweenRows = useRef<TreeNode>(undefined);
  const nodeAt = (spot: Spot): TreeNode | undefined =>
    typeof spot === 'number' ? children.at(spot) : path.find(({ id }) => id === spot);

  const onDrop = ({ source, target }: Drag): void => {
    const node = carried ?? nodeAt(source);
    const targetId = typeof target === 'number' ? nodeAt(target)?.id : target;
    droppedBetweenRows.current = target === null ? node : undefined;
    if (node && targetId && targetId !== node.parentId) attempt(() => actions.moveTo([node.id], targetId));
  };

  const rows = { groupCount: group.groupCount, count: group.groupCount + group.itemCount };
  const dragging = useDrag({ rows, rowHeight: useRowHeight(), rootId, enabled, dropZones, scrollOffset, onDrop });
  const held = dragging.drag ? (carried ?? nodeAt(dragging.drag.source)) : undefined;
  if (held !== carried) setCarried(held);

  const reorder = async (to: number, from: number): Promise<boolean> => {
    const node = droppedBetweenRows.current;
    droppedBetweenRows.current = undefined;
    if (!node) return false;
    const first = node.type === 'group' ? 0 : group.groupCount;
    showDone(t`Order changed`, await withSpinner(t`Moving…`, reorderNode(store, node.id, to - first, from - first)));
    return true;
  };

  return { dragging, dropZones, scrollOffset, carried, reorder };
}
