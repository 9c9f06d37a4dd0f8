import { useLingui } from '@lingui/react/macro';
import { router, Stack, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { Gallery, type VerticalPullOptions } from 'react-native-zoom-toolkit';
import type { ItemImage, TreeNode } from '@/core/records';
import { itemAddress } from '@/features/app/addresses';
import { useStore } from '@/features/app/services';
import { openSimilar } from '@/features/search/searches';
import { fitPhoto } from '@/ui/fitPhoto';
import { goBack } from '@/ui/Header';
import { IconButton } from '@/ui/IconButton';
import { Photo } from '@/ui/Photo';
import { Text } from '@/ui/Text';
import { makeStyles, radius, space } from '@/ui/theme';
import { useSingleVisit } from '@/ui/useSingleVisit';
import { MAX_ZOOM, useZoomControls } from './useZoomControls';

interface Props {
  item: TreeNode;
  images: ItemImage[];
  start: number;
}

const PULL_TO_CLOSE = 110;
// A sideways swipe belongs to the photos, so iOS must not take it for Back.
const SCREEN_OPTIONS = { animation: 'fade', gestureEnabled: false } as const;

export function Viewer({ item, images, start }: Props): ReactElement {
  const { t } = useLingui();
  const styles = useStyles();
  const store = useStore();
  const focused = useIsFocused();
  const visit = useSingleVisit();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const [index, setIndex] = useState(start);
  const count = images.length;
  const position = index + 1;
  // A reload then shows the same photo.
  useEffect(() => void (index === start || router.setParams({ at: index })), [index, start]);

  // As state, because a pull asks to close on each frame of its way back.
  const [closing, setClosing] = useState(false);
  useEffect(() => void (closing && goBack(itemAddress(item.id))), [closing, item.id]);
  const close = (): void => setClosing(true);
  const onPull = useCallback(({ translateY, released }: VerticalPullOptions) => {
    'worklet';
    if (released && Math.abs(translateY) > PULL_TO_CLOSE) scheduleOnRN(setClosing, true);
  }, []);
  const { gallery, turn, zoomIn, zoomOut } = useZoomControls(index, count, close);

  const renderPhoto = useCallback(
    (image: ItemImage, at: number) => (
      <View aria-hidden={at !== index}>
        <Photo sharp file={image.file} label={item.name} fit="contain" style={fitPhoto(image, { width, height })} />
      </View>
    ),
    [index, item.name, width, height],
  );

  const sides = { left: insets.left + space.md, right: insets.right + space.md };
  return (
    <View role="main" onAccessibilityEscape={close} style={styles.viewer}>
      <Stack.Screen options={SCREEN_OPTIONS} />
      {focused && <StatusBar style="light" />}
      <View style={[styles.bar, sides, { top: insets.top + space.sm }]}>
        <IconButton glyph={X} color="onPhoto" label={t`Close`} onPress={close} style={styles.glass} />
        <Text
          role="heading"
          aria-level={1}
          aria-live="polite"
          variant="label"
          color="onPhoto"
          style={[styles.glass, styles.count]}
        >
          {t`${position} of ${count}`}
        </Text>
        <IconButton
          glyph={ScanSearch}
          color="onPhoto"
          label={t`Find similar`}
          onPress={() => visit(() => openSimilar(store, item, images[index]))}
          style={styles.glass}
        />
      </View>
      <View style={styles.stage}>
        <Gallery
          ref={gallery}
          data={images}
          keyExtractor={(image) => image.id}
          renderItem={renderPhoto}
          initialIndex={start}
          windowSize={3}
          gap={space.lg}
          maxScale={MAX_ZOOM}
          tapOnEdgeToItem={false}
          onIndexChange={setIndex}
          onVerticalPull={onPull}
        />
      </View>
      <View style={[styles.tools, styles.glass, { bottom: insets.bottom + space.lg }]}>
        {count > 1 && (
          <IconButton glyph={ChevronLeft} color="onPhoto" label={t`Previous photo`} onPress={() => turn(-1)} />
        )}
        <IconButton glyph={ZoomOut} color="onPhoto" label={t`Zoom out`} onPress={zoomOut} />
        <IconButton glyph={ZoomIn} color="onPhoto" label={t`Zoom in`} onPress={zoomIn} />
        {count > 1 && <IconButton glyph={ChevronRight} color="onPhoto" label={t`Next photo`} onPress={() => turn(1)} />}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  viewer: { flex: 1, backgroundColor: colors.photoStage },
  stage: { flex: 1, zIndex: 0 },
  bar: {
    position: 'absolute',
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  tools: {
    position: 'absolute',
    zIndex: 1,
    alignSelf: 'center',
    flexDirection: 'row',
    gap: space.xs,
    paddingHorizontal: space.xs,
  },
  glass: { borderRadius: radius.pill, backgroundColor: colors.photoScrim, overflow: 'hidden' },
  count: { paddingHorizontal: space.md, paddingVertical: 6 },
}));
