export type Jobs = typeof import('@/data/transfer/jobs');

/** The parsers and the ZIP code are loaded when they are first needed. */
export function loadJobs(): Promise<Jobs> {
  return import('@/data/transfer/jobs');
}
