import type { TreeNode } from '@/core/records';
import { createSerial } from '@/core/serial';
import { createPacer } from '@/core/task';
import { matchedField, type TextField } from '@/core/text/fields';
import { queryWords } from '@/core/text/fold';

import type { Store } from '../store';
import { locate } from '../tree/locate';
import { rankedIds, type TextFilter } from './rankedIds';

export interface TextHit {
  node: TreeNode;
  /** The groups that hold it, top level first. */
  path: TreeNode[];
  field: TextField;
}

export interface TextCursor {
  /** The next `count` hits. There are fewer only at the end, and then `done` is set. */
  next(count: number): Promise<{ hits: TextHit[]; done: boolean }>;
}

/** Finds groups and items that hold every word of the query. Nothing is read until the cursor is asked. */
export function searchText(store: Store, query: string, filter: TextFilter = {}): TextCursor {
  const words = queryWords(query);
  const batches = rankedIds(store.sql, query, filter);
  const seen = new Set<string>();
  const inTurn = createSerial();
  let waiting: string[] = [];
  let exhausted = false;

  async function readMore(pace: () => Promise<void>): Promise<void> {
    const batch = await batches.next();
    if (batch.done) {
      exhausted = true;
      return;
    }
    const unseen = batch.value.filter((id) => !seen.has(id));
    for (const id of unseen) seen.add(id);
    waiting = waiting.concat(unseen);
    await pace();
  }

  async function next(count: number): Promise<{ hits: TextHit[]; done: boolean }> {
    const pace = createPacer();
    const hits: TextHit[] = [];
    while (hits.length < count) {
      const wanted = count - hits.length;
      while (waiting.length < wanted && !exhausted) await readMore(pace);
      if (waiting.length === 0) break;
      for (const found of await locate(store, waiting.splice(0, wanted))) {
        if (found) hits.push({ ...found, field: words.length > 0 ? matchedField(found.node, words) : 'tags' });
      }
    }
    return { hits, done: exhausted && waiting.length === 0 };
  }

  return { next: (count) => inTurn(() => next(count)) };
}
