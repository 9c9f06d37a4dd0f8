/** Each outgoing file has a folder of its own in here, named by the time at which it was begun. */
export const OUTGOING_FOLDER = 'outgoing';

/** A download or an upload reads the file after the app has let go of it. */
const KEEP_MS = 6 * 60 * 60 * 1000;

export function isExpired(folderName: string): boolean {
  return Math.abs(Date.now() - Number(folderName)) > KEEP_MS;
}
