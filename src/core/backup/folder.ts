import { UserError } from '../errors';
import type { BackupFolder } from '../ports/bytes';
import { createPacer, type TaskOptions } from '../task';
import { addDocuments, addPhoto, type Collection } from './contents';
import { photoPaths } from './format';
import type { BackupReport } from './write';
import { findDirectory, readDirectory } from './zip/directory';
import { ZipWriter } from './zip/writer';

/**
 * An automatic backup is an ordinary one cut into several ZIPs: packs of photos, and one with the two documents.
 * An update only adds files. The ones that it replaces go at a later start, once the new ones have proved readable,
 * because no platform lets the app force them to disk. So the folder holds a complete backup at every moment.
 */
const OWN_FILE = /^(photos|collection)-(\d+)\.zip$/;
const PACK_BYTES = 128 * 1024 * 1024;
/** Beyond this many, the small packs that daily use leaves are merged. */
const MAX_SMALL_PACKS = 20;

interface Pack {
  name: string;
  size: number;
  photos: number;
  /** Its photos that the collection still has. */
  inUse: number;
}

export interface FolderReport extends BackupReport {
  /** The files that make up the backup now. */
  files: string[];
}

/** What a device remembers of its last automatic backup. */
export interface FolderRun extends FolderReport {
  /** The state of the collection that was saved. */
  stamp: string;
}

export interface FolderOptions extends TaskOptions {
  /** Throws if the documents may be inconsistent. It runs before they count as complete. */
  confirm?: () => Promise<void>;
  packBytes?: number;
}

export async function updateFolder(
  collection: Collection,
  folder: BackupFolder,
  { signal, onProgress, confirm, packBytes = PACK_BYTES }: FolderOptions = {},
): Promise<FolderReport> {
  const pace = createPacer(signal);
  const before = await ownFiles(folder);
  const writer = new NumberedZips(folder, before, new Date(collection.header.createdAt), pace);

  const packOf = await readPacks(folder, before, pace);
  let total = 0;
  for await (const { images } of collection.walk()) {
    for (const { id } of images) {
      const pack = packOf.get(photoPaths(id).file);
      if (pack) pack.inUse += 1;
    }
    total += images.length;
    await pace();
  }
  const kept = packsToKeep(new Set(packOf.values()), packBytes);

  const leftOut = new Set<string>();
  try {
    let done = 0;
    for await (const { images } of collection.walk()) {
      for (const image of images) {
        const pack = packOf.get(photoPaths(image.id).file);
        if (!pack || !kept.has(pack)) {
          const zip = await writer.open('photos');
          const added = await addPhoto(zip, collection, image);
          // The device has lost this photo, so the old pack holds the only copy.
          if (!added && pack) kept.add(pack);
          else if (!added) leftOut.add(image.id);
          if (zip.size >= packBytes) await writer.finish();
        }
        onProgress?.((done += 1), total);
      }
      await pace();
    }
    await writer.finish();
    await addDocuments(await writer.open('collection'), collection, leftOut, () => undefined);
    await confirm?.();
    await writer.finish();
  } finally {
    await writer.abandon();
  }

  return { photosLeftOut: leftOut.size, files: [...[...kept].map(({ name }) => name), ...writer.written] };
}

/** If the backup made of `files` is still whole, removes the older files that it replaced. Says whether it is. */
export async function settleFolder(folder: BackupFolder, files: string[]): Promise<boolean> {
  const present = await ownFiles(folder);
  for (const name of files) {
    if (!present.includes(name) || !(await readsAsZip(findDirectory(await folder.open(name))))) return false;
  }
  // Newer packs are from an update that was interrupted, and the next one goes on from them.
  const newest = Math.max(...files.map(numberOf));
  // By name, old documents go before the packs that they need.
  for (const name of present) if (!files.includes(name) && numberOf(name) < newest) await folder.remove(name);
  return true;
}

const numberOf = (name: string): number => Number(OWN_FILE.exec(name)?.[2]);

async function ownFiles(folder: BackupFolder): Promise<string[]> {
  return (await folder.list()).filter((name) => OWN_FILE.test(name)).sort();
}

async function readsAsZip(reading: Promise<unknown>): Promise<boolean> {
  try {
    await reading;
    return true;
  } catch (error) {
    if (error instanceof UserError) return false;
    throw error;
  }
}

/** Which pack holds each photo. A pack that was never finished holds none. */
async function readPacks(folder: BackupFolder, names: string[], pace: () => Promise<void>): Promise<Map<string, Pack>> {
  const packOf = new Map<string, Pack>();
  for (const name of names.filter((name) => name.startsWith('photos'))) {
    const file = await folder.open(name);
    const paths: string[] = [];
    const reading = readDirectory(file, pace, (path) => void (path.startsWith('photos/') && paths.push(path)));
    if (!(await readsAsZip(reading))) continue;
    const pack = { name, size: file.size, photos: paths.length, inUse: 0 };
    for (const path of paths) packOf.set(path, pack);
  }
  return packOf;
}

/** The photos of the other packs are written again, which drops deleted ones and keeps the files few. */
function packsToKeep(packs: Set<Pack>, packBytes: number): Set<Pack> {
  const mostlyInUse = [...packs].filter(({ inUse, photos }) => inUse * 2 > photos);
  const large = mostlyInUse.filter(({ size }) => size >= packBytes / 2);
  return new Set(mostlyInUse.length - large.length > MAX_SMALL_PACKS ? large : mostlyInUse);
}

/** Writes one ZIP at a time, each under a number that the folder has not had. */
class NumberedZips {
  readonly written: string[] = [];
  private number: number;
  private current: { name: string; zip: ZipWriter; close(): Promise<void> } | null = null;

  constructor(
    private readonly folder: BackupFolder,
    existing: string[],
    private readonly date: Date,
    private readonly pace: () => Promise<void>,
  ) {
    this.number = Math.max(0, ...existing.map(numberOf));
  }

  async open(kind: 'photos' | 'collection'): Promise<ZipWriter> {
    if (!this.current) {
      const name = `${kind}-${String((this.number += 1)).padStart(6, '0')}.zip`;
      const file = await this.folder.create(name);
      this.current = { name, zip: new ZipWriter(file, this.date, this.pace), close: () => file.close() };
    }
    return this.current.zip;
  }

  async finish(): Promise<void> {
    if (!this.current) return;
    await this.current.zip.finish();
    await this.current.close();
    this.written.push(this.current.name);
    this.current = null;
  }

  /** The failure that led here is the one to report. A file that stays behind is removed later. */
  async abandon(): Promise<void> {
    if (!this.current) return;
    await this.current.close().catch(() => undefined);
    await this.folder.remove(this.current.name).catch(() => undefined);
  }
}
