import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import type { Meaning } from '@/core/import/columns';
import { shorten } from '@/core/text/length';
import type { Sheet } from '@/core/import/importFile';
import { attempt } from '@/ui/feedback';
import { choose } from '@/ui/menu';
import { Row, Section } from '@/ui/Section';

const LABELS: Record<Meaning, MessageDescriptor> = {
  name: msg`Name`,
  description: msg`Description`,
  link: msg`Link`,
  tags: msg`Tags`,
  group: msg`Group`,
  date: msg`Date added`,
  dayFirst: msg`Date, day first`,
  monthFirst: msg`Date, month first`,
  detail: msg`Extra detail`,
  ignore: msg`Leave out`,
  type: msg`Group or item`,
  fullText: msg`Full text`,
};

const EXAMPLE_LENGTH = 40;

interface Props {
  sheet: Sheet;
  onMeaning: (column: number, meaning: Meaning) => Promise<void>;
  onHasHeader: (hasHeader: boolean) => Promise<void>;
}

export function ColumnsSection({ sheet, onMeaning, onHasHeader }: Props): ReactElement {
  const { t } = useLingui();
  const { hasHeader, meanings } = sheet.mapping;

  async function changeMeaning(column: number, title: string, example: string): Promise<void> {
    const option = (value: Meaning, detail?: string) => ({ value, label: t(LABELS[value]), detail });
    const hasOrder = /^\d\d?[-/.]\d/.test(example);
    const meaning = await choose(t`What does “${title}” hold?`, [
      option('name'),
      option('description'),
      option('link'),
      option('tags'),
      option('group', t`Such as Kitchen / Mugs`),
      !hasOrder && option('date'),
      hasOrder && option('dayFirst', '31/12/2024'),
      hasOrder && option('monthFirst', '12/31/2024'),
      option('detail', t`Added to the description, after the column’s name`),
      option('ignore'),
    ]);
    if (meaning) await onMeaning(column, meaning);
  }

  return (
    <Section title={t`Columns`} note={t`Tap a column to change what it means.`}>
      <Row
        label={t`First row`}
        value={hasHeader ? t`Column names` : t`An item`}
        onPress={() => attempt(() => onHasHeader(!hasHeader))}
      />
      {sheet.columns.map(({ header, example }, at) => {
        const number = at + 1;
        const title = shorten(header, EXAMPLE_LENGTH) || t`Column ${number}`;
        return (
          <Row
            key={at}
            leads
            label={title}
            detail={shorten(example, EXAMPLE_LENGTH).replace(/\s+/g, ' ')}
            value={t(LABELS[meanings[at]])}
            onPress={() => attempt(() => changeMeaning(at, title, example))}
          />
        );
      })}
    </Section>
  );
}
