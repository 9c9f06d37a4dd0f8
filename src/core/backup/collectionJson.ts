import type { Walk } from '../export/walk';
import { type BackupHeader, type BackupNode, FORMAT, FORMAT_VERSION, photoPaths } from './format';

/** collection.json, one node a line. Parents come from the walk, so a salvaged node that lost its own is kept. */
export async function* collectionJson(header: BackupHeader, walk: Walk): AsyncGenerator<string> {
  yield `{
"format": "${FORMAT}",
"version": ${FORMAT_VERSION},
"createdAt": ${JSON.stringify(header.createdAt)},
"settings": ${JSON.stringify(header.settings)},
"nodes": [`;
  const groupAtDepth: (string | null)[] = [null];
  let separator = '\n';
  for await (const { node, depth, images } of walk) {
    const { id, type, origin, name, description, link, tags, fullText, createdAt, updatedAt, layout } = node;
    if (type === 'group') groupAtDepth[depth] = id;
    const parentId = groupAtDepth[depth - 1];
    const photos = images.map(({ id, width, height, bytes }) => ({ ...photoPaths(id), width, height, bytes }));
    const text = { name, description, link, tags, fullText };
    const record: BackupNode = { id, parentId, type, origin, ...text, createdAt, updatedAt, layout, photos };
    yield separator + JSON.stringify(record);
    separator = ',\n';
  }
  yield '\n]\n}\n';
}
