import assert from 'node:assert';

import { MAX_DEPTH } from '@/core/limits';
import { foldOtherFields } from '@/core/text/fields';
import { foldPhrase } from '@/core/text/fold';
import { listDrafts } from '@/data/actions/drafts';
import { readCounters } from '@/data/counters';
import { Anchor, isAnchor } from '@/data/schema/documents';
import { getSettings } from '@/data/settings';
import type { Store } from '@/data/store';

/** Compares as JSON, because Jest's realm and Node's have different prototypes. */
export function assertSame(actual: unknown, expected: unknown, what: string) {
  if (JSON.stringify(actual) === JSON.stringify(expected)) return;
  const plain = (value) => JSON.parse(JSON.stringify(value ?? null));
  assert.deepStrictEqual({ [what]: plain(actual) }, { [what]: plain(expected) });
}

const sum = (values: number[]) => values.reduce((a, b) => a + b, 0);
const sorted = (rows: unknown[]) => rows.map((row) => JSON.stringify(row)).sort();

function checkTree(nodes, images, rootId: string) {
  const children = Map.groupBy(nodes, (node) => node.parentId);
  const imagesOf = Map.groupBy(images, (image) => image.itemId);
  let reached = 0;
  let imagesReached = 0;

  /** Counts a subtree afresh, and compares that with what its node keeps. A purge under way keeps no counts. */
  function recount(node, keepsCounts: boolean) {
    reached++;
    const below = children.get(node.id) ?? [];
    const own = (imagesOf.get(node.id) ?? []).sort((a, b) => a.order - b.order);
    imagesReached += own.length;
    assert.equal(node.type === 'item' ? below.length : own.length, 0, 'an item holds nodes, or a group photos');
    const parts = below.map((child) => recount(child, keepsCounts));
    const levels = node.type === 'group' ? [1] : [];
    for (const part of parts) part.levels.forEach((count, i) => (levels[i + 1] = (levels[i + 1] ?? 0) + count));
    const contents = {
      items: Number(node.type === 'item') + sum(parts.map((part) => part.items)),
      photos: own.length + sum(parts.map((part) => part.photos)),
      photoBytes: sum(own.map((image) => image.bytes)) + sum(parts.map((part) => part.photoBytes)),
      levels,
    };
    if (keepsCounts) {
      const groups = below.filter((child) => child.type === 'group').length;
      assertSame(
        [node.contents, node.groupCount, node.itemCount, node.thumbFile, own.map((image) => image.order)],
        [contents, groups, below.length - groups, own[0]?.thumbFile ?? null, own.map((_, i) => i)],
        'the counts, thumbnail and photo order that a node keeps',
      );
    }
    return contents;
  }

  const roots = children.get(Anchor.live) ?? [];
  assertSame(
    roots.map((root) => root.id),
    [rootId],
    'the one root',
  );
  for (const top of nodes.filter((node) => isAnchor(node.parentId))) recount(top, top.parentId !== Anchor.purging);
  assert.equal(reached, nodes.length, 'some nodes are orphans or lie on a cycle');
  assert.equal(imagesReached, images.length, 'some images have no item');
  assert(roots[0].contents.levels.length - 1 <= MAX_DEPTH, 'the tree is too deep');
}

async function checkIndexes(store: Store, nodes) {
  assertSame(
    sorted(await store.sql.all('SELECT id, nodeId, parentId, name, other FROM text_rows')),
    sorted(nodes.map((n) => [n.textRow, n.id, n.parentId, foldPhrase(n.name), foldOtherFields(n)])),
    'the text index',
  );
  const uses = nodes.flatMap((node) =>
    node.tags.flatMap((tag) => [
      [node.parentId, tag],
      ['', tag],
    ]),
  );
  assertSame(
    sorted(await store.sql.all('SELECT groupId, tag, count FROM tag_counts')),
    sorted([...Map.groupBy(uses, (use) => use.join(' ')).values()].map((same) => [...same[0], same.length])),
    'the tag counts',
  );
}

async function checkFeatures(store: Store, images) {
  const features = await store.table('features').select('ORDER BY id');
  const ids = features.map((feature) => feature.id);
  assertSame(await store.sql.column('SELECT id FROM feature_vectors ORDER BY id'), ids, 'the vectors');
  assertSame(await store.sql.column('SELECT id FROM feature_details ORDER BY id'), ids, 'the details');
  const imageIds = new Set(images.map((image) => image.id));
  assert(
    features.every((feature) => imageIds.has(feature.imageId)),
    'some features have no image',
  );
  const described = new Set(features.map((feature) => feature.imageId));
  const inState = (state: string) => images.filter((image) => image.indexState === state);
  assert(
    inState('ready').every((image) => described.has(image.id)),
    'a ready image has no features',
  );

  const { pending, ready, failed, photoBytes } = await readCounters(store.sql);
  assertSame(
    [pending, ready, failed, photoBytes],
    [...['pending', 'ready', 'failed'].map((state) => inState(state).length), sum(images.map((image) => image.bytes))],
    'the counters',
  );
}

async function heldFiles(store: Store): Promise<string[]> {
  const photos = [...(await store.table('images').select('')), ...(await listDrafts(store)).flatMap((d) => d.photos)];
  return [...new Set(photos.flatMap((photo) => [photo.file, photo.thumbFile]))].sort();
}

/** What must hold after every commit: one acyclic tree, true counts and indexes, and files for every photo. */
export async function checkInvariants(store: Store) {
  assertSame(await store.sql.column('PRAGMA integrity_check'), ['ok'], "SQLite's own check");
  const nodes = await store.table('nodes').select('');
  const images = await store.table('images').select('');
  checkTree(nodes, images, (await getSettings(store)).rootId);
  await checkIndexes(store, nodes);
  await checkFeatures(store, images);
  const files = new Set(await store.files.list());
  assertSame(
    (await heldFiles(store)).filter((name) => !files.has(name)),
    [],
    'missing files',
  );
}

/** What must hold after upkeep on a later day: nothing half done is left, and no stray file. */
export async function checkTidy(store: Store) {
  const left = await store.sql.column('SELECT id FROM nodes WHERE parentId IN (?, ?)', [Anchor.staged, Anchor.purging]);
  assertSame(left, [], 'staged or half purged nodes');
  assertSame((await store.files.list()).sort(), await heldFiles(store), 'the files');
}
