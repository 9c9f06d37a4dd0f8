/** Enough for several screens of thumbnails, so that scrolling back shows them at once. */
const IDLE_BYTES = 8 * 1024 * 1024;

interface Entry {
  viewers: Set<() => void>;
  url?: string;
  bytes: number;
}

export interface UrlSource {
  open(name: string): Promise<{ url: string; bytes: number }>;
  revoke(url: string): void;
}

export interface ObjectUrls {
  get(name: string): string | undefined;
  /** Keeps the file's URL alive until the returned function is called. */
  hold(name: string, onReady: () => void): () => void;
}

/** One object URL for each file on screen. Those that nothing shows are revoked, longest unused first. */
export function createObjectUrls(source: UrlSource, idleLimit: number = IDLE_BYTES): ObjectUrls {
  const entries = new Map<string, Entry>();
  const idle = new Map<string, Entry>();
  let idleBytes = 0;

  function load(name: string): Entry {
    const entry: Entry = { viewers: new Set(), bytes: 0 };
    entries.set(name, entry);
    source.open(name).then(
      (opened) => {
        if (entries.get(name) !== entry) return source.revoke(opened.url);
        Object.assign(entry, opened);
        for (const notify of entry.viewers) notify();
      },
      // A file that cannot be read keeps its placeholder, and is tried again when it is next shown.
      () => {},
    );
    return entry;
  }

  function retire(name: string, entry: Entry): void {
    if (!entry.url) return void entries.delete(name);
    idle.set(name, entry);
    idleBytes += entry.bytes;
    for (const [oldName, old] of idle) {
      if (idleBytes <= idleLimit) break;
      source.revoke(old.url!);
      idle.delete(oldName);
      entries.delete(oldName);
      idleBytes -= old.bytes;
    }
  }

  return {
    get: (name) => entries.get(name)?.url,
    hold(name, onReady) {
      const entry = entries.get(name) ?? load(name);
      if (idle.delete(name)) idleBytes -= entry.bytes;
      entry.viewers.add(onReady);
      return () => {
        entry.viewers.delete(onReady);
        if (entry.viewers.size === 0) retire(name, entry);
      };
    },
  };
}
