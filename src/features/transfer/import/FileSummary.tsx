import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeCounts } from '@/features/nodes/summaries';
import { say } from '@/ui/feedback';
import { Notice } from '@/ui/Notice';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import type { PendingImport } from './useImport';

export function FileSummary({ pending: { preview, summary, fresh } }: { pending: PendingImport }): ReactElement {
  const { t } = useLingui();
  const known = summary.items - fresh.items;
  const skipped = preview.skipped.length;
  const nothingNew = fresh.groups + fresh.items === 0 && preview.nodes.length > 0;
  const notes = [
    nothingNew && t`You already have everything in this file.`,
    !nothingNew &&
      known > 0 &&
      plural(known, {
        one: '# item was imported before, and is not added again.',
        other: '# items were imported before, and are not added again.',
      }),
    skipped > 0 &&
      plural(skipped, {
        one: '# entry is skipped. See the list below.',
        other: '# entries are skipped. See the list below.',
      }),
    summary.shortened > 0 &&
      plural(summary.shortened, {
        one: '# item has long text, which is kept whole on its page.',
        other: '# items have long text, which is kept whole on their pages.',
      }),
    ...preview.notices.map(say),
  ].filter(Boolean);

  return (
    <View style={styles.summary}>
      <View style={styles.subject}>
        <Text role="heading" aria-level={2} variant="title">
          {describeCounts(summary.groups, summary.items)}
        </Text>
        <Text variant="detail" color="muted" numberOfLines={2}>
          {preview.file.name}
        </Text>
      </View>
      {notes.length > 0 && <Notice glyph={Info} message={notes.join('\n')} />}
    </View>
  );
}

const styles = StyleSheet.create({ summary: { gap: space.md }, subject: { gap: 2, paddingHorizontal: space.xs } });
