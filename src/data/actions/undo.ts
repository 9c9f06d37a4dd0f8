import type { Store } from '../store';
import type { Transaction } from '../transaction';
import type { TreeEditor } from '../tree/treeEditor';

/** Takes an action back, as far as it still stands. It leaves alone what has changed since, and never destroys. */
export type Undo = () => Promise<void>;

/** An Undo that commits at most once, however often it is tapped. After a failure it can be tried again. */
export function undoWith(store: Store, revert: (tx: Transaction, tree: TreeEditor) => Promise<void>): Undo {
  let undoing: Promise<void> | undefined;
  return () =>
    (undoing ??= store.write(revert).catch((error: unknown) => {
      undoing = undefined;
      throw error;
    }));
}
