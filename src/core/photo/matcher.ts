import type { Pixels } from '../ports/imaging';
import type { TaskOptions } from '../task';

export interface PhotoFeatures {
  /** Short and of one length for each matcher. Only these stay in memory. */
  vector: Uint8Array;
  /** The rest, read for candidates only. May be empty. */
  detail: Uint8Array;
}

/** How a search reaches the saved photos that it shortlists. */
export interface Candidates {
  /** The item of each image, or null where it must not be listed (deleted, or outside the searched group). */
  itemsOf(imageIds: string[]): Promise<(string | null)[]>;
  /** Null where the image has gone since. */
  detailsOf(imageIds: string[]): Promise<(Uint8Array | null)[]>;
}

export interface PhotoMatch {
  itemId: string;
  /** The item's best image. */
  imageId: string;
  /** From 0 to 1. It depends on the two photos alone. */
  score: number;
}

export interface Matcher {
  /** Photos are shrunk, never enlarged, to this long edge before they are passed in. */
  readonly inputEdge: number;
  describe(photo: Pixels): Promise<PhotoFeatures>;
  /** Makes saved photos searchable. `vectors` holds one vector for each id, end to end. Known ids are replaced. */
  remember(imageIds: string[], vectors: Uint8Array): void;
  forget(imageIds: string[]): void;
  /** The best items, best first, at most 50, before any threshold. */
  search(photo: Pixels, candidates: Candidates, options?: TaskOptions): Promise<PhotoMatch[]>;
}
