import { useLingui } from '@lingui/react/macro';
import Check from 'lucide-react-native/icons/check';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { percent } from '@/core/photo/sensitivity';
import type { PhotoHit } from '@/data/photoSearch/service';
import { IconButton } from '@/ui/IconButton';
import { Photo } from '@/ui/Photo';
import { Text } from '@/ui/Text';
import { makeStyles, radius, space } from '@/ui/theme';
import { Thumbnail } from '@/ui/Thumbnail';
import { Touchable } from '@/ui/Touchable';
import { PathLine } from './PathLine';
import { useRowStyles } from './rowStyles';

interface Props {
  hit: PhotoHit;
  /** Whether the searched photo has been added to this item. */
  added: boolean;
  onPress: () => void;
  onAdd?: () => void;
}

const SIZE = 64;

export function PhotoRow({ hit, added, onPress, onAdd }: Props): ReactElement {
  const { t } = useLingui();
  const rows = useRowStyles();
  const styles = useStyles();
  const { item, image, path, score } = hit;
  const { name } = item;
  return (
    <View style={styles.line}>
      <Touchable testID="result" onPress={onPress} style={[rows.row, styles.main]}>
        {image.thumbFile === item.thumbFile ? (
          <Thumbnail node={item} size={SIZE} />
        ) : (
          <View style={styles.stack}>
            <Thumbnail node={item} size={40} />
            <View testID="matched-image" style={styles.matched}>
              <Photo file={image.thumbFile} style={StyleSheet.absoluteFill} />
            </View>
          </View>
        )}
        <View style={rows.words}>
          <Text testID="result-name" numberOfLines={2}>
            {name}
          </Text>
          <View style={styles.facts}>
            <Text testID="result-percent" variant="label" color="accent">
              {percent(score)}%
            </Text>
            <PathLine path={path} style={styles.path} />
          </View>
        </View>
      </Touchable>
      {onAdd && (
        <IconButton
          glyph={added ? Check : ImagePlus}
          color={added ? 'accent' : 'muted'}
          label={added ? t`Added to “${name}”` : t`Add this photo to “${name}”`}
          disabled={added}
          onPress={onAdd}
          style={styles.add}
        />
      )}
      <View style={styles.rule} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  line: { flexDirection: 'row', alignItems: 'center' },
  main: { flex: 1, paddingRight: space.sm },
  stack: { width: SIZE, height: SIZE },
  matched: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    width: 52,
    height: 52,
    borderRadius: radius.sm + 2,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.fill,
    overflow: 'hidden',
  },
  facts: { flexDirection: 'row', alignItems: 'baseline', gap: space.sm },
  path: { flex: 1 },
  add: { marginRight: 6 },
  rule: {
    position: 'absolute',
    left: space.lg + SIZE + space.md,
    right: 0,
    bottom: 0,
    height: StyleSheet.hairlineWidth,
    backgroundColor: colors.line,
  },
}));
