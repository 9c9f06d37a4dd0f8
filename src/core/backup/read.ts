import { UserError } from '../errors';
import { BrokenJson, OversizedJsonValue, streamJson } from '../jsonStream';
import { type Archive, type ArchivedFile, readArchived } from './archive';
import * as format from './format';
import * as problems from './problems';
import { isDate, isSettings, toBackupNode } from './validate';

/** Above any node that the app can make, and low enough that a hostile file cannot fill the memory. */
const MAX_NODE_BYTES = 8 * 1024 * 1024;
/** Several times the largest JPEG of 2048 px. */
const MAX_PHOTO_BYTES = 32 * 1024 * 1024;

const PATHS = ['$.format', '$.version', '$.createdAt', '$.settings', '$.nodes.*'];

/** Streams the valid nodes of collection.json, a few at a time. The header is the result. */
export async function* readCollection(
  archive: Archive,
  pace: () => Promise<void>,
  onBytes?: (count: number) => void,
): AsyncGenerator<format.BackupNode[], format.BackupHeader> {
  const fields: Record<string, unknown> = {};
  const requireOwnFormat = (): void => {
    if (fields.format !== format.FORMAT) throw problems.notBackup(archive.collection.source.name);
    if (Number(fields.version) > format.FORMAT_VERSION) throw problems.newerVersion();
  };
  async function* chunks(): AsyncGenerator<Uint8Array> {
    for await (const chunk of readArchived(archive.collection, format.COLLECTION_FILE)) {
      yield chunk;
      onBytes?.(chunk.length);
      await pace();
    }
  }

  try {
    for await (const values of streamJson(chunks(), PATHS, MAX_NODE_BYTES)) {
      const nodes: format.BackupNode[] = [];
      for (const { key = '', value } of values) {
        if (typeof key === 'string') {
          fields[key] = value;
          continue;
        }
        requireOwnFormat();
        const node = toBackupNode(value);
        if (!node) throw problems.badRecord(key + 1);
        nodes.push(node);
      }
      yield nodes;
    }
  } catch (error) {
    if (error instanceof OversizedJsonValue) throw problems.largerThanDeclared(format.COLLECTION_FILE);
    throw error instanceof BrokenJson ? problems.damagedEntry(format.COLLECTION_FILE) : error;
  }

  requireOwnFormat();
  const { version, createdAt, settings } = fields;
  if (version !== format.FORMAT_VERSION || !isDate(createdAt) || !isSettings(settings)) {
    throw problems.damagedEntry(format.COLLECTION_FILE);
  }
  const { sensitivity, language, layout } = settings;
  return { createdAt, settings: { sensitivity, language, layout } };
}

/** A photo's two files, checked as far as the ZIP's directory allows. */
export function locatePhoto(archive: Archive, name: string, photo: format.BackupPhoto): [ArchivedFile, ArchivedFile] {
  const locate = (path: string): ArchivedFile => {
    if (format.leavesFolder(path)) throw problems.unsafePath(path);
    const file = archive.find(path);
    if (!file) throw problems.missingPhoto(name, path);
    if (file.size > MAX_PHOTO_BYTES) throw problems.largerThanDeclared(path);
    return file;
  };
  const [full, thumbnail] = [locate(photo.file), locate(photo.thumbnail)];
  if (full.size + thumbnail.size !== photo.bytes) throw problems.damagedPhoto(name, photo.file);
  return [full, thumbnail];
}

export async function readPhoto(
  archive: Archive,
  name: string,
  photo: format.BackupPhoto,
  pace: () => Promise<void>,
): Promise<{ photo: Uint8Array; thumbnail: Uint8Array }> {
  const readJpeg = async (file: ArchivedFile, path: string): Promise<Uint8Array> => {
    const bytes = new Uint8Array(file.size);
    let filled = 0;
    try {
      for await (const slice of readArchived(file, path)) {
        bytes.set(slice, filled);
        filled += slice.length;
        await pace();
      }
    } catch (error) {
      const damaged = error instanceof UserError && error.text.id === 'backup.damagedEntry';
      throw damaged ? problems.damagedPhoto(name, path) : error;
    }
    if (!format.isJpeg(bytes)) throw problems.damagedPhoto(name, path);
    return bytes;
  };
  const [full, thumbnail] = locatePhoto(archive, name, photo);
  return { photo: await readJpeg(full, photo.file), thumbnail: await readJpeg(thumbnail, photo.thumbnail) };
}
