import type { Candidates, PhotoFeatures, PhotoMatch } from '../photo/matcher';
import type { TaskOptions } from '../task';
import type { Region } from './imaging';

/** Known without loading a matcher. */
export const ALGO_VERSIONS = { basic: 1, learned: 2 } as const;

export type MatcherKind = keyof typeof ALGO_VERSIONS;

export interface PhotoQuery {
  file: string;
  region?: Region;
}

/** A `Matcher` that takes stored photos by their file names, and may live on another thread. One call at a time. */
export interface FileMatcher {
  describe(file: string): Promise<PhotoFeatures>;
  /** May take over the buffer of `vectors`. */
  remember(imageIds: string[], vectors: Uint8Array): Promise<void>;
  forget(imageIds: string[]): Promise<void>;
  search(query: PhotoQuery, candidates: Candidates, options?: TaskOptions): Promise<PhotoMatch[]>;
  /** Describes a drawn picture. Rejects when the matcher itself is broken. */
  selfTest(): Promise<void>;
  /** Frees its memory. */
  close(): Promise<void>;
}

export interface MatchingEngine {
  /** A new matcher that remembers nothing yet. Rejects when the model is absent or cannot load. */
  open(kind: MatcherKind): Promise<FileMatcher>;
}

/** The photo is at fault, not the matcher. */
export class UnreadablePhoto extends Error {
  override name = 'UnreadablePhoto';
}

/** By name, because an error that comes from a worker has lost its class. */
export function isUnreadablePhoto(error: unknown): boolean {
  return error instanceof Error && error.name === 'UnreadablePhoto';
}
