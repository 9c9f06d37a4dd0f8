import { chunks } from '@/core/chunks';
import type { ImportedNode, ImportPlan } from '@/core/import/model';
import { originOf } from '@/core/import/origin';
import { createPacer, stopIfCancelled, type TaskOptions } from '@/core/task';
import { beginStaging, findPresent, type Published, type StagedNode } from '../actions/staging';
import { getSettings } from '../settings';
import type { Store } from '../store';

const BATCH_NODES = 5000;

/** How many of a file's groups and items the collection does not have yet. */
export async function countNew(store: Store, plan: ImportPlan, signal?: AbortSignal): Promise<Published['added']> {
  const pace = createPacer(signal);
  const counts = { groups: 0, items: 0 };
  for (const batch of chunks(plan.nodes, BATCH_NODES)) {
    const present = await findPresent(
      store,
      batch.map(({ origin }) => origin),
    );
    for (const { type, origin } of batch) if (!present.has(origin)) counts[type === 'group' ? 'groups' : 'items'] += 1;
    await pace();
  }
  return counts;
}

/** Adds a plan to the top level, or to a group of `groupName` there, with one write and one Undo. */
export async function importPlan(
  store: Store,
  plan: ImportPlan,
  { groupName }: { groupName: string | null },
  { signal, onProgress }: TaskOptions = {},
): Promise<Published> {
  const wrapper = groupName !== null && (await bringsNewTop(store, plan)) ? wrapperGroup(groupName) : null;
  const total = plan.nodes.length + (wrapper ? 1 : 0);
  let done = 0;

  function* nodes(): Generator<StagedNode> {
    if (wrapper) yield wrapper;
    for (const node of plan.nodes) yield toStaged(node, wrapper?.key ?? null);
  }

  const staging = await beginStaging(store, { mode: 'add', parentId: (await getSettings(store)).rootId });
  try {
    await staging.add(nodes(), { signal, onCommit: (count) => onProgress?.((done += count), total) });
    stopIfCancelled(signal);
    return await staging.publish();
  } finally {
    await staging.discard();
  }
}

/** Without this, the same file under another name would add an empty group. */
async function bringsNewTop(store: Store, plan: ImportPlan): Promise<boolean> {
  for (const batch of chunks(plan.nodes, BATCH_NODES)) {
    const origins = batch.filter(({ parent }) => !parent).map(({ origin }) => origin);
    if ((await findPresent(store, origins)).size < origins.length) return true;
  }
  return false;
}

function wrapperGroup(name: string): StagedNode {
  const origin = originOf(`file\n${name}`);
  return { key: origin, parentKey: null, type: 'group', name, origin };
}

function toStaged(node: ImportedNode, topKey: string | null): StagedNode {
  const { type, origin, parent, name, description, link, tags, fullText, createdAt } = node;
  const parentKey = parent?.origin ?? topKey;
  return { key: origin, parentKey, type, origin, name, description, link, tags, fullText, createdAt };
}
