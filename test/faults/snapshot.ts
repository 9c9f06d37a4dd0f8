import { listDrafts } from '@/data/actions/drafts';
import { getTrash } from '@/data/actions/trash';
import { readDetails } from '@/data/features';
import { getTotals, popularTags, walkTree } from '@/data/queries';
import { getSettings } from '@/data/settings';
import type { Store } from '@/data/store';
import { hashText } from '@/core/text/signature';

const contentOf = async (store: Store, name: string) =>
  hashText(Buffer.from(await store.files.read(name)).toString('hex'));

async function describeTree(store: Store, groupId: string) {
  const lines = [];
  for await (const { node, depth, images } of walkTree(store, groupId)) {
    const photos = [];
    for (const image of images) {
      const [detail] = await readDetails(store, 2, [image.id]);
      const files = [await contentOf(store, image.file), await contentOf(store, image.thumbFile)];
      photos.push({ files, state: image.indexState, detail: detail?.length ?? null });
    }
    const { type, name, description, link, tags, fullText, createdAt, layout, sortKey } = node;
    lines.push({ depth, type, name, description, link, tags, fullText, createdAt, layout, sortKey, photos });
  }
  return lines;
}

/** All that a user can see, without ids, so that two runs of one action compare equal. */
export async function snapshot(store: Store) {
  const { rootId, sensitivity, language, adConsent } = await getSettings(store);
  const { items, groups, photos, photoBytes } = await getTotals(store);
  const trash = [];
  for (const { node } of await getTrash(store, { offset: 0, limit: 1000 })) {
    trash.push({ name: node.name, tree: await describeTree(store, node.id) });
  }
  const drafts = [];
  for (const { name, photos } of await listDrafts(store)) {
    drafts.push({ name, photos: await Promise.all(photos.map((photo) => contentOf(store, photo.file))) });
  }
  return {
    settings: { sensitivity, language, adConsent },
    totals: { items, groups, photos, photoBytes },
    tags: await popularTags(store, 100),
    tree: await describeTree(store, rootId),
    trash: trash.sort((a, b) => a.name.localeCompare(b.name)),
    drafts,
  };
}
