import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import Constants from 'expo-constants';
import { router } from 'expo-router';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo, type ReactElement } from 'react';
import { switchMap } from 'rxjs';
import type { Language } from '@/core/records';
import { getStorageBytes, watchTotals } from '@/data/queries';
import { updateSettings } from '@/data/settings';
import { AdPrivacySection } from '@/features/ads/AdPrivacySection';
import { useSettings, useStore } from '@/features/app/services';
import { describeCounts } from '@/features/nodes/summaries';
import { TransferSection } from '@/features/transfer/TransferSection';
import { attempt } from '@/ui/feedback';
import { formatBytes } from '@/ui/format';
import { Header } from '@/ui/Header';
import { Screen } from '@/ui/Screen';
import { Row, Section } from '@/ui/Section';
import { useLive } from '@/ui/useLive';
import { useSingleVisit } from '@/ui/useSingleVisit';
import { PhotoIndexSection, SensitivitySection } from './PhotoSearchSections';

function LanguageSection(): ReactElement {
  const { t } = useLingui();
  const store = useStore();
  const chosen = useSettings().language;
  // Each language has its own name for itself, so that it can be found from the other.
  const languages: [Language, string][] = [
    ['system', t`System`],
    ['en', 'English'],
    ['ja', '日本語'],
  ];
  return (
    <Section choice title={t`Language`}>
      {languages.map(([language, label]) => (
        <Row
          key={language}
          label={label}
          checked={language === chosen}
          onPress={() => attempt(() => updateSettings(store, { language }))}
        />
      ))}
    </Section>
  );
}

function CollectionSection(): ReactElement {
  const { t } = useLingui();
  const store = useStore();
  const visit = useSingleVisit();
  const totals = useLive(useMemo(() => watchTotals(store), [store]));
  const bytes = useLive(useMemo(() => watchTotals(store).pipe(switchMap(() => getStorageBytes(store))), [store]));
  const nodes = describeCounts(totals?.groups ?? 0, totals?.items ?? 0);
  const photos = plural(totals?.photos ?? 0, { one: '# photo', other: '# photos' });
  return (
    <Section title={t`Collection`}>
      <Row
        glyph={HardDrive}
        label={t`Storage used`}
        detail={t`${nodes}, ${photos}`}
        value={bytes === undefined ? undefined : formatBytes(bytes)}
      />
      <Row leads glyph={Trash} label={t`Recently deleted`} onPress={() => visit(() => router.push('/trash'))} />
    </Section>
  );
}

export function SettingsScreen(): ReactElement {
  const { t } = useLingui();
  const visit = useSingleVisit();
  return (
    <Screen scroll header={<Header title={t`Settings`} />}>
      <SensitivitySection />
      <CollectionSection />
      <TransferSection />
      <LanguageSection />
      <PhotoIndexSection />
      <AdPrivacySection />
      <Section title={t`About`}>
        <Row label={t`Version`} value={Constants.expoConfig?.version} />
        <Row leads label={t`Open-source licenses`} onPress={() => visit(() => router.push('/licenses'))} />
      </Section>
    </Screen>
  );
}
