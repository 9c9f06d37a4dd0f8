import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { defer, of } from 'rxjs';
import { getNode, indexInGroup } from '@/data/queries';
import type { Store } from '@/data/store';
import { MissingScreen } from '@/features/app/MissingScreen';
import { useSettings, useStore } from '@/features/app/services';
import { useGroup } from '@/features/nodes/useGroup';
import { Screen } from '@/ui/Screen';
import { useLive } from '@/ui/useLive';
import { GroupView } from './GroupView';

async function locate(store: Store, groupId: string, id: string): Promise<{ id: string; position: number } | null> {
  const [group, node] = await Promise.all([getNode(store, groupId), getNode(store, id)]);
  if (!group || node?.parentId !== groupId) return null;
  return { id, position: (node.type === 'item' ? group.groupCount : 0) + (await indexInGroup(store, id)) };
}

/** Home, and a group at any depth. */
export function GroupScreen(): ReactElement {
  const { i18n } = useLingui();
  const store = useStore();
  const { rootId } = useSettings();
  const { id = rootId, highlight } = useLocalSearchParams<{ id?: string; highlight?: string }>();
  const placed = useGroup(id);
  const result = useLive(
    useMemo(() => (highlight ? defer(() => locate(store, id, highlight)) : of(null)), [store, id, highlight]),
  );
  if (placed === null) return <MissingScreen />;
  if (placed === undefined || result === undefined) return <Screen />;
  // Rows are memoized, and would keep the words of the last language.
  return <GroupView key={`${id} ${highlight} ${i18n.locale}`} placed={placed} result={result} />;
}
