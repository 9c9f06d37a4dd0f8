import { i18n } from '@lingui/core';
import { plural, t } from '@lingui/core/macro';
import { MAX_NAME_LENGTH } from '@/core/limits';
import type { PickedPhoto, PreparedPhoto } from '@/core/ports/imaging';
import type { ItemText } from '@/core/records';
import type { TaskOptions } from '@/core/task';
import { cleanItemText, cleanName, nameProblem } from '@/core/text/itemText';
import { truncateVisible } from '@/core/text/length';
import { saveItem } from '@/data/actions/items';
import { stagePhoto } from '@/data/actions/photos';
import { purgeNodes, trashNodes } from '@/data/actions/trash';
import type { Store } from '@/data/store';
import { preparePhoto } from '@/platform/imaging';
import { confirm } from '@/ui/confirm';
import { describeError, showDone } from '@/ui/feedback';
import { withProgress } from '@/ui/withProgress';
import { pickFrom } from './askForPhotos';

interface Batch {
  groupId: string;
  photos: PickedPhoto[];
  /** Text that was shared along with the photos. Each item gets it. */
  text?: ItemText;
}

interface Outcome {
  addedIds: string[];
  problems: string[];
}

function formatMoment(date: Date): string {
  return date.toLocaleString(i18n.locale, {
    year: 'numeric',
    month: 'short',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
  });
}

/** What pickers call a file whose real name they keep back. */
const MERE_NUMBER = /^[\d _-]+$/;

/** Screenshots and downloads hold no date, and their file names tell them apart better than today's date would. */
function nameFor({ takenAt }: PreparedPhoto, fileName: string): string {
  if (takenAt) return formatMoment(new Date(takenAt));
  const stem = truncateVisible(cleanName(fileName.replace(/\.\w+$/, '')), MAX_NAME_LENGTH);
  return nameProblem(stem) || MERE_NUMBER.test(stem) ? formatMoment(new Date()) : stem;
}

async function addEach(store: Store, batch: Batch, { signal, onProgress }: Required<TaskOptions>): Promise<Outcome> {
  const { groupId, photos, text = cleanItemText({}) } = batch;
  const outcome: Outcome = { addedIds: [], problems: [] };
  for (const [index, picked] of photos.entries()) {
    onProgress(index, photos.length);
    const prepared = await preparePhoto(picked).catch((error) => void outcome.problems.push(describeError(error)));
    if (signal.aborted) break;
    if (!prepared) continue;
    try {
      const name = text.name || nameFor(prepared, picked.name);
      const photo = await stagePhoto(store, prepared);
      const item = await saveItem(store, { ...text, name, id: store.newId(), parentId: groupId, photos: [photo] });
      outcome.addedIds.push(item.id);
    } catch (error) {
      // A full disk would refuse all the rest too.
      const fileName = picked.name;
      outcome.problems.push(t`“${fileName}” and the photos after it were not added.`, describeError(error));
      break;
    }
  }
  return outcome;
}

/** Makes one item for each photo. Cancel stops it and keeps the items made so far, which Undo then removes. */
export async function addManyPhotos(store: Store, batch: Batch): Promise<void> {
  const title = plural(batch.photos.length, { one: 'Adding # photo', other: 'Adding # photos' });
  const { addedIds, problems } = await withProgress(title, (options) => addEach(store, batch, options));
  if (problems.length > 0) await confirm({ title: t`Some files were not added`, message: problems.join('\n') });
  if (addedIds.length === 0) return;
  showDone(plural(addedIds.length, { one: 'Added # item', other: 'Added # items' }), async () => {
    await trashNodes(store, addedIds);
    await purgeNodes(store, addedIds);
  });
}

/** Photos are read one at a time, so the only limit is that of the system's picker. */
const NO_LIMIT = 100_000;

export async function pickManyPhotos(store: Store, groupId: string): Promise<void> {
  const { photos } = await pickFrom('library', NO_LIMIT, { kind: 'many', groupId });
  if (photos.length > 0) await addManyPhotos(store, { groupId, photos });
}
