import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowDownAZ from 'lucide-react-native/icons/arrow-down-a-z';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FolderInput from 'lucide-react-native/icons/folder-input';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Images from 'lucide-react-native/icons/images';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import List from 'lucide-react-native/icons/list';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import SquarePen from 'lucide-react-native/icons/square-pen';
import Trash from 'lucide-react-native/icons/trash';
import type { TreeNode } from '@/core/records';
import { reorderNode, sortGroup } from '@/data/actions/move';
import { setLayout } from '@/data/actions/nodes';
import { useSettings, useStore } from '@/features/app/services';
import { openEditor } from '@/features/editor/openEditor';
import { useNodeActions } from '@/features/nodes/useNodeActions';
import { pickManyPhotos } from '@/features/photos/addManyPhotos';
import { exportGroup } from '@/features/transfer/exportGroup';
import { showDone } from '@/ui/feedback';
import { choose, offer, type MenuOption } from '@/ui/menu';
import { withSpinner } from '@/ui/withSpinner';

interface Options {
  group: TreeNode;
  onSelect: (ids: string[]) => void;
  onNudged: (node: TreeNode, position: number) => void;
  /** The open group itself was deleted. */
  onGone: () => void;
}

interface GroupMenus {
  add(): Promise<void>;
  forGroup(): Promise<void>;
  forNode(node: TreeNode, position: number): Promise<void>;
}

type Action = MenuOption<() => unknown> | false;

export function useGroupMenus({ group, onSelect, onNudged, onGone }: Options): GroupMenus {
  const store = useStore();
  const isHome = useSettings().rootId === group.id;
  const actions = useNodeActions();
  const count = group.groupCount + group.itemCount;

  const sort = async (): Promise<void> => {
    const order = await choose(t`Sort this group`, [
      { value: 'name', label: t`By name` },
      { value: 'newest', label: t`Newest first` },
      { value: 'oldest', label: t`Oldest first` },
    ]);
    if (order) showDone(t`Sorted`, await withSpinner(t`Sorting…`, sortGroup(store, group.id, order, i18n.locale)));
  };

  const manage = (node: TreeNode, onDeleted?: () => void): Action[] => [
    { label: t`Rename`, glyph: Pencil, value: () => actions.rename(node) },
    { label: t`Move`, glyph: FolderInput, value: () => actions.move([node.id], node.parentId) },
    {
      label: t`Delete`,
      glyph: Trash,
      danger: true,
      value: async () => (await actions.remove([node.id])) && onDeleted?.(),
    },
  ];

  const nudges = (node: TreeNode, position: number): Action[] => {
    const [first, end] = node.type === 'group' ? [0, group.groupCount] : [group.groupCount, count];
    const to = (wanted: number) => async (): Promise<void> => {
      await withSpinner(t`Moving…`, reorderNode(store, node.id, wanted - first, position - first));
      onNudged(node, wanted);
    };
    return [
      position > first + 1 && { label: t`Move to top`, glyph: ArrowUpToLine, value: to(first) },
      position > first && { label: t`Move up`, glyph: ArrowUp, value: to(position - 1) },
      position < end - 1 && { label: t`Move down`, glyph: ArrowDown, value: to(position + 1) },
    ];
  };

  return {
    add: () =>
      offer(t`Add`, [
        { label: t`New item`, glyph: SquarePen, value: () => openEditor({ id: store.newId(), group: group.id }) },
        { label: t`New group`, glyph: FolderPlus, value: () => actions.newGroup(group.id) },
        {
          label: t`Many photos`,
          detail: t`One item for each photo`,
          glyph: Images,
          value: () => pickManyPhotos(store, group.id),
        },
      ]),
    forGroup: () =>
      offer(isHome ? t`Home` : group.name, [
        group.layout === 'list'
          ? { label: t`Show as grid`, glyph: LayoutGrid, value: () => setLayout(store, group.id, 'grid') }
          : { label: t`Show as list`, glyph: List, value: () => setLayout(store, group.id, 'list') },
        count > 0 && { label: t`Select`, glyph: CircleCheck, value: () => onSelect([]) },
        count > 1 && { label: t`Sort`, glyph: ArrowDownAZ, value: sort },
        count > 0 && { label: t`Share`, glyph: Share, value: () => exportGroup(store, group.id) },
        ...(isHome ? [] : manage(group, onGone)),
      ]),
    forNode: (node, position) =>
      offer(node.name, [
        { label: t`Select`, glyph: CircleCheck, value: () => onSelect([node.id]) },
        ...nudges(node, position),
        ...manage(node),
      ]),
  };
}
