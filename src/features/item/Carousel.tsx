import { useLingui } from '@lingui/react/macro';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View, type ScrollViewInstance } from 'react-native';
import type { ItemImage } from '@/core/records';
import { fitPhoto } from '@/ui/fitPhoto';
import { Icon } from '@/ui/Icon';
import { Photo } from '@/ui/Photo';
import { Text } from '@/ui/Text';
import { makeStyles, radius, space, TARGET } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { useColumnWidth } from '@/ui/useColumnWidth';

interface Props {
  images: ItemImage[];
  index: number;
  onIndex: (index: number) => void;
  onOpen: (index: number) => void;
  onFindSimilar: () => void;
}

export function Carousel({ images, index, onIndex, onOpen, onFindSimilar }: Props): ReactElement {
  const { t } = useLingui();
  const styles = useStyles();
  const pager = useRef<ScrollViewInstance>(null);
  const width = useColumnWidth();
  const room = { width: width - 2 * space.lg, height: useWindowDimensions().height * 0.48 };
  const height = Math.max(160, ...images.map((image) => fitPhoto(image, room).height));
  const count = images.length;

  const turnTo = (page: number): void => pager.current?.scrollTo({ x: page * width, animated: false });
  const keepPage = useEffectEvent(() => turnTo(index));
  useEffect(() => keepPage(), [width]);

  return (
    <View style={styles.carousel}>
      <View>
        <ScrollView
          ref={pager}
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={32}
          onScroll={({ nativeEvent }) => onIndex(Math.max(0, Math.round(nativeEvent.contentOffset.x / width)))}
        >
          {images.map((image, page) => {
            const position = page + 1;
            return (
              <View key={image.id} style={{ width, height }}>
                <Touchable
                  feedback="fade"
                  aria-label={t`View photo ${position} of ${count} in full screen`}
                  tabIndex={page === index ? 0 : -1}
                  onPress={() => onOpen(page)}
                  style={styles.frame}
                >
                  <Photo file={image.thumbFile} blur={24} style={[StyleSheet.absoluteFill, styles.backdrop]} />
                  {/* Ten photos at full size would hold much memory. */}
                  {Math.abs(page - index) <= 1 && (
                    <Photo file={image.file} fit="contain" style={StyleSheet.absoluteFill} />
                  )}
                </Touchable>
              </View>
            );
          })}
        </ScrollView>
        <Touchable feedback="fade" onPress={onFindSimilar} style={styles.similar}>
          <View style={styles.pill}>
            <Icon glyph={ScanSearch} color="onPhoto" size={16} />
            <Text variant="caption" color="onPhoto">{t`Find similar`}</Text>
          </View>
        </Touchable>
      </View>
      {count > 1 && (
        <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.thumbnails}>
          {images.map((image, page) => {
            const position = page + 1;
            return (
              <Touchable
                key={image.id}
                feedback="fade"
                aria-label={t`Photo ${position} of ${count}`}
                aria-current={page === index}
                accessibilityState={{ selected: page === index }}
                onPress={() => turnTo(page)}
                style={[styles.thumbnail, page === index && styles.current]}
              >
                <Photo file={image.thumbFile} style={styles.thumbnailPhoto} />
              </Touchable>
            );
          })}
        </ScrollView>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  carousel: { gap: space.sm },
  frame: {
    flex: 1,
    marginHorizontal: space.lg,
    borderRadius: radius.md,
    backgroundColor: colors.fill,
    overflow: 'hidden',
    outlineOffset: -2,
  },
  backdrop: { opacity: 0.45, transform: [{ scale: 1.2 }] },
  similar: { position: 'absolute', right: space.xl, bottom: 2, minHeight: TARGET, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: 7,
    borderRadius: radius.pill,
    backgroundColor: colors.photoScrim,
  },
  thumbnails: { gap: 2, paddingHorizontal: space.md },
  thumbnail: { padding: 2, borderRadius: radius.md, borderWidth: 2, borderColor: 'transparent', outlineOffset: -2 },
  current: { borderColor: colors.accent },
  thumbnailPhoto: { width: TARGET, height: TARGET, borderRadius: radius.sm },
}));
