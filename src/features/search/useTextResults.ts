import { useIsFocused } from 'expo-router';
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { createSerial } from '@/core/serial';
import { searchText } from '@/data/search/textSearch';
import { useStore } from '@/features/app/services';
import { showError } from '@/ui/feedback';
import { useScreenful } from './rowStyles';
import type { TextRowHit } from './TextRow';

const PAGE = 40;

export interface TextResults {
  /** Changes when the question does, and not when the same one is asked again. */
  question: string;
  query: string;
  hits: TextRowHit[];
  done: boolean;
}

interface Request {
  query: string;
  tag?: string;
  withinGroupId?: string;
}

/**
 * The hits for the latest request. The last ones stay until the next arrive, and requests that were typed over while
 * they waited are never run. Undefined when nothing is asked.
 */
export function useTextResults({ query, tag, withinGroupId }: Request): { results?: TextResults; loadMore(): void } {
  const store = useStore();
  const focused = useIsFocused();
  const [inTurn] = useState(createSerial);
  const [results, setResults] = useState<TextResults>();
  const [revision, setRevision] = useState(0);
  const shown = useRef<TextResults>(undefined);
  const more = useRef<() => void>(undefined);
  const screenful = useScreenful();
  const firstCount = useEffectEvent(() => screenful);
  const asked = query.trim() !== '' || tag !== undefined;
  if (!asked && results) setResults(undefined);

  // Undo can bring back a deleted hit while the list is in view.
  useEffect(() => {
    if (!focused) return undefined;
    const subscription = store.changes$.subscribe(({ nodes }) => nodes && setRevision((count) => count + 1));
    return () => subscription.unsubscribe();
  }, [store, focused]);

  useEffect(() => {
    if (!asked || !focused) return undefined;
    const question = JSON.stringify([query, tag, withinGroupId]);
    const cursor = searchText(store, query, { tag, withinGroupId });
    let current = true;
    let idle = false;
    const load = (before: TextRowHit[], count: number): void => {
      idle = false;
      inTurn(async () => {
        if (!current) return;
        const { hits, done } = await cursor.next(count);
        if (!current) return;
        shown.current = { question, query, hits: [...before, ...hits], done };
        idle = !done;
        setResults(shown.current);
      }).catch(showError);
    };
    // The same question again fills as many rows as before, so that the list keeps its place.
    load([], Math.max(firstCount(), shown.current?.question === question ? shown.current.hits.length : 0));
    more.current = () => void (current && idle && load(shown.current!.hits, PAGE));
    return () => void (current = false);
  }, [store, inTurn, asked, focused, revision, query, tag, withinGroupId]);

  return { results, loadMore: useCallback(() => more.current?.(), []) };
}
