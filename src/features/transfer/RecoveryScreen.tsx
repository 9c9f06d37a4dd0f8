import { useLingui } from '@lingui/react/macro';
import DatabaseZap from 'lucide-react-native/icons/database-zap';
import type { ReactElement } from 'react';
import { UserError } from '@/core/errors';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { attempt, say } from '@/ui/feedback';
import { Header } from '@/ui/Header';
import { Screen } from '@/ui/Screen';
import { restoreOverDamaged, saveWhatCanBeRead } from './recovery';

interface Props {
  error: unknown;
  onRetry: () => void;
}

/** Stands in for the app when the database will not open. There is no store here. */
export function RecoveryScreen({ error, onRetry }: Props): ReactElement {
  const { t } = useLingui();
  const known = error instanceof UserError ? error.text : null;
  // A newer version's data is sound, and this version must not touch it.
  const canRepair = known?.id !== 'database.newer';
  return (
    <Screen header={<Header title={t`Favorites`} leading={null} />}>
      <EmptyState
        glyph={DatabaseZap}
        title={t`Your collection could not be opened`}
        message={known ? say(known) : t`Nothing has been changed or deleted.`}
      >
        <Button kind="filled" label={t`Try again`} onPress={onRetry} />
        {canRepair && <Button label={t`Save what can be read`} onPress={() => attempt(saveWhatCanBeRead)} />}
        {canRepair && (
          <Button
            label={t`Restore from a backup`}
            onPress={() => attempt(async () => (await restoreOverDamaged()) && onRetry())}
          />
        )}
      </EmptyState>
    </Screen>
  );
}
