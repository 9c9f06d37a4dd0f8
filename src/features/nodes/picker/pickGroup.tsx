import { ask } from '@/ui/dialogs';
import { GroupPicker, type PickerRequest } from './GroupPicker';

/** Resolves to the chosen group's id, or null when dismissed. */
export function pickGroup(request: PickerRequest): Promise<string | null> {
  return ask<string | null>((answer) => <GroupPicker {...request} onAnswer={answer} />);
}
