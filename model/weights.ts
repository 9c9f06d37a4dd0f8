import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { writeAtomically } from './files';
import { progressLine } from './progress';

const REVISION = 'ed25f3a31f01632728cabb09d1542f84ab7b0056';
const FILE_NAME = 'model.safetensors';
const ADDRESS = `https://huggingface.co/facebook/dinov2-small/resolve/${REVISION}/${FILE_NAME}`;
const BYTES = 88_249_960;
const SHA_256 = 'ae1e99fcefd534ed978cdeb8326f08030c96e28b7a81ffcbc98a857c84d14be1';
const CACHED = join(__dirname, '../.cache/weights', FILE_NAME);
const STALL_MS = 120_000;

const isPinned = (file: Buffer) => createHash('sha256').update(file).digest('hex') === SHA_256;

function checked(file: Buffer, source: string): Buffer {
  if (isPinned(file)) return file;
  throw new Error(`${source} is not the pinned facebook/dinov2-small: its SHA-256 should be ${SHA_256}.`);
}

async function download(): Promise<Buffer> {
  const stalled = new AbortController();
  const timer = setTimeout(() => stalled.abort(new Error('the download stalled')), STALL_MS);
  try {
    const response = await fetch(ADDRESS, { signal: stalled.signal });
    if (!response.ok || !response.body) throw new Error(`HTTP ${response.status}`);
    const report = progressLine('Downloading facebook/dinov2-small (88 MB)', BYTES);
    const file = Buffer.alloc(BYTES);
    const reader = response.body.getReader();
    for (let received = 0; ; timer.refresh()) {
      const { done, value } = await reader.read();
      if (done) return file;
      file.set(value, received);
      report((received += value.length));
    }
  } catch (cause) {
    throw new Error(
      `Could not download ${ADDRESS} (${(cause as Error).message}).\n` +
        'Put that file in a folder, and name the folder with --weights or MODEL_WEIGHTS.',
      { cause },
    );
  } finally {
    clearTimeout(timer);
  }
}

/** The pinned weights: from `folder` if one is named, else from the cache, else from the hub. */
export async function loadWeights(folder?: string): Promise<Buffer> {
  if (folder) return checked(await readFile(join(folder, FILE_NAME)), join(folder, FILE_NAME));
  const cached = existsSync(CACHED) ? await readFile(CACHED) : null;
  if (cached && isPinned(cached)) return cached;
  const file = checked(await download(), 'The download');
  await writeAtomically(CACHED, file);
  return file;
}
