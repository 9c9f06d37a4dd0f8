import { useLingui } from '@lingui/react/macro';
import Camera from 'lucide-react-native/icons/camera';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, type ReactElement } from 'react';
import { ActivityIndicator, View, type ViewStyle } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { MAX_IMAGES } from '@/core/limits';
import type { StoredPhoto } from '@/core/records';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { makeStyles, radius, space, useTheme } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { useColumnWidth } from '@/ui/useColumnWidth';
import { PhotoTile } from './PhotoTile';
import { cornerOf, layOutStrip } from './stripLayout';

interface Props {
  photos: StoredPhoto[];
  incoming: number;
  onAdd: () => void;
  onPress: (index: number) => void;
  onMove: (from: number, to: number) => void;
}

export function PhotoStrip({ photos, incoming, onAdd, onPress, onMove }: Props): ReactElement {
  const { t } = useLingui();
  const styles = useStyles();
  const { colors } = useTheme();
  const layout = layOutStrip(useColumnWidth() - 2 * space.lg);
  const order = useSharedValue(photos.map((photo) => photo.id));
  useEffect(() => order.set(photos.map((photo) => photo.id)), [order, photos]);

  const taken = photos.length + incoming;
  const { size } = layout;
  const placed = (index: number): ViewStyle => {
    const { x, y } = cornerOf(layout, index);
    return { position: 'absolute', left: x, top: y, width: size, height: size };
  };

  return (
    <View style={{ minHeight: cornerOf(layout, Math.min(taken, MAX_IMAGES - 1)).y + size }}>
      {photos.map((photo, index) => (
        <PhotoTile
          key={photo.id}
          photo={photo}
          index={index}
          count={photos.length}
          layout={layout}
          order={order}
          onPress={onPress}
          onMove={onMove}
        />
      ))}
      {Array.from({ length: incoming }, (_, index) => (
        <View key={index} style={[styles.tile, styles.incoming, placed(photos.length + index)]}>
          <ActivityIndicator aria-label={t`Reading the photo`} color={colors.muted} />
        </View>
      ))}
      {taken < MAX_IMAGES && (
        <Touchable
          feedback="fade"
          aria-label={t`Add photo`}
          onPress={onAdd}
          style={[styles.tile, taken > 0 ? placed(taken) : { minHeight: size }]}
        >
          <Icon glyph={taken > 0 ? Plus : Camera} size={26} />
          {taken === 0 && <Text variant="strong" color="accent" style={styles.invitation}>{t`Add photo`}</Text>}
        </Touchable>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    padding: space.sm,
    borderRadius: radius.md,
    backgroundColor: colors.accentSoft,
  },
  incoming: { backgroundColor: colors.fill },
  invitation: { flexShrink: 1 },
}));
