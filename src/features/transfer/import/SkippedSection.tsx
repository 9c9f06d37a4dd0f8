import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import type { Skipped } from '@/core/import/model';
import { say } from '@/ui/feedback';
import { Row } from '@/ui/Section';
import { ListSection } from './ListSection';

export function SkippedSection({ skipped }: { skipped: Skipped[] }): ReactElement {
  const { t } = useLingui();
  return (
    <ListSection
      title={t`Skipped`}
      entries={skipped}
      row={({ what, why }, at) => <Row key={at} label={what} detail={say(why)} />}
    />
  );
}
