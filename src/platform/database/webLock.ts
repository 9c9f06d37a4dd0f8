export const LOCK_NAME = 'collection-database';

export type Release = () => void;

/** The Web Lock that lets one tab hold the database. Null when the options made the request give up. */
export function requestLock(options: LockOptions): Promise<Release | null> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(LOCK_NAME, options, (lock) => (lock ? new Promise<void>(resolve) : resolve(null)))
      .catch((error: unknown) => (options.signal?.aborted ? resolve(null) : reject(error)));
  });
}
