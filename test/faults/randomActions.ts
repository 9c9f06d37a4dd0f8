import { join } from 'node:path';

import { UserError } from '@/core/errors';
import { TRASH_DAYS } from '@/core/limits';
import type { ItemImage, TreeNode } from '@/core/records';
import { DAY_MS } from '@/core/tree/trashClock';
import { listDrafts } from '@/data/actions/drafts';
import { getTrash } from '@/data/actions/trash';
import type { Undo } from '@/data/actions/undo';
import { getImages, getNode, getTotals, walkTree } from '@/data/queries';
import { getSettings } from '@/data/settings';
import type { Store } from '@/data/store';

import { memoryFiles } from '../store';
import { checkRecovery, inScratchFolder, openWithoutSyncing, seededRandom, TODAY, type Outcome } from './harness';
import { assertSame, checkInvariants } from './invariants';
import { childrenOf, Model, modelNode, subtree, type ModelNode } from './model';
import { ACTIONS, type World } from './modelActions';

const ACTIONS_PER_COLLECTION = 1000;
const COMPARE_EVERY = 5;

async function seedOf(store: Store, photo: { file: string }): Promise<number> {
  return Number(
    Buffer.from(await store.files.read(photo.file))
      .toString()
      .split(' ')
      .at(-1),
  );
}

async function readSubtree(store: Store, top: TreeNode): Promise<ModelNode> {
  const convert = async ({ id, type, name, tags, origin }: TreeNode, images: ItemImage[]) =>
    modelNode(id, type, name, { tags, origin, photos: await Promise.all(images.map((image) => seedOf(store, image))) });
  const line = [await convert(top, top.thumbFile ? await getImages(store, top.id) : [])];
  if (top.type === 'item') return line[0];
  for await (const { node, depth, images } of walkTree(store, top.id)) {
    line[depth] = await convert(node, images);
    line[depth - 1].children.push(line[depth]);
  }
  return line[0];
}

/** The store's state in the model's terms. */
async function readModel(store: Store): Promise<Model> {
  const model = new Model(await readSubtree(store, await getNode(store, (await getSettings(store)).rootId)));
  for (const { node, daysLeft } of await getTrash(store, { offset: 0, limit: 10_000 })) {
    const [stored] = await store.table('nodes').findDocumentsById([node.id], false);
    const parentId = stored.deletedFrom.parentId === ':live' ? null : stored.deletedFrom.parentId;
    model.trash.unshift({ node: await readSubtree(store, node), parentId, days: TRASH_DAYS - daysLeft });
  }
  for (const { id, photos } of await listDrafts(store)) {
    model.drafts.unshift({ id, photos: await Promise.all(photos.map((photo) => seedOf(store, photo))) });
  }
  return model;
}

function outline(node: ModelNode) {
  const children = [...childrenOf(node, 'group'), ...childrenOf(node, 'item')].map(outline);
  return [node.id, node.type, node.name, node.tags, node.photos, node.origin, children];
}

function describe({ root, trash, drafts }: Model) {
  const entries = trash.map(({ node, parentId, days }) => ({ node: outline(node), parentId, days }));
  return { root: outline(root), trash: entries.sort((a, b) => a.node[0].localeCompare(b.node[0])), drafts };
}

async function compare({ store, model }: World) {
  assertSame(describe(await readModel(store)), describe(model), 'the collection');
  const { items, groups } = await getTotals(store);
  assertSame([items, groups], [model.live('item').length, model.live('group').length], 'the totals');
}

/** An Undo long after its action may do less, or refuse. It must lose nothing and break nothing. */
async function undoLate(world: World, undo: Undo) {
  const everything = ({ root, trash }: Model) =>
    [root, ...trash.map((entry) => entry.node)]
      .flatMap(subtree)
      .filter((node) => node.type === 'item')
      .map((item) => [item.id, item.photos])
      .sort();
  await compare(world);
  await undo().catch((error) => (error instanceof UserError ? undefined : Promise.reject(error)));
  await checkInvariants(world.store);
  const after = await readModel(world.store);
  assertSame(everything(after), everything(world.model), 'the items after a late Undo');
  world.model = after;
}

async function runCollection(path: string, seed: number, actions: number, onAction: (name: string) => void) {
  const random = seededRandom(seed);
  const bag = Object.entries(ACTIONS).flatMap(([name, [weight]]) => Array<string>(weight * 2).fill(name));
  let now = TODAY;
  const options = { path, files: memoryFiles(), now: () => now };
  const store = await openWithoutSyncing(options);
  const world: World = { store, random, model: new Model(modelNode((await getSettings(store)).rootId, 'group', '')) };
  let oldUndos: Undo[] = [];

  async function restart() {
    await world.store.close();
    oldUndos = [];
    // Sometimes the clock is set years ahead, which must count as one day.
    const days = random.pick([2, 3, 6, 7, 4000]);
    now += days * DAY_MS;
    world.model.age(days > 7 ? 1 : days);
    world.store = await openWithoutSyncing(options);
    await checkRecovery(world.store);
  }

  async function act(name: string) {
    const before = world.model.copy();
    const done = await ACTIONS[name][1](world);
    if (!done) return;
    if (random.chance(0.75)) return void oldUndos.push(done.undo);
    await Promise.all([done.undo(), done.undo()]);
    if (done.revert) done.revert();
    else world.model = before;
  }

  try {
    for (let step = 1; step <= actions; step++) {
      const rare = random.below(100);
      const name = rare === 0 ? 'restart' : rare < 3 && oldUndos.length > 0 ? 'late undo' : random.pick(bag);
      onAction(name);
      if (name === 'restart') await restart();
      else if (name === 'late undo') await undoLate(world, oldUndos.splice(random.below(oldUndos.length), 1)[0]);
      else await act(name);
      if (step % COMPARE_EVERY === 0) await compare(world);
    }
    await restart();
    await compare(world);
  } finally {
    await world.store.close();
  }
}

/** Runs seeded random actions and restarts against both the store and a plain model, on a new collection each 1,000. */
export function tryRandomActions(actions: number): Promise<Outcome> {
  return inScratchFolder(async (folder) => {
    const outcome: Outcome = { tried: 0, losses: [] };
    for (let seed = 0; seed * ACTIONS_PER_COLLECTION < actions; seed++) {
      const names: string[] = [];
      const count = Math.min(ACTIONS_PER_COLLECTION, actions - seed * ACTIONS_PER_COLLECTION);
      await runCollection(join(folder, `${seed}.db`), seed, count, (name) => names.push(name)).catch((error) =>
        outcome.losses.push(
          `seed ${seed}, action ${names.length}, after ${names.slice(-COMPARE_EVERY)}: ${error.message}`,
        ),
      );
      outcome.tried += names.length;
    }
    return outcome;
  });
}
