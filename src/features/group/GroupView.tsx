import { useLingui } from '@lingui/react/macro';
import { router, useIsFocused } from 'expo-router';
import FolderHeart from 'lucide-react-native/icons/folder-heart';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { TreeNode } from '@/core/records';
import { AdBanner } from '@/features/ads/AdBanner';
import { groupAddress, itemAddress } from '@/features/app/addresses';
import { useSettings } from '@/features/app/services';
import { DraftNotice } from '@/features/editor/DraftNotice';
import { Breadcrumb } from '@/features/nodes/Breadcrumb';
import { useChildren } from '@/features/nodes/useChildren';
import type { PlacedGroup } from '@/features/nodes/useGroup';
import { useSearchByPhoto } from '@/features/search/useSearchByPhoto';
import { BackupReminder } from '@/features/transfer/BackupReminder';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { attempt } from '@/ui/feedback';
import { Screen } from '@/ui/Screen';
import { useSingleVisit } from '@/ui/useSingleVisit';
import { useStableCallback } from '@/ui/useStableCallback';
import { DragGhost } from './drag/DragGhost';
import { FloatingButtons } from './FloatingButtons';
import { GroupHeader } from './GroupHeader';
import type { CellState } from './list/cell';
import { NodeGrid } from './list/NodeGrid';
import { NodeList } from './list/NodeList';
import { SelectionHeader, SelectionToolbar } from './SelectionBars';
import { useAttention } from './useAttention';
import { useGroupDrag } from './useGroupDrag';
import { useGroupMenus } from './useGroupMenus';
import { useOpenAncestor } from './useOpenAncestor';
import { useSelection } from './useSelection';

interface Props {
  placed: PlacedGroup;
  /** The search result that led here. */
  result: { id: string; position: number } | null;
}

export function GroupView({ placed, result }: Props): ReactElement {
  const { t } = useLingui();
  const { group, path } = placed;
  const { rootId } = useSettings();
  const isHome = group.id === rootId;
  const count = group.groupCount + group.itemCount;
  const focused = useIsFocused();
  const nodes = useChildren(group.id, group.groupCount, result?.position);
  const selection = useSelection();
  const selecting = selection.ids !== null;
  const attention = useAttention(group, result, nodes.loaded && focused);
  const { dragging, dropZones, scrollOffset, carried, reorder } = useGroupDrag(
    placed,
    nodes,
    !selecting && group.layout === 'list',
  );
  const { listRef, onSegment } = dropZones;
  const [nudged, setNudged] = useState<{ id: string; position: number } | null>(null);
  const openAncestor = useOpenAncestor();
  const visit = useSingleVisit();
  const searchByPhoto = useSearchByPhoto();
  const menus = useGroupMenus({
    group,
    onSelect: selection.select,
    onGone: () => openAncestor(group.parentId),
    onNudged: ({ id }, position) => {
      setNudged({ id, position });
      attention.follow(position);
    },
  });

  const onPress = useStableCallback((node: TreeNode) => {
    if (selecting) selection.toggle(node.id);
    else visit(() => router.push(node.type === 'group' ? groupAddress(node.id, rootId) : itemAddress(node.id)));
  });
  const onMore = useStableCallback((node: TreeNode, position: number) => {
    setNudged(null);
    attempt(() => menus.forNode(node, position));
  });
  const cellState: CellState = (node, position) => ({
    node,
    position,
    highlighted: node.id === attention.highlightedId,
    selected: selection.ids?.has(node.id),
    takeFocus: node.id === nudged?.id && position === nudged.position,
    onPress,
    onMore,
  });
  const add = (): void => {
    attention.expectAddition();
    attempt(menus.add);
  };

  const footer = (
    <>
      {!carried && <FloatingButtons onAdd={add} onSearchByPhoto={() => attempt(() => searchByPhoto(group.id))} />}
      <AdBanner inert={!!carried} />
    </>
  );
  const target = dragging.drag?.target;
  const cells = { count, nodes, cellState, reveal: attention.reveal };
  return (
    <>
      <Screen
        header={
          selecting ? (
            <SelectionHeader group={group} selection={selection} />
          ) : (
            <GroupHeader group={group} fromResult={!!result} onMore={() => attempt(menus.forGroup)} />
          )
        }
        footer={selecting ? <SelectionToolbar group={group} selection={selection} /> : footer}
      >
        {isHome ? (
          <>
            <DraftNotice />
            <BackupReminder />
          </>
        ) : (
          <GestureDetector gesture={dragging.breadcrumbGesture} touchAction="pan-x">
            <View collapsable={false}>
              <Breadcrumb
                path={path}
                onOpen={openAncestor}
                onSegment={onSegment}
                targetId={typeof target === 'string' ? target : undefined}
              />
            </View>
          </GestureDetector>
        )}
        <View ref={listRef} collapsable={false} style={styles.rows}>
          {count === 0 ? (
            <EmptyState
              glyph={FolderHeart}
              title={t`Nothing here yet. Add a group or item.`}
              message={
                isHome ? t`Give an item a photo, and you can find it again by photographing the real thing.` : undefined
              }
            >
              {isHome && (
                <Button
                  kind="plain"
                  label={t`Bring in bookmarks or a list`}
                  onPress={() => visit(() => router.push('/import'))}
                />
              )}
            </EmptyState>
          ) : group.layout === 'grid' ? (
            <NodeGrid {...cells} />
          ) : (
            <NodeList
              {...cells}
              selecting={selecting}
              dragging={dragging}
              scrollOffset={scrollOffset}
              onReorder={reorder}
            />
          )}
        </View>
      </Screen>
      {carried && <DragGhost node={carried} pointer={dragging.pointer} />}
    </>
  );
}

const styles = StyleSheet.create({ rows: { flex: 1 } });
