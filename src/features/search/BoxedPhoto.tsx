import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Region } from '@/core/ports/imaging';
import { Photo } from '@/ui/Photo';
import { makeStyles, radius } from '@/ui/theme';

interface Props {
  file: string;
  width: number;
  height: number;
  region?: Region;
  handles?: boolean;
}

const HANDLE = 16;
const CORNERS = [
  { left: -HANDLE / 2, top: -HANDLE / 2 },
  { right: -HANDLE / 2, top: -HANDLE / 2 },
  { left: -HANDLE / 2, bottom: -HANDLE / 2 },
  { right: -HANDLE / 2, bottom: -HANDLE / 2 },
];

/** A photo, dimmed outside the part that is searched. */
export function BoxedPhoto({ file, width, height, region, handles }: Props): ReactElement {
  const styles = useStyles();
  const box = region && {
    left: region.x * width,
    top: region.y * height,
    width: region.width * width,
    height: region.height * height,
  };
  return (
    <View style={[styles.whole, { width, height }]}>
      <View style={styles.clip}>
        <Photo file={file} style={StyleSheet.absoluteFill} />
        {box && (
          <View
            style={[
              styles.shade,
              {
                borderLeftWidth: box.left,
                borderTopWidth: box.top,
                borderRightWidth: Math.max(0, width - box.left - box.width),
                borderBottomWidth: Math.max(0, height - box.top - box.height),
              },
            ]}
          />
        )}
      </View>
      {box && (
        <View style={[styles.box, box]}>
          {handles && CORNERS.map((corner, index) => <View key={index} style={[styles.handle, corner]} />)}
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  whole: { pointerEvents: 'none' },
  clip: { flex: 1, borderRadius: radius.sm, backgroundColor: colors.fill, overflow: 'hidden' },
  shade: { ...StyleSheet.absoluteFill, borderColor: colors.photoScrim },
  box: { position: 'absolute', borderWidth: 2, borderColor: colors.onPhoto },
  handle: {
    position: 'absolute',
    width: HANDLE,
    height: HANDLE,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.onPhoto,
    backgroundColor: colors.accent,
  },
}));
