import { encodeText } from '../byteStreams';
import type { Walk, WalkedNode } from '../export/walk';
import type { StoredPhoto } from '../records';
import { collectionJson } from './collectionJson';
import { type BackupHeader, COLLECTION_FILE, INDEX_FILE, isJpeg, photoPaths } from './format';
import { indexHtml, type PageText } from './indexHtml';
import type { ZipWriter } from './zip/writer';

/** What a backup is made from: the open store, or what could be read of a damaged one. */
export interface Collection {
  header: BackupHeader;
  page: PageText;
  /** Called once for each part of the backup. */
  walk(): Walk;
  readFile(name: string): Promise<Uint8Array>;
}

/** False when the device's own copy is unreadable. One lost photo must not stand in the way of saving the rest. */
export async function addPhoto(zip: ZipWriter, collection: Collection, photo: StoredPhoto): Promise<boolean> {
  const reading = [photo.file, photo.thumbFile].map((name) => collection.readFile(name));
  const files = await Promise.all(reading).catch(() => null);
  if (!files?.every(isJpeg) || files[0].length + files[1].length !== photo.bytes) return false;
  const paths = photoPaths(photo.id);
  await zip.addBytes(paths.file, files[0]);
  await zip.addBytes(paths.thumbnail, files[1]);
  return true;
}

/** Adds collection.json and index.html. They name no photo that `leftOut` holds the id of. */
export async function addDocuments(
  zip: ZipWriter,
  collection: Collection,
  leftOut: ReadonlySet<string>,
  onNode: () => void,
): Promise<void> {
  async function* walk(): AsyncGenerator<WalkedNode> {
    for await (const entry of collection.walk()) {
      yield { ...entry, images: entry.images.filter(({ id }) => !leftOut.has(id)) };
      onNode();
    }
  }
  const { header, page } = collection;
  await zip.addStream(COLLECTION_FILE, encodeText(collectionJson(header, walk())));
  await zip.addStream(INDEX_FILE, encodeText(indexHtml(page, header.createdAt, walk())));
}
