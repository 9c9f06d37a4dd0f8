/** Addresses hold ids only: a browser keeps them in its history, which may be synced. */
export function groupAddress(groupId: string, rootId: string, highlightId?: string): string {
  const path = groupId === rootId ? '/' : `/group/${encodeURIComponent(groupId)}`;
  return highlightId ? `${path}?highlight=${encodeURIComponent(highlightId)}` : path;
}

export function itemAddress(itemId: string): string {
  return `/item/${encodeURIComponent(itemId)}`;
}

export function viewerAddress(itemId: string, photoIndex: number): string {
  return `/photos/${encodeURIComponent(itemId)}?at=${photoIndex}`;
}

export function searchAddress(originGroupId: string): string {
  return `/search?from=${encodeURIComponent(originGroupId)}`;
}
