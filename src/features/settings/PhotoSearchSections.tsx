import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { updateSettings } from '@/data/settings';
import { usePhotoSearch, useSettings, useStore } from '@/features/app/services';
import { SENSITIVITY_LEVELS } from '@/features/search/sensitivityLevels';
import { confirm } from '@/ui/confirm';
import { attempt } from '@/ui/feedback';
import { formatNumber } from '@/ui/format';
import { ProgressBar } from '@/ui/ProgressBar';
import { Row, Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { useLive } from '@/ui/useLive';

export function SensitivitySection(): ReactElement {
  const { t } = useLingui();
  const store = useStore();
  const chosen = useSettings().sensitivity;
  return (
    <Section choice title={t`Match sensitivity`}>
      {SENSITIVITY_LEVELS.map(({ level, label, detail }) => (
        <Row
          key={level}
          label={t(label)}
          detail={t(detail)}
          checked={level === chosen}
          onPress={() => attempt(() => updateSettings(store, { sensitivity: level }))}
        />
      ))}
    </Section>
  );
}

export function PhotoIndexSection(): ReactElement {
  const { t } = useLingui();
  const photoSearch = usePhotoSearch();
  const status = useLive(photoSearch.status$);
  const { pending = 0, failed = 0, total = 0 } = status ?? {};
  const stuck = status?.model === 'unavailable';
  const [done, all] = [formatNumber(total - pending), formatNumber(total)];

  const describe = (): string => {
    if (!status) return t`Checking…`;
    if (stuck) return t`Indexing is paused, because the photo model could not be loaded.`;
    if (pending > 0) return t`Indexing photos: ${done} of ${all}`;
    if (failed === 0) return t`All photos are indexed.`;
    return plural(failed, {
      one: '# photo could not be indexed. Its item can still be found by name.',
      other: '# photos could not be indexed. Their items can still be found by name.',
    });
  };
  const rebuild = async (): Promise<void> => {
    const agreed = await confirm({
      title: t`Rebuild the photo index?`,
      message: t`Every photo is read again in the background. Your photos and items stay as they are.`,
      action: t`Rebuild`,
    });
    if (agreed) await photoSearch.rebuild();
  };

  return (
    <Section title={t`Photo index`}>
      <View style={styles.status}>
        <Text variant="detail" color={stuck ? 'danger' : 'muted'}>
          {describe()}
        </Text>
        {pending > 0 && !stuck && <ProgressBar label={t`Photo index`} done={total - pending} total={total} />}
      </View>
      {stuck && <Row glyph={RefreshCw} label={t`Retry`} onPress={() => attempt(() => photoSearch.retryModel())} />}
      <Row glyph={RefreshCw} label={t`Rebuild photo index`} onPress={() => attempt(rebuild)} />
    </Section>
  );
}

const styles = StyleSheet.create({ status: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: 14 } });
