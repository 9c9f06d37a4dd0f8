export type Serial = <T>(job: () => Promise<T>) => Promise<T>;

/** Returns a function that runs the jobs given to it one at a time, in order. */
export function createSerial(): Serial {
  let last: Promise<unknown> = Promise.resolve();
  return (job) => {
    const result = last.then(job);
    last = result.catch(() => {});
    return result;
  };
}
