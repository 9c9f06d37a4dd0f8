import { globSync } from 'node:fs';
import { posix, sep } from 'node:path';

/** Paths are relative to the collection's folder. A filler's name is its file, and it has no queries. */
export interface CollectionItem {
  name: string;
  saved: string;
  queries: string[];
}

export const setOf = (path: string): string => path.split('/')[0];

/** Reads a folder of `<set>/<item>/0.jpg` with the item's other photos beside it, and `fillers/*.jpg`. */
export function readCollection(folder: string): CollectionItem[] {
  const find = (pattern: string) =>
    globSync(pattern, { cwd: folder })
      .map((path) => path.replaceAll(sep, '/'))
      .sort();
  const photos = find('*/*/*.jpg');
  const items = find('*/*/0.jpg').map((saved) => {
    const name = posix.dirname(saved);
    return { name, saved, queries: photos.filter((path) => path !== saved && posix.dirname(path) === name) };
  });
  if (!items.some(({ queries }) => queries.length > 0)) {
    throw new Error(`${folder} holds no <set>/<item>/0.jpg with other photos of the item beside it.`);
  }
  return [...items, ...find('fillers/*.jpg').map((saved) => ({ name: saved, saved, queries: [] }))];
}
