import { mkdir, rename, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

export const MODEL_FOLDER = join(__dirname, '../assets/model');
export const graphFile = (graph: string): string => join(MODEL_FOLDER, `${graph}.onnx`);

/** A reader sees the old file or the new one, never a part. */
export async function writeAtomically(path: string, data: Uint8Array | string): Promise<void> {
  await mkdir(dirname(path), { recursive: true });
  const draft = `${path}.${process.pid}.part`;
  await writeFile(draft, data);
  await rename(draft, path);
}
