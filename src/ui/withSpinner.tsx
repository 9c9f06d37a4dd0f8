import { ask } from './dialogs';
import { Sheet } from './Sheet';
import { isSlow, Working } from './Working';

/** Shows a sheet if an action turns out to be slow, and settles as it does. For work that has no progress or Cancel. */
export async function withSpinner<T>(title: string, work: Promise<T>): Promise<T> {
  if (await isSlow(work)) {
    await ask<unknown>((answer) => {
      work.then(answer, answer);
      return (
        <Sheet title={title} fadeInAfter={0}>
          <Working />
        </Sheet>
      );
    });
  }
  return work;
}
