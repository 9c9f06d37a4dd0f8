import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import type { TreeNode } from '@/core/records';
import { groupAddress, searchAddress } from '@/features/app/addresses';
import { useSettings } from '@/features/app/services';
import { BackButton, goBack, Header } from '@/ui/Header';
import { IconButton } from '@/ui/IconButton';
import { useSingleVisit } from '@/ui/useSingleVisit';

interface Props {
  group: TreeNode;
  /** Home has a Back button only when a result led to it. */
  fromResult: boolean;
  onMore: () => void;
}

export function GroupHeader({ group, fromResult, onMore }: Props): ReactElement {
  const { t } = useLingui();
  const { rootId } = useSettings();
  const visit = useSingleVisit();
  const isHome = group.id === rootId;
  const back = <BackButton onPress={() => goBack(groupAddress(isHome ? rootId : group.parentId, rootId))} />;
  return (
    <Header title={isHome ? t`Favorites` : group.name} leading={isHome && !fromResult ? null : back}>
      <IconButton glyph={Search} label={t`Search`} onPress={() => visit(() => router.push(searchAddress(group.id)))} />
      {isHome && (
        <IconButton glyph={Settings} label={t`Settings`} onPress={() => visit(() => router.push('/settings'))} />
      )}
      <IconButton glyph={Ellipsis} label={t`More`} onPress={onMore} />
    </Header>
  );
}
