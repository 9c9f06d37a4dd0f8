import { useLingui } from '@lingui/react/macro';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { formatNumber } from '@/ui/format';
import { Row, Section } from '@/ui/Section';

const FIRST_ROWS = 4;
const MORE_ROWS = 50;

interface Props<T> {
  title: string;
  entries: T[];
  row: (entry: T, index: number) => ReactElement;
}

/** The start of a list that can be 200,000 long. */
export function ListSection<T>({ title, entries, row }: Props<T>): ReactElement | null {
  const { t } = useLingui();
  const [limit, setLimit] = useState(FIRST_ROWS);
  if (entries.length === 0) return null;
  // A last row takes no more room than the button that would hide it.
  const shown = entries.slice(0, entries.length === limit + 1 ? undefined : limit);
  const hidden = entries.length - shown.length;
  return (
    <Section title={title}>
      {shown.map(row)}
      {hidden > 0 && (
        <Row
          glyph={ChevronDown}
          label={t`Show more`}
          value={formatNumber(hidden)}
          onPress={() => setLimit(limit + MORE_ROWS)}
        />
      )}
    </Section>
  );
}
