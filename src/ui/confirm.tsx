import { t } from '@lingui/core/macro';
import { Button } from './Button';
import { ask } from './dialogs';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Question {
  title: string;
  message?: string;
  /** The verb on the button that goes ahead. Without one the dialog only informs. */
  action?: string;
  danger?: boolean;
  cancel?: string;
}

export function confirm({ title, message, action, danger, cancel }: Question): Promise<boolean> {
  return ask<boolean>((answer) => (
    <Sheet
      title={title}
      onClose={() => answer(false)}
      footer={
        <>
          {action ? <Button label={action} kind={danger ? 'danger' : 'filled'} onPress={() => answer(true)} /> : null}
          <Button label={cancel ?? (action ? t`Cancel` : t`OK`)} kind="quiet" onPress={() => answer(false)} />
        </>
      }
    >
      {message ? <Text color="muted">{message}</Text> : null}
    </Sheet>
  ));
}
