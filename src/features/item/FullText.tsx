import { useLingui } from '@lingui/react/macro';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { truncateVisible } from '@/core/text/length';
import { Button } from '@/ui/Button';
import { Subheading } from '@/ui/Subheading';
import { space } from '@/ui/theme';
import { LinkedText } from './Links';

const FIRST_PART = 2000;

/** Text that was too long for the other fields. It can be a whole article, so it unfolds in steps. */
export function FullText({ text }: { text: string }): ReactElement {
  const { t } = useLingui();
  const [length, setLength] = useState(FIRST_PART);
  const shown = truncateVisible(text, length);
  const cut = shown.length < text.length;
  return (
    <View style={styles.section}>
      <Subheading title={t`Full text`} />
      <LinkedText text={cut ? `${shown} …` : shown} />
      {cut && <Button kind="quiet" label={t`Show more`} onPress={() => setLength(length * 4)} />}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: space.sm } });
