import { useLingui } from '@lingui/react/macro';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Replace from 'lucide-react-native/icons/replace';
import type { ReactElement } from 'react';
import type { InspectedBackup } from '@/core/backup/inspect';
import { TRASH_DAYS } from '@/core/limits';
import { Button } from '@/ui/Button';
import { formatBytes, formatDate, formatNumber } from '@/ui/format';
import { Row, Section } from '@/ui/Section';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

/** What the backup would be restored over. Only a collection with something in it leaves a choice. */
export type RestoreTarget = 'filled' | 'empty' | 'damaged';

interface Props {
  backup: InspectedBackup;
  target: RestoreTarget;
  onAnswer: (mode: 'add' | 'replace' | null) => void;
}

export function RestoreSheet({ backup, target, onAnswer }: Props): ReactElement {
  const { t } = useLingui();
  const date = formatDate(backup.createdAt);
  const photos = formatNumber(backup.photos) + (backup.photos > 0 ? ` (${formatBytes(backup.photoBytes)})` : '');
  return (
    <Sheet
      title={t`Backup of ${date}`}
      onClose={() => onAnswer(null)}
      footer={
        <>
          {target !== 'filled' && <Button kind="filled" label={t`Restore`} onPress={() => onAnswer('replace')} />}
          <Button kind="plain" label={t`Cancel`} onPress={() => onAnswer(null)} />
        </>
      }
    >
      <Section>
        <Row label={t`Groups`} value={formatNumber(backup.groups)} />
        <Row label={t`Items`} value={formatNumber(backup.items)} />
        <Row label={t`Photos`} value={photos} />
      </Section>
      {target === 'damaged' && (
        <Text variant="detail" color="muted">
          {t`The damaged database and its photos are set aside on this device, not deleted.`}
        </Text>
      )}
      {target === 'filled' && (
        <Section>
          <Row
            glyph={CopyPlus}
            label={t`Add to my collection`}
            detail={t`Brings in what you do not have yet.`}
            onPress={() => onAnswer('add')}
          />
          <Row
            glyph={Replace}
            label={t`Replace my collection`}
            detail={t`Settings too. What you have now stays in Recently deleted for ${TRASH_DAYS} days.`}
            onPress={() => onAnswer('replace')}
          />
        </Section>
      )}
    </Sheet>
  );
}
