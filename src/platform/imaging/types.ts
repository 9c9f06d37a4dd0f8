import type { PickedPhoto, Pixels, PreparedPhoto, Region } from '@/core/ports/imaging';

export interface Imaging {
  /** Rejects with a UserError that names the file. */
  preparePhoto(picked: PickedPhoto): Promise<PreparedPhoto>;
}

/** A stored photo, or a part of it, shrunk (never enlarged) to a long edge. */
export type ReadPixels = (file: string, edge: number, region?: Region) => Promise<Pixels>;
