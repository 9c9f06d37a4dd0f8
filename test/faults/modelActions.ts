import assert from 'node:assert';
import { randomUUID } from 'node:crypto';

import { UserError } from '@/core/errors';
import { MAX_DEPTH } from '@/core/limits';
import { discardDraft, getDraft, keepDraft } from '@/data/actions/drafts';
import { addPhotosToItem, draftOf, saveItem } from '@/data/actions/items';
import { moveNodes, reorderNode, sortGroup } from '@/data/actions/move';
import { addTags, createGroup, renameNode } from '@/data/actions/nodes';
import { stagePhoto } from '@/data/actions/photos';
import { beginStaging, type StagedNode } from '@/data/actions/staging';
import { emptyTrash, purgeNodes, restoreNodes, trashNodes } from '@/data/actions/trash';
import type { Undo } from '@/data/actions/undo';
import { beginAttempt, pendingImages, saveFeatures } from '@/data/features';
import { childIds, getImages, indexInGroup, moveProblem } from '@/data/queries';
import { searchText } from '@/data/search/textSearch';
import { getSettings } from '@/data/settings';
import type { Store } from '@/data/store';

import { fakePhoto, newDraft } from '../store';
import type { seededRandom } from './harness';
import { assertSame } from './invariants';
import { childrenOf, height, modelNode, subtree, type Model, type ModelNode } from './model';

export interface World {
  store: Store;
  model: Model;
  random: ReturnType<typeof seededRandom>;
}

/** What an action leaves for the run to try. Without `revert`, undoing at once gives the model as it was before. */
export interface Undoable {
  undo: Undo;
  revert?(): void;
}

const WORDS = ['red', 'mug', 'tea', 'lamp', 'blue', 'book', 'old', 'map'];
const TAGS = ['gift', 'want', 'sold'];

const anyName = ({ random }: World) => `${random.pick(WORDS)} ${random.pick(WORDS)}`;
const anyGroup = ({ model, random }: World) => random.pick([model.root, ...model.live('group')]);
const ids = (nodes: ModelNode[]) => nodes.map((node) => node.id);

function someNodes({ model, random }: World): ModelNode[] {
  const live = model.live();
  return live.length > 0 ? Array.from({ length: random.pick([1, 1, 2, 3]) }, () => random.pick(live)) : [];
}

async function somePhotos({ store, random }: World) {
  const seeds = Array.from({ length: random.pick([0, 0, 1, 2]) }, () => random.below(1e6));
  return { seeds, photos: await Promise.all(seeds.map((seed) => stagePhoto(store, fakePhoto(seed)))) };
}

async function addGroup(world: World, parent: ModelNode): Promise<ModelNode | undefined> {
  const group = modelNode(randomUUID(), 'group', anyName(world));
  const creating = createGroup(world.store, { id: group.id, parentId: parent.id, name: group.name });
  if (!world.model.accepts(parent, group)) return void (await assert.rejects(creating, UserError));
  await creating;
  parent.children.push(group);
  return group;
}

/** Stages one of a few files, each a group of items. Later editions of a file hold more items. */
async function stageFile(world: World, plan: Parameters<typeof beginStaging>[1]) {
  const staging = await beginStaging(world.store, plan);
  const file = `file${world.random.below(3)}`;
  const items = Array.from({ length: 1 + world.random.below(4) }, (_, i) =>
    modelNode('', 'item', `${file} row`, { origin: `${file}/${i}`, photos: [i] }),
  );
  const nodes: StagedNode[] = [{ key: file, parentKey: null, type: 'group', name: file, origin: file }];
  for (const { name, origin, photos } of items) {
    const photo = await staging.addPhoto(fakePhoto(photos[0]));
    nodes.push({ key: origin, parentKey: file, type: 'item', name, origin, photos: [photo] });
  }
  await staging.add(nodes);
  return { staging, group: modelNode('', 'group', file, { origin: file, children: items }) };
}

/** The store chooses the ids of staged nodes. */
async function learnIds(store: Store, node: ModelNode, id: string) {
  node.id = id;
  for (const type of ['group', 'item'] as const) {
    const found = await childIds(store, id, type);
    for (const [i, child] of childrenOf(node, type).entries()) await learnIds(store, child, found[i]);
  }
}

type Action = (world: World) => Promise<Undoable | void>;

/** Each does one thing to the store and the same to the model. The number says how often. */
export const ACTIONS: Record<string, [weight: number, Action]> = {
  newGroup: [8, async (world) => void (await addGroup(world, anyGroup(world)))],

  nestDeeply: [
    1,
    async (world) => {
      let parent = anyGroup(world);
      for (let level = 0; parent && level < MAX_DEPTH / 2; level++) parent = await addGroup(world, parent);
    },
  ],

  newItem: [
    16,
    async (world) => {
      const parent = anyGroup(world);
      const { seeds, photos } = await somePhotos(world);
      const draft = newDraft(parent.id, anyName(world), { photos, tags: TAGS.filter(() => world.random.chance(0.3)) });
      await Promise.all(Array.from({ length: world.random.pick([1, 1, 2]) }, () => saveItem(world.store, draft)));
      parent.children.push(modelNode(draft.id, 'item', draft.name, { tags: draft.tags, photos: seeds }));
    },
  ],

  edit: [
    6,
    async (world) => {
      const item = world.random.pick(world.model.live('item'));
      if (!item) return;
      const draft = await draftOf(world.store, item.id);
      const { seeds, photos } = await somePhotos(world);
      const kept = [...item.photos.keys()]
        .filter(() => world.random.chance(0.6))
        .reverse()
        .slice(0, 5);
      item.name = anyName(world);
      item.photos = [...seeds, ...kept.map((i) => item.photos[i])];
      await saveItem(world.store, {
        ...draft,
        name: item.name,
        photos: [...photos, ...kept.map((i) => draft.photos[i])],
      });
    },
  ],

  sharePhoto: [
    2,
    async ({ store, model, random }) => {
      const [from, to] = [random.pick(model.live('item')), random.pick(model.live('item'))];
      if (from === to || from.photos.length === 0 || to.photos.length >= 10) return;
      await addPhotosToItem(store, to.id, [(await getImages(store, from.id))[0]]);
      to.photos.push(from.photos[0]);
    },
  ],

  rename: [
    3,
    async (world) => {
      const [node] = someNodes(world);
      if (node) await renameNode(world.store, node.id, (node.name = anyName(world)));
    },
  ],

  tag: [
    3,
    async (world) => {
      const [nodes, tag] = [someNodes(world), world.random.pick(TAGS)];
      for (const node of nodes) if (node.type === 'item' && !node.tags.includes(tag)) node.tags = [...node.tags, tag];
      return { undo: await addTags(world.store, ids(nodes), [tag]) };
    },
  ],

  reorder: [
    8,
    async (world) => {
      const [node] = someNodes(world);
      if (!node) return undefined;
      const parent = world.model.detach(node);
      const index = world.random.below(childrenOf(parent, node.type).length + 1);
      world.model.place(node, parent, index);
      return { undo: await reorderNode(world.store, node.id, index) };
    },
  ],

  wearOutOneGap: [
    1,
    async (world) => {
      const parent = anyGroup(world);
      for (let drop = 0; drop < 22 && childrenOf(parent, 'item').length >= 3; drop++) {
        const node = childrenOf(parent, 'item').at(-1);
        world.model.place(node, world.model.detach(node), 1);
        await reorderNode(world.store, node.id, 1);
      }
    },
  ],

  move: [
    12,
    async (world) => {
      const { store, model } = world;
      const [chosen, target] = [someNodes(world), anyGroup(world)];
      const nodes = model.topmost(chosen).filter((node) => model.parentOf(node) !== target);
      const allowed = nodes.every((node) => model.accepts(target, node));
      assert.equal((await moveProblem(store, ids(chosen), target.id)) === null, allowed);
      if (!allowed) return assert.rejects(moveNodes(store, ids(chosen), target.id), UserError);
      for (const node of nodes) model.detach(node);
      target.children.push(...nodes);
      return { undo: await moveNodes(store, ids(chosen), target.id) };
    },
  ],

  sort: [
    2,
    async (world) => {
      const group = anyGroup(world);
      group.children.sort((a, b) => a.name.localeCompare(b.name, 'en'));
      return { undo: await sortGroup(world.store, group.id, 'name', 'en') };
    },
  ],

  delete: [
    7,
    async (world) => {
      const nodes = someNodes(world);
      world.model.delete(nodes);
      return { undo: await trashNodes(world.store, ids(nodes)) };
    },
  ],

  restore: [
    4,
    async ({ store, model, random }) => {
      if (model.trash.length === 0) return;
      const { node, parentId } = model.takeFromTrash(random.pick(model.trash).node.id);
      await restoreNodes(store, [node.id]);
      const parent = model.find(parentId);
      // Its old neighbours may have moved since, so the store may choose the place among them.
      if (model.accepts(parent, node)) model.place(node, parent, await indexInGroup(store, node.id));
      else model.root.children.push(...(height(node) > MAX_DEPTH ? node.children : [node]));
    },
  ],

  purge: [
    3,
    async ({ store, model, random }) => {
      if (model.trash.length === 0) return;
      if (random.chance(0.8)) return purgeNodes(store, [model.takeFromTrash(random.pick(model.trash).node.id).node.id]);
      model.trash = [];
      return emptyTrash(store);
    },
  ],

  import: [
    3,
    async (world) => {
      const { store, model } = world;
      const { staging, group } = await stageFile(world, { mode: 'add', parentId: model.root.id });
      const matches = (node: ModelNode) => model.live().filter((other) => other.origin === node.origin);
      // With two live copies of a group, either may take the new rows.
      if (world.random.chance(0.2) || matches(group).length > 1) return staging.discard();
      const { undo, topIds } = await staging.publish();
      const [present] = matches(group);
      group.children = group.children.filter((item) => matches(item).length === 0);
      const added = present ? group.children : [group];
      assert.equal(topIds.length, added.length);
      for (const [i, node] of added.entries()) await learnIds(store, node, topIds[i]);
      (present ?? model.root).children.push(...added);
      return { undo, revert: () => model.delete(added) };
    },
  ],

  replace: [
    0.5,
    async (world) => {
      const { store, model } = world;
      const { staging, group } = await stageFile(world, { mode: 'replace', replacedName: 'replaced' });
      const { undo } = await staging.publish();
      const [oldRootId, root] = [model.root.id, modelNode('', 'group', '', { children: [group] })];
      await learnIds(store, root, (await getSettings(store)).rootId);
      model.replaceRoot(root, 'replaced');
      return { undo, revert: () => model.replaceRoot(model.takeFromTrash(oldRootId).node, 'replaced') };
    },
  ],

  keepDraft: [
    2,
    async (world) => {
      const { seeds, photos } = await somePhotos(world);
      const draft = newDraft(anyGroup(world).id, 'draft', { photos });
      await keepDraft(world.store, draft);
      world.model.drafts.push({ id: draft.id, photos: seeds });
    },
  ],

  endDraft: [
    2,
    async ({ store, model, random }) => {
      const kept = model.drafts.shift();
      if (!kept) return;
      if (random.chance(0.4)) return discardDraft(store, kept.id);
      const draft = await getDraft(store, kept.id);
      await saveItem(store, draft);
      (model.find(draft.parentId) ?? model.root).children.push(
        modelNode(kept.id, 'item', 'draft', { photos: kept.photos }),
      );
    },
  ],

  index: [
    4,
    async ({ store }) => {
      for (const { id } of await pendingImages(store, 3)) {
        assert(await beginAttempt(store, id));
        assert(await saveFeatures(store, id, 2, { vector: new Uint8Array(4), detail: new Uint8Array(8) }));
      }
    },
  ],

  search: [
    5,
    async (world) => {
      const within = anyGroup(world);
      const word = world.random.pick([...WORDS, ...TAGS]).slice(world.random.below(3));
      const { hits } = await searchText(world.store, word, { withinGroupId: within.id }).next(10_000);
      const expected = subtree(within)
        .slice(1)
        .filter((node) => [node.name, ...node.tags].some((text) => text.includes(word)));
      assertSame(hits.map((hit) => hit.node.id).sort(), ids(expected).sort(), 'the hits');
    },
  ],
};
