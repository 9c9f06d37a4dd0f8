import { useLingui } from '@lingui/react/macro';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import { useMemo, type ReactElement } from 'react';
import { defer } from 'rxjs';
import { findByLink, getPath } from '@/data/queries';
import type { Store } from '@/data/store';
import { useStore } from '@/features/app/services';
import { shortPath } from '@/features/nodes/shortPath';
import { Notice } from '@/ui/Notice';
import { useLive } from '@/ui/useLive';

async function findSaved(store: Store, link: string, itemId: string): Promise<{ name: string; place: string } | null> {
  const other = link ? (await findByLink(store, link)).find((node) => node.id !== itemId) : undefined;
  return other ? { name: other.name, place: shortPath(await getPath(store, other.parentId)) } : null;
}

export function SavedLinkNotice({ link, itemId }: { link: string; itemId: string }): ReactElement | null {
  const { t } = useLingui();
  const store = useStore();
  const saved = useLive(useMemo(() => defer(() => findSaved(store, link, itemId)), [store, link, itemId]));
  if (!saved) return null;
  const { name, place } = saved;
  return <Notice glyph={BookmarkCheck} message={t`This link is already saved in ${place}, as “${name}”.`} />;
}
