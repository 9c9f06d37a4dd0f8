/** expo-sharing opens the app at this address. It names no screen: the share itself is collected separately. */
export const isShareLink = (url: string): boolean => /^[^/]+:\/\/expo-sharing\b/.test(url);

/** Tells the router to start at Home for a share, and to stay where it is when the app is already open. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string | null {
  if (!isShareLink(path)) return path;
  return initial ? '/' : null;
}
