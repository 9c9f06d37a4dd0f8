import type { ByteSource } from '../ports/bytes';
import { createPacer, type TaskOptions } from '../task';
import { type Archive, openArchive } from './archive';
import type { BackupHeader, BackupNode } from './format';
import { PhotoProblem } from './photoProblem';
import { largerThanDeclared } from './problems';
import { locatePhoto, readCollection } from './read';
import { TreeCheck } from './treeCheck';

export interface InspectOptions extends TaskOptions {
  /** The user has seen a photo's problem, and wants the rest. */
  skipBadPhotos?: boolean;
}

/** A backup that passed every check that needs no photo unpacked, and what it holds. */
export interface InspectedBackup extends BackupHeader {
  archive: Archive;
  groups: number;
  items: number;
  photos: number;
  photoBytes: number;
}

export async function inspectBackup(sources: ByteSource[], options: InspectOptions = {}): Promise<InspectedBackup> {
  const pace = createPacer(options.signal);
  const archive = await openArchive(sources, pace);
  const tree = new TreeCheck();
  const counts = { groups: 0, items: 0, photos: 0, photoBytes: 0 };
  let packedBytes = 0;
  let readBytes = 0;

  function check(node: BackupNode): void {
    tree.add(node);
    counts[node.type === 'group' ? 'groups' : 'items'] += 1;
    for (const photo of node.photos) {
      try {
        const [full, thumbnail] = locatePhoto(archive, node.name, photo);
        // Entries that share their bytes would unpack to far more than the file holds.
        packedBytes += full.packedSize + thumbnail.packedSize;
        if (packedBytes > archive.size) throw largerThanDeclared(photo.file);
        counts.photos += 1;
        counts.photoBytes += photo.bytes;
      } catch (error) {
        if (!(options.skipBadPhotos && error instanceof PhotoProblem)) throw error;
      }
    }
  }

  const reading = readCollection(archive, pace, (count) =>
    options.onProgress?.((readBytes += count), archive.collection.size),
  );
  let step = await reading.next();
  for (; !step.done; step = await reading.next()) step.value.forEach(check);
  tree.finish();
  return { ...step.value, ...counts, archive };
}
