import type { ByteSink } from '../ports/bytes';
import { createPacer, type TaskOptions } from '../task';
import { addDocuments, addPhoto, type Collection } from './contents';
import { ZipWriter } from './zip/writer';

export interface BackupReport {
  /** Photos whose files on the device could not be read. */
  photosLeftOut: number;
}

/** How many nodes take about as long to write as one photo, for an even progress bar. */
const NODES_PER_PHOTO = 100;

export async function writeZip(
  collection: Collection,
  counts: { nodes: number; photos: number },
  sink: ByteSink,
  { signal, onProgress }: TaskOptions = {},
): Promise<BackupReport> {
  const pace = createPacer(signal);
  const zip = new ZipWriter(sink, new Date(collection.header.createdAt), pace);
  const total = counts.photos * NODES_PER_PHOTO + counts.nodes * 2;
  let done = 0;
  const advance = (steps: number): void => onProgress?.(Math.min((done += steps), total), total);

  const leftOut = new Set<string>();
  for await (const { images } of counts.photos > 0 ? collection.walk() : []) {
    for (const image of images) {
      if (!(await addPhoto(zip, collection, image))) leftOut.add(image.id);
      advance(NODES_PER_PHOTO);
    }
    await pace();
  }
  await addDocuments(zip, collection, leftOut, () => advance(1));
  await zip.finish();
  return { photosLeftOut: leftOut.size };
}
