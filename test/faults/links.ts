import { beginStaging, type StagedNode } from '@/data/actions/staging';
import type { Store } from '@/data/store';

export function links(count: number, fields: Partial<StagedNode> = {}): StagedNode[] {
  return Array.from({ length: count }, (_, i) => ({
    key: `${i}`,
    parentKey: null,
    type: 'item',
    name: `Link ${i}`,
    ...fields,
  }));
}

/** Many items at once, as an import adds them. */
export async function addLinks(store: Store, parentId: string, count: number, fields?: Partial<StagedNode>) {
  const staging = await beginStaging(store, { mode: 'add', parentId });
  await staging.add(links(count, fields));
  await staging.publish();
}
