import { t } from '@lingui/core/macro';
import { Button } from './Button';
import { ask } from './dialogs';
import { Sheet } from './Sheet';
import { isSlow, Working } from './Working';

/** Shows a sheet if an action turns out to be slow, and settles as it does. For work that has no progress or Cancel. */
export async function withSpinner<T>(title: string, work: Promise<T>): Promise<T> {
  if (await isSlow(work)) {
    await ask<void>((answer) => {
      const close = (): void => answer();
      work.then(close, close);
      return (
        <Sheet
          guarded
          title={title}
          fadeInAfter={0}
          onClose={close}
          footer={<Button kind="quiet" label={t`Continue in the background`} onPress={close} />}
        >
          <Working />
        </Sheet>
      );
    });
  }
  return work;
}
