import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { groupAddress, viewerAddress } from '@/features/app/addresses';
import { MissingScreen } from '@/features/app/MissingScreen';
import { useSettings, useStore } from '@/features/app/services';
import { openEditor } from '@/features/editor/openEditor';
import { useNodeActions } from '@/features/nodes/useNodeActions';
import { openSimilar } from '@/features/search/searches';
import { attempt } from '@/ui/feedback';
import { BackButton, goBack, Header } from '@/ui/Header';
import { IconButton } from '@/ui/IconButton';
import { Screen } from '@/ui/Screen';
import { space } from '@/ui/theme';
import { useSingleVisit } from '@/ui/useSingleVisit';
import { Carousel } from './Carousel';
import { ItemText } from './ItemText';
import { shareItem } from './shareItem';
import { useItem } from './useItem';

export function ItemScreen(): ReactElement {
  const { t } = useLingui();
  const { id } = useLocalSearchParams<{ id: string }>();
  const store = useStore();
  const { rootId } = useSettings();
  const actions = useNodeActions();
  const visit = useSingleVisit();
  const placed = useItem(id);
  const [page, setPage] = useState(0);
  const [deleting, setDeleting] = useState(false);

  if (!placed) return placed === null && !deleting ? <MissingScreen /> : <Screen />;
  const { item, images, path } = placed;
  const index = Math.min(page, images.length - 1);
  const back = (): void => goBack(groupAddress(item.parentId, rootId));

  const remove = async (): Promise<void> => {
    setDeleting(true);
    if (await actions.remove([id])) back();
    else setDeleting(false);
  };

  const header = (
    <Header leading={<BackButton onPress={back} />}>
      <IconButton glyph={Share} label={t`Share`} onPress={() => attempt(() => shareItem(item, images[index]))} />
      <IconButton
        glyph={FolderInput}
        label={t`Move`}
        onPress={() => attempt(() => actions.move([id], item.parentId))}
      />
      <IconButton glyph={Trash} label={t`Delete`} onPress={() => attempt(remove)} />
      <IconButton glyph={Pencil} label={t`Edit`} onPress={() => visit(() => openEditor({ id }))} />
    </Header>
  );
  return (
    <Screen header={header}>
      <ScrollView contentContainerStyle={styles.content}>
        {images.length > 0 && (
          <Carousel
            images={images}
            index={index}
            onIndex={setPage}
            onOpen={(at) => visit(() => router.push(viewerAddress(id, at)))}
            onFindSimilar={() => visit(() => openSimilar(store, item, images[index]))}
          />
        )}
        <View style={styles.text}>
          <ItemText item={item} path={path} />
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.lg, paddingTop: space.xs, paddingBottom: space.xxl },
  text: { gap: space.lg, paddingHorizontal: space.lg },
});
