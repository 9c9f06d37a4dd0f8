import { useLingui } from '@lingui/react/macro';
import { useEffect, useState, type ReactElement } from 'react';
import { AppState } from 'react-native';
import { getSettings, updateSettings } from '@/data/settings';
import { useSettings, useStore } from '@/features/app/services';
import { hasSystemConsent, requestSystemConsent } from '@/platform/consent';
import type { ConsentAnswer } from '@/platform/consent/types';
import { captureException } from '@/platform/monitoring';
import { Button } from '@/ui/Button';
import { attempt } from '@/ui/feedback';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

/** Asks once whether ads may be personalized. Mount it once, for as long as the collection is open. */
export const ConsentPrompt: () => ReactElement | null = hasSystemConsent ? SystemPrompt : OwnPrompt;

/** The system asks only once, and after that gives its stored answer, which the user may have changed meanwhile. */
function SystemPrompt(): null {
  const store = useStore();
  useEffect(() => {
    const follow = async (): Promise<void> => {
      const adConsent = await requestSystemConsent();
      if (adConsent && adConsent !== (await getSettings(store)).adConsent) await updateSettings(store, { adConsent });
    };
    const followIfActive = (state?: string | null): void => {
      if (state === 'active') follow().catch(captureException);
    };
    followIfActive(AppState.currentState);
    const subscription = AppState.addEventListener('change', followIfActive);
    return () => subscription.remove();
  }, [store]);
  return null;
}

function OwnPrompt(): ReactElement | null {
  const { t } = useLingui();
  const store = useStore();
  const { adConsent } = useSettings();
  const [unsaved, setUnsaved] = useState(false);
  if (adConsent !== 'unknown' || unsaved) return null;

  const answer = (choice: ConsentAnswer): void =>
    attempt(() =>
      updateSettings(store, { adConsent: choice }).catch((error: unknown) => {
        // A full disk must not lock the user out. The question returns at the next start.
        setUnsaved(true);
        throw error;
      }),
    );
  return (
    <Sheet
      title={t`Allow personalized ads?`}
      footer={
        <>
          <Button label={t`Ask not to track`} onPress={() => answer('denied')} />
          <Button label={t`Allow`} onPress={() => answer('granted')} />
        </>
      }
    >
      <Text color="muted">
        {t`A small ad shows either way. If you allow tracking, ads may be based on your activity in other apps and websites. Your collection is never used for ads. You can change this in Settings.`}
      </Text>
    </Sheet>
  );
}
