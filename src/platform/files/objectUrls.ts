/** Enough for several screens of thumbnails, so that scrolling back shows them at once. */
const IDLE_BYTES = 8 * 1024 * 1024;

interface Entry {
  viewers: Set<() => void>;
  url?: string;
  bytes: number;
}

export interface ObjectUrls {
  get(name: string): string | undefined;
  /** Keeps the file's URL alive until the returned function is called. */
  hold(name: string, onReady: () => void): () => void;
}

/** One object URL for each file on screen. Those that nothing shows are revoked, longest unused first. */
export function createObjectUrls(read: (name: string) => Promise<Blob>, idleLimit: number = IDLE_BYTES): ObjectUrls {
  const entries = new Map<string, Entry>();
  const idle = new Map<string, Entry>();
  let idleBytes = 0;

  function load(name: string): Entry {
    const entry: Entry = { viewers: new Set(), bytes: 0 };
    entries.set(name, entry);
    read(name).then(
      (blob) => {
        if (entries.get(name) !== entry) return;
        entry.url = URL.createObjectURL(blob);
        entry.bytes = blob.size;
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
      URL.revokeObjectURL(old.url!);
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
