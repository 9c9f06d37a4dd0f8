import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView, usePanGesture } from 'react-native-gesture-handler';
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

export function RegionCanvas({ photo, region, onChange }: Props): ReactElement {
  const [stage, setStage] = useState({ width: 1, height: 1 });
  const { width, height } = fitPhoto(photo, {
    width: Math.max(1, stage.width - 2 * space.lg),
    height: Math.max(1, stage.height - 2 * space.md),
  });
  const start = useRef<{ box?: Region; from: Point }>(undefined);

  // The whole stage takes the drag, so that a box can start at the photo's very edge.
  const onPhoto = ({ x, y }: Point): Point => ({
    x: (x - (stage.width - width) / 2) / width,
    y: (y - (stage.height - height) / 2) / height,
  });
  const begin = (point: Point): void => void (start.current = { box: region, from: onPhoto(point) });
  const update = (point: Point): void => {
    const reach = { x: CORNER_REACH / width, y: CORNER_REACH / height };
    if (start.current) onChange(dragged(start.current.box, start.current.from, onPhoto(point), reach));
  };
  const pan = usePanGesture({
    disableReanimated: true,
    minDistance: 4,
    maxPointers: 1,
    onBegin: begin,
    onUpdate: update,
  });

  // On Android a modal is a window of its own, which the app's gesture root does not cover.
  return (
    <GestureHandlerRootView style={styles.root}>
      <GestureDetector gesture={pan}>
        <View collapsable={false} onLayout={({ nativeEvent }) => setStage(nativeEvent.layout)} style={styles.stage}>
          <View testID="region-photo" style={styles.photo}>
            <BoxedPhoto handles file={photo.file} width={width} height={height} region={region} />
          </View>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  photo: { position: 'absolute' },
});
