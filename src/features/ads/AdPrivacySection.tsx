import { useLingui } from '@lingui/react/macro';
import { useEffect, useState, type ReactElement } from 'react';
import { updateSettings } from '@/data/settings';
import { useSettings, useStore } from '@/features/app/services';
import { ads } from '@/platform/ads';
import { hasSystemConsent, openSystemAdSettings } from '@/platform/consent';
import type { ConsentAnswer } from '@/platform/consent/types';
import { captureException } from '@/platform/monitoring';
import { attempt } from '@/ui/feedback';
import { Row, Section } from '@/ui/Section';

export function AdPrivacySection(): ReactElement {
  const { t } = useLingui();
  const store = useStore();
  const { adConsent } = useSettings();
  const [hasForm, setHasForm] = useState(false);
  useEffect(() => void ads.hasPrivacyForm().then(setHasForm, captureException), []);

  const hasAdIdSettings = !hasSystemConsent && openSystemAdSettings !== null;
  const allowed = adConsent === 'granted';
  const choose = (answer: ConsentAnswer): void => attempt(() => updateSettings(store, { adConsent: answer }));
  const openSystem = (): void => attempt(() => openSystemAdSettings?.());
  const title = t`Ad privacy`;
  const note = t`Ads show either way. Your collection is never used for ads.`;
  return (
    <>
      {hasSystemConsent ? (
        <Section title={title} note={note}>
          <Row
            label={t`Personalized ads`}
            detail={t`Change this in the system’s settings`}
            value={allowed ? t`Allowed` : t`Not allowed`}
            leads
            onPress={openSystem}
          />
        </Section>
      ) : (
        <Section title={title} note={note} choice>
          <Row label={t`Non-personalized ads`} checked={!allowed} onPress={() => choose('denied')} />
          <Row label={t`Personalized ads`} checked={allowed} onPress={() => choose('granted')} />
        </Section>
      )}
      {(hasForm || hasAdIdSettings) && (
        <Section>
          {hasAdIdSettings && <Row label={t`The system’s ad settings`} leads onPress={openSystem} />}
          {hasForm && <Row label={t`Google’s privacy options`} leads onPress={() => attempt(ads.showPrivacyForm)} />}
        </Section>
      )}
    </>
  );
}
