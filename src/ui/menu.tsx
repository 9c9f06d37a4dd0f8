import { t } from '@lingui/core/macro';
import { Button } from './Button';
import { ask } from './dialogs';
import type { Glyph } from './Icon';
import { Row, Section } from './Section';
import { Sheet } from './Sheet';

export interface MenuOption<T> {
  value: T;
  label: string;
  detail?: string;
  glyph?: Glyph;
  danger?: boolean;
}

/** Resolves to the chosen option's value, or null when dismissed. `false` in the list is left out. */
export function choose<const T>(title: string, options: (MenuOption<T> | false)[]): Promise<T | null> {
  return ask<T | null>((answer) => (
    <Sheet
      title={title}
      onClose={() => answer(null)}
      footer={<Button label={t`Cancel`} kind="plain" onPress={() => answer(null)} />}
    >
      <Section>
        {options
          .filter((option) => option !== false)
          .map(({ value, ...row }) => (
            <Row key={row.label} {...row} onPress={() => answer(value)} />
          ))}
      </Section>
    </Sheet>
  ));
}

/** A menu whose options are the things to do. */
export async function offer(title: string, options: (MenuOption<() => unknown> | false)[]): Promise<void> {
  await (
    await choose(title, options)
  )?.();
}
