import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';
import ImageOff from 'lucide-react-native/icons/image-off';
import Plus from 'lucide-react-native/icons/plus';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { PickedPhoto } from '@/core/ports/imaging';
import { updateSettings } from '@/data/settings';
import { groupAddress } from '@/features/app/addresses';
import { useSettings, useStore } from '@/features/app/services';
import { openFilledEditor } from '@/features/editor/openEditor';
import { usePhotoReceiver } from '@/features/photos/photoReceiver';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { attempt, describeError } from '@/ui/feedback';
import { BackButton, goBack, Header } from '@/ui/Header';
import { IconButton } from '@/ui/IconButton';
import { ProgressBar } from '@/ui/ProgressBar';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { useSingleVisit } from '@/ui/useSingleVisit';
import { PhotoResultList } from './PhotoResultList';
import { QueryPanel } from './QueryPanel';
import type { PhotoQuery } from './searches';
import { SensitivityControl } from './SensitivityControl';
import { useKeptState } from './useKeptState';
import { usePhotoResults } from './usePhotoResults';
import { askForSearchPhoto, useSearchByPhoto } from './useSearchByPhoto';

function Results({ query, setQuery }: { query: PhotoQuery; setQuery: (query: PhotoQuery) => void }): ReactElement {
  const { t } = useLingui();
  const store = useStore();
  const { rootId, sensitivity } = useSettings();
  const visit = useSingleVisit();
  const outcome = usePhotoResults(query, setQuery);
  const [addedTo, setAddedTo] = useState<string[]>([]);
  const { photo, originGroupId, withinGroupId, basic, excludeItemId } = query;

  const change = (patch: Partial<PhotoQuery>): void => setQuery({ ...query, stopped: false, ...patch });
  const back = (): void => goBack(groupAddress(originGroupId, rootId));
  const searchFor = (picked: PickedPhoto | undefined): void => {
    if (!picked) return;
    setAddedTo([]);
    setQuery({ originGroupId, withinGroupId, basic, picked });
  };
  const searchAnother = (): void => attempt(async () => searchFor(await askForSearchPhoto(originGroupId)));
  usePhotoReceiver((photos) => {
    if (photos.length === 1) searchFor(photos[0]);
    return photos.length === 1;
  });

  const header = (
    <Header title={excludeItemId ? t`Similar items` : t`Results`} leading={<BackButton onPress={back} />}>
      <IconButton glyph={ScanSearch} size={24} label={t`Search by photo`} onPress={searchAnother} />
    </Header>
  );
  if (outcome.state === 'failed') {
    return (
      <Screen header={header}>
        <EmptyState glyph={ImageOff} title={t`This photo could not be searched`} message={describeError(outcome.error)}>
          <Button kind="filled" label={t`Choose another photo`} onPress={searchAnother} />
          {photo && <Button kind="plain" label={t`Retry`} onPress={() => change({})} />}
        </EmptyState>
      </Screen>
    );
  }

  const footer = !excludeItemId && (
    <Button
      kind="filled"
      glyph={Plus}
      label={t`Add as new item`}
      disabled={!photo}
      onPress={() => photo && visit(() => openFilledEditor(store, originGroupId, { photos: [photo] }))}
      style={styles.addAsNew}
    />
  );
  return (
    <Screen header={header} footer={footer}>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.controls}>
          <QueryPanel query={query} onChange={change} />
          <SensitivityControl
            value={sensitivity}
            onChange={(level) => attempt(() => updateSettings(store, { sensitivity: level }))}
          />
        </View>
        {outcome.state === 'searching' && (
          <View style={styles.searching}>
            <Text color="muted" style={styles.centred}>{t`Searching…`}</Text>
            <ProgressBar label={t`Searching…`} done={outcome.progress} total={1} />
            <Button kind="plain" label={t`Cancel`} onPress={photo ? () => change({ stopped: true }) : back} />
          </View>
        )}
        {outcome.state === 'stopped' && (
          <EmptyState glyph={ScanSearch} title={t`Search cancelled`}>
            <Button label={t`Search again`} onPress={() => change({})} />
          </EmptyState>
        )}
        {outcome.state === 'no-model' && (
          <EmptyState
            glyph={TriangleAlert}
            title={t`Photo search could not start`}
            message={t`Its model did not load. Basic matching works without it, but is far less accurate.`}
          >
            <Button label={t`Retry`} onPress={() => change({})} />
            <Button kind="plain" label={t`Use basic matching`} onPress={() => change({ basic: true })} />
          </EmptyState>
        )}
        {outcome.state === 'done' && (
          <PhotoResultList
            query={query}
            hits={outcome.hits}
            unindexed={outcome.unindexed}
            addedTo={addedTo}
            onAdded={(itemId) => setAddedTo((ids) => [...ids, itemId])}
            onChange={change}
          />
        )}
      </ScrollView>
    </Screen>
  );
}

/** For an address from the browser's history, whose search went with its tab. */
function EndedSearch(): ReactElement {
  const { t } = useLingui();
  const { rootId } = useSettings();
  const searchByPhoto = useSearchByPhoto();
  return (
    <Screen header={<Header title={t`Results`} />}>
      <EmptyState glyph={ScanSearch} title={t`This search has ended`}>
        <Button kind="filled" label={t`Search by photo`} onPress={() => attempt(() => searchByPhoto(rootId))} />
        <Button kind="plain" label={t`Go to Home`} onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}

export function ResultsScreen(): ReactElement {
  const { id = '' } = useLocalSearchParams<{ id?: string }>();
  const [query, setQuery] = useKeptState<PhotoQuery>(id);
  return query?.originGroupId ? <Results query={query} setQuery={setQuery} /> : <EndedSearch />;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  controls: { gap: space.md, paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.md },
  searching: { alignSelf: 'center', width: 220, gap: space.md, paddingTop: space.xxl },
  centred: { textAlign: 'center' },
  addAsNew: { marginHorizontal: space.lg, marginVertical: space.md },
});
