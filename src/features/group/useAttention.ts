import { useEffect, useState } from 'react';
import type { TreeNode } from '@/core/records';
import type { Reveal } from './list/useLines';

const HIGHLIGHT_MS = 2000;

interface Attention {
  reveal: Reveal | null;
  highlightedId: string | null;
  /** The next node that the group gains is scrolled into view. */
  expectAddition: () => void;
  follow: (position: number) => void;
}

/** Which row the list should show: a search result for two seconds, or the one just added or moved. */
export function useAttention(
  group: TreeNode,
  result: { id: string; position: number } | null,
  shown: boolean,
): Attention {
  const [reveal, setReveal] = useState<Reveal | null>(result);
  const [highlightedId, setHighlightedId] = useState(result?.id ?? null);
  const [before, setBefore] = useState<TreeNode | null>(null);

  useEffect(() => {
    const timer = shown ? setTimeout(() => setHighlightedId(null), HIGHLIGHT_MS) : undefined;
    return () => clearTimeout(timer);
  }, [shown]);

  if (shown && before && (before.groupCount !== group.groupCount || before.itemCount !== group.itemCount)) {
    setBefore(null);
    if (group.groupCount > before.groupCount) setReveal({ position: before.groupCount });
    else if (group.itemCount > before.itemCount) setReveal({ position: group.groupCount + before.itemCount });
  }

  return {
    reveal,
    highlightedId,
    expectAddition: () => setBefore(group),
    follow: (position) => setReveal({ position }),
  };
}
