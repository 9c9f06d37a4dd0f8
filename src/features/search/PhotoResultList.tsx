import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { meets } from '@/core/photo/sensitivity';
import type { TreeNode } from '@/core/records';
import { addPhotosToItem } from '@/data/actions/items';
import type { PhotoHit } from '@/data/photoSearch/service';
import { updateSettings } from '@/data/settings';
import { usePhotoSearch, useSettings, useStore } from '@/features/app/services';
import { Button } from '@/ui/Button';
import { confirm } from '@/ui/confirm';
import { EmptyState } from '@/ui/EmptyState';
import { attempt, showDone } from '@/ui/feedback';
import { briefName } from '@/ui/format';
import { Notice } from '@/ui/Notice';
import { space } from '@/ui/theme';
import { useLive } from '@/ui/useLive';
import { PhotoRow } from './PhotoRow';
import { ResultCount } from './ResultCount';
import type { PhotoQuery } from './searches';
import { useJump } from './useJump';

interface Props {
  query: PhotoQuery;
  hits: PhotoHit[];
  unindexed: number;
  addedTo: string[];
  onAdded: (itemId: string) => void;
  /** Searches again. */
  onChange: (patch: Partial<PhotoQuery>) => void;
}

export function PhotoResultList({ query, hits, unindexed, addedTo, onAdded, onChange }: Props): ReactElement {
  const { t } = useLingui();
  const store = useStore();
  const { sensitivity } = useSettings();
  const jump = useJump();
  const listed = hits.filter((hit) => meets(hit.score, sensitivity));

  // An empty list has no row to move under a finger, so it alone catches up with the index by itself.
  const status = useLive(usePhotoSearch().status$);
  const caughtUp = unindexed > 0 && listed.length === 0 && status?.pending === 0;
  const searchAgain = useEffectEvent(() => onChange({}));
  useEffect(() => void (caughtUp && searchAgain()), [caughtUp]);

  const addTo = async (item: TreeNode): Promise<void> => {
    const [id, name] = [item.id, briefName(item.name)];
    const agreed = await confirm({
      title: t`Add this photo to “${name}”?`,
      message: t`Each new angle makes the item easier to find.`,
      action: t`Add photo`,
    });
    if (!agreed) return;
    await addPhotosToItem(store, id, [query.photo!]);
    onAdded(id);
    showDone(t`Added to “${name}”`);
  };

  return (
    <View testID="photo-results" style={styles.list}>
      {query.basic && (
        <Notice
          glyph={Info}
          style={styles.notice}
          message={t`These results use basic matching, which is far less accurate.`}
        >
          <Button kind="plain" label={t`Retry full matching`} onPress={() => onChange({ basic: false })} />
        </Notice>
      )}
      {unindexed > 0 && (
        <Notice
          glyph={Hourglass}
          style={styles.notice}
          message={plural(unindexed, {
            one: '# photo was still being indexed, so it may be missing here.',
            other: '# photos were still being indexed, so they may be missing here.',
          })}
        >
          <Button kind="plain" label={t`Search again`} onPress={() => onChange({})} />
        </Notice>
      )}
      {listed.map((hit) => (
        <PhotoRow
          key={hit.item.id}
          hit={hit}
          added={addedTo.includes(hit.item.id)}
          onPress={() => jump(hit.item)}
          onAdd={query.excludeItemId ? undefined : () => attempt(() => addTo(hit.item))}
        />
      ))}
      {listed.length > 0 ? (
        <ResultCount count={listed.length} />
      ) : sensitivity === 'loose' ? (
        <EmptyState
          glyph={SearchX}
          title={t`No matches`}
          message={t`Try another angle, or search just a part of the photo.`}
        />
      ) : (
        <EmptyState
          glyph={SearchX}
          title={t`No matches`}
          message={t`Loose sensitivity also lists less certain matches.`}
        >
          <Button label={t`Try Loose`} onPress={() => attempt(() => updateSettings(store, { sensitivity: 'loose' }))} />
        </EmptyState>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1 },
  notice: { marginHorizontal: space.lg, marginBottom: space.sm },
});
