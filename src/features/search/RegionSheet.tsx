import { useLingui } from '@lingui/react/macro';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Expand from 'lucide-react-native/icons/expand';
import Shrink from 'lucide-react-native/icons/shrink';
import { useState, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import type { Region } from '@/core/ports/imaging';
import type { StoredPhoto } from '@/core/records';
import { Button } from '@/ui/Button';
import { ButtonRow } from '@/ui/ButtonRow';
import { IconButton } from '@/ui/IconButton';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { space, UNSEEN } from '@/ui/theme';
import { grown, shifted } from './region';
import { RegionCanvas } from './RegionCanvas';

interface Props {
  photo: StoredPhoto;
  initial?: Region;
  /** Null when dismissed. */
  onAnswer: (region: Region | null) => void;
}

const MIDDLE: Region = { x: 0.25, y: 0.25, width: 0.5, height: 0.5 };
const STEP = 0.05;

export function RegionSheet({ photo, initial, onAnswer }: Props): ReactElement {
  const { t } = useLingui();
  const [region, setRegion] = useState(initial);
  const [spoken, setSpoken] = useState('');

  const adjust = (change: (box: Region) => Region) => (): void => {
    const box = region ? change(region) : MIDDLE;
    const [left, top, width, height] = [box.x, box.y, box.width, box.height].map((part) => Math.round(part * 100));
    const description = t`The box is ${width}% wide and ${height}% high, ${left}% from the left and ${top}% from the top.`;
    setRegion(box);
    setSpoken(description);
    AccessibilityInfo.announceForAccessibility(description);
  };

  const footer = (
    <>
      <View style={styles.tools}>
        <IconButton glyph={ArrowLeft} label={t`Move the box left`} onPress={adjust((box) => shifted(box, -STEP, 0))} />
        <IconButton glyph={ArrowUp} label={t`Move the box up`} onPress={adjust((box) => shifted(box, 0, -STEP))} />
        <IconButton glyph={ArrowDown} label={t`Move the box down`} onPress={adjust((box) => shifted(box, 0, STEP))} />
        <IconButton glyph={ArrowRight} label={t`Move the box right`} onPress={adjust((box) => shifted(box, STEP, 0))} />
        <IconButton glyph={Shrink} label={t`Make the box smaller`} onPress={adjust((box) => grown(box, -2 * STEP))} />
        <IconButton glyph={Expand} label={t`Make the box larger`} onPress={adjust((box) => grown(box, 2 * STEP))} />
        <Text role="status" style={UNSEEN}>
          {spoken}
        </Text>
      </View>
      <ButtonRow>
        <Button kind="quiet" label={t`Cancel`} onPress={() => onAnswer(null)} />
        <Button kind="filled" label={t`Search`} disabled={!region} onPress={() => onAnswer(region ?? null)} />
      </ButtonRow>
    </>
  );
  return (
    <Sheet tall guarded title={t`Drag a box round it`} onClose={() => onAnswer(null)} footer={footer}>
      <RegionCanvas photo={photo} region={region} onChange={setRegion} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', justifyContent: 'center', gap: space.xs },
});
