import type { Matcher, PhotoFeatures } from '@/core/photo/matcher';
import { createBasicMatcher } from '@/core/photo/v1/matcher';
import { createLearnedMatcher } from '@/core/photo/v2/matcher';
import { loadPhoto } from './photos';
import { openGraph } from './runtime';

export const openMatcher = async (version: number): Promise<Matcher> =>
  version === 1 ? createBasicMatcher() : createLearnedMatcher(openGraph);

type File = string | Buffer;

/** Saved photos in memory, one to an item, searched with the app's own matcher. */
export class Library {
  private readonly details = new Map<string, Uint8Array>();

  constructor(private readonly matcher: Matcher) {}

  async describe(file: File): Promise<PhotoFeatures> {
    return this.matcher.describe(await loadPhoto(file, this.matcher.inputEdge));
  }

  add(name: string, { vector, detail }: PhotoFeatures): void {
    this.details.set(name, detail);
    this.matcher.remember([name], vector);
  }

  async search(file: File, turnDegrees = 0): Promise<[name: string, score: number][]> {
    const matches = await this.matcher.search(await loadPhoto(file, this.matcher.inputEdge, turnDegrees), {
      itemsOf: async (names) => names,
      detailsOf: async (names) => names.map((name) => this.details.get(name) ?? null),
    });
    return matches.map(({ itemId, score }) => [itemId, score]);
  }
}
