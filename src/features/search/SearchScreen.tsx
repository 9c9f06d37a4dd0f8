import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';
import Folder from 'lucide-react-native/icons/folder';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { groupAddress } from '@/features/app/addresses';
import { useSettings, useStore } from '@/features/app/services';
import { useGroup } from '@/features/nodes/useGroup';
import { usePhotoReceiver } from '@/features/photos/photoReceiver';
import { Chip } from '@/ui/Chip';
import { attempt } from '@/ui/feedback';
import { goBack } from '@/ui/Header';
import { Screen } from '@/ui/Screen';
import { space } from '@/ui/theme';
import { SearchBar } from './SearchBar';
import { openPhotoSearch, type TextSearch } from './searches';
import { Suggestions } from './Suggestions';
import { TextResultList } from './TextResultList';
import { useKeptState } from './useKeptState';
import { useSearchByPhoto } from './useSearchByPhoto';
import { useTextResults } from './useTextResults';

export function SearchScreen(): ReactElement {
  const { t } = useLingui();
  const store = useStore();
  const { rootId } = useSettings();
  const params = useLocalSearchParams<{ from?: string; id?: string }>();
  const [id] = useState(() => params.id ?? store.newId());
  useEffect(() => void (params.id === id || router.setParams({ id })), [params.id, id]);

  const [search = { query: '' }, setSearch] = useKeptState<TextSearch>(id);
  const { query, tag, here } = search;
  const [fresh] = useState(!query && !tag);
  const change = (patch: Partial<TextSearch>): void => setSearch({ ...search, ...patch });

  const origin = useGroup(params.from ?? rootId);
  const originGroupId = origin === null ? rootId : (params.from ?? rootId);
  const withinGroupId = here && originGroupId !== rootId ? originGroupId : undefined;
  const { results, loadMore } = useTextResults({ query, tag, withinGroupId });

  const searchByPhoto = useSearchByPhoto();
  usePhotoReceiver((photos) => {
    if (photos.length === 1) openPhotoSearch(store, { originGroupId, withinGroupId, picked: photos[0] });
    return photos.length === 1;
  });

  const groupName = origin?.group.name ?? '';
  const header = (
    <>
      <SearchBar
        query={query}
        autoFocus={fresh}
        onChange={(typed) => change({ query: typed })}
        onBack={() => goBack(groupAddress(originGroupId, rootId))}
        onPhoto={() => attempt(() => searchByPhoto(originGroupId, withinGroupId))}
      />
      <View style={styles.filters}>
        {originGroupId !== rootId && (
          <Chip
            role="checkbox"
            aria-checked={!!here}
            glyph={Folder}
            label={t`Only in ${groupName}`}
            selected={here}
            onPress={() => change({ here: !here })}
          />
        )}
        {tag !== undefined && (
          <Chip
            selected
            glyph={X}
            label={tag}
            aria-label={t`Stop filtering by the tag ${tag}`}
            onPress={() => change({ tag: undefined })}
          />
        )}
      </View>
    </>
  );

  return (
    <Screen header={header}>
      {results ? (
        <TextResultList
          results={results}
          onMore={loadMore}
          onSearchEverywhere={withinGroupId ? () => change({ here: false }) : undefined}
        />
      ) : (
        <Suggestions onTag={(chosen) => change({ tag: chosen })} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm, paddingHorizontal: space.lg },
});
