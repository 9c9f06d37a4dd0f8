import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent, type ViewStyle } from 'react-native';
import type { Region } from '@/core/ports/imaging';
import type { StoredPhoto } from '@/core/records';
import { fitPhoto } from '@/ui/fitPhoto';
import { space } from '@/ui/theme';
import { BoxedPhoto } from './BoxedPhoto';
import { dragged, type Point } from './region';

interface Props {
  photo: StoredPhoto;
  region?: Region;
  onChange: (region: Region) => void;
}

const CORNER_REACH = 24;
/** Less is a tap, which leaves the box alone. */
const SLOP = 4;

export function RegionCanvas({ photo, region, onChange }: Props): ReactElement {
  const [stage, setStage] = useState({ width: 1, height: 1 });
  const { width, height } = fitPhoto(photo, {
    width: Math.max(1, stage.width - 2 * space.lg),
    height: Math.max(1, stage.height - 2 * space.md),
  });
  const start = useRef<{ box?: Region; from: Point; page: Point }>(undefined);

  // The whole stage takes the drag, so that a box can start at the photo's very edge.
  const begin = ({ nativeEvent: { locationX, locationY, pageX, pageY } }: GestureResponderEvent): void => {
    const from = {
      x: (locationX - (stage.width - width) / 2) / width,
      y: (locationY - (stage.height - height) / 2) / height,
    };
    start.current = { box: region, from, page: { x: pageX, y: pageY } };
  };
  const move = ({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void => {
    if (!start.current) return;
    const { box, from, page } = start.current;
    const [dx, dy] = [pageX - page.x, pageY - page.y];
    if (Math.hypot(dx, dy) < SLOP) return;
    const reach = { x: CORNER_REACH / width, y: CORNER_REACH / height };
    onChange(dragged(box, from, { x: from.x + dx / width, y: from.y + dy / height }, reach));
  };

  return (
    <View
      onLayout={({ nativeEvent }) => setStage(nativeEvent.layout)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={begin}
      onResponderMove={move}
      style={[styles.stage, BROWSER_DRAG]}
    >
      <View testID="region-photo" style={styles.photo}>
        <BoxedPhoto handles file={photo.file} width={width} height={height} region={region} />
      </View>
    </View>
  );
}

/** Stops a browser from scrolling or selecting instead. Phones ignore it. */
const BROWSER_DRAG = { touchAction: 'none', userSelect: 'none' } as ViewStyle;

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  photo: { position: 'absolute', pointerEvents: 'none' },
});
