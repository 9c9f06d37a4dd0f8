import { useLingui } from '@lingui/react/macro';
import Bookmark from 'lucide-react-native/icons/bookmark';
import MapPin from 'lucide-react-native/icons/map-pin';
import Package from 'lucide-react-native/icons/package';
import Table from 'lucide-react-native/icons/table';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/ui/Button';
import { attempt } from '@/ui/feedback';
import { Header } from '@/ui/Header';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { Row, Section } from '@/ui/Section';
import { space } from '@/ui/theme';
import { ColumnsSection } from './ColumnsSection';
import { describeImport } from './describeImport';
import { FileSummary } from './FileSummary';
import { PreviewSection } from './PreviewSection';
import { SkippedSection } from './SkippedSection';
import { useImport } from './useImport';

export function ImportScreen(): ReactElement {
  const { t } = useLingui();
  const { pending, refusal, pickFile, setMeaning, setHasHeader, finish } = useImport();
  const [together, setTogether] = useState(true);
  const header = <Header title={t`Import`} />;

  if (!pending) {
    const footer = (
      <View style={styles.footer}>
        <Button kind="filled" label={t`Choose a file`} onPress={() => attempt(pickFile)} />
      </View>
    );
    return (
      <Screen scroll header={header} footer={footer}>
        {refusal && <Notice problem glyph={TriangleAlert} message={refusal} />}
        <Formats />
      </Screen>
    );
  }

  const { preview, summary, fresh } = pending;
  const { groupName } = summary;
  const anythingNew = fresh.groups + fresh.items > 0;
  const counts = describeImport(fresh);
  const footer = (
    <View style={styles.footer}>
      {anythingNew && (
        <Button
          kind="filled"
          label={t`Import ${counts}`}
          onPress={() => attempt(() => finish(together ? groupName : null))}
        />
      )}
      <Button
        kind={anythingNew ? 'plain' : 'filled'}
        label={t`Choose another file`}
        onPress={() => attempt(pickFile)}
      />
    </View>
  );
  return (
    <Screen key={preview.file.name} scroll header={header} footer={footer}>
      <FileSummary pending={pending} />
      <PreviewSection nodes={preview.nodes} />
      {preview.sheet && <ColumnsSection sheet={preview.sheet} onMeaning={setMeaning} onHasHeader={setHasHeader} />}
      {groupName && anythingNew && (
        <Section choice title={t`Where to put them`}>
          <Row label={t`In a group named “${groupName}”`} checked={together} onPress={() => setTogether(true)} />
          <Row label={t`Straight into Home`} checked={!together} onPress={() => setTogether(false)} />
        </Section>
      )}
      <SkippedSection skipped={preview.skipped} />
    </Screen>
  );
}

function Formats(): ReactElement {
  const { t } = useLingui();
  return (
    <Section
      title={t`What you can bring`}
      note={t`You see a preview first. The file is read on this device, and no link is opened.`}
    >
      <Row
        glyph={Bookmark}
        label={t`Browser bookmarks`}
        detail={t`The HTML file that Chrome, Safari, Firefox or Edge exports`}
      />
      <Row glyph={Package} label={t`Pocket, Raindrop and Homebox`} detail={t`Their CSV export`} />
      <Row glyph={MapPin} label={t`Google Maps`} detail={t`Saved places and lists from Google Takeout`} />
      <Row glyph={Table} label={t`Any spreadsheet`} detail={t`Saved as CSV. You choose what each column means.`} />
    </Section>
  );
}

const styles = StyleSheet.create({ footer: { gap: space.xs, paddingHorizontal: space.lg, paddingVertical: space.sm } });
