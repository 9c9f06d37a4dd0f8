import type { OpenGraph } from '../../ports/inference';
import { createPacer, stopIfCancelled } from '../../task';
import type { Candidates, Matcher, PhotoMatch } from '../matcher';
import { bestItems, MAX_RESULTS, shortlist } from '../ranking';
import { VectorTable } from '../vectorTable';
import { packDetail, unpackDetail } from './detail';
import { queryFeatures, savedFeatures } from './features';
import { openGraphs } from './graphs';
import { observe } from './observe';
import { scan } from './scan';
import { scorePair } from './score';
import { INPUT_EDGE, VECTOR_LENGTH } from './sizes';
import { QUERY_VIEWS, SAVED_VIEWS } from './views';

/** Items with several photos may bring more candidates than there are results, up to this many. */
const MOST_CANDIDATES = 70;
const DETAILS_PER_READ = 10;

/** Progress is in hundredths: the encoder's passes take this many, and the comparisons the rest. */
const ENCODING = 70;

/** Every item's best image, and then as many of their other images as there is time for. */
function thinned(listed: PhotoMatch[]): PhotoMatch[] {
  const firsts = bestItems(listed);
  return [...firsts, ...listed.filter((match) => !firsts.includes(match))].slice(0, MOST_CANDIDATES);
}

/** Asks for every batch at once, so that the database reads while the first ones are compared. */
function withDetails(
  listed: PhotoMatch[],
  candidates: Candidates,
): Promise<(PhotoMatch & { detail: Uint8Array | null })[]>[] {
  return Array.from({ length: Math.ceil(listed.length / DETAILS_PER_READ) }, (_, index) => {
    const batch = listed.slice(index * DETAILS_PER_READ, (index + 1) * DETAILS_PER_READ);
    const read = candidates
      .detailsOf(batch.map(({ imageId }) => imageId))
      .then((details) => batch.map((match, i) => ({ ...match, detail: details[i] })));
    // A search that stops early never awaits the later reads.
    read.catch(() => undefined);
    return read;
  });
}

/** Version 2. `docs/photo-search.md` describes the method. */
export async function createLearnedMatcher(open: OpenGraph): Promise<Matcher> {
  const graphs = await openGraphs(open);
  const table = new VectorTable(VECTOR_LENGTH);
  return {
    inputEdge: INPUT_EDGE,
    async describe(photo) {
      const features = await savedFeatures(graphs.embed, await observe(graphs, photo, SAVED_VIEWS));
      return { vector: new Uint8Array(features.view.vector.buffer), detail: packDetail(features) };
    },
    remember: (imageIds, vectors) => table.remember(imageIds, vectors),
    forget: (imageIds) => table.forget(imageIds),

    async search(photo, candidates, { signal, onProgress } = {}) {
      const pace = createPacer(signal);
      const advance = (done: number) => {
        onProgress?.(Math.round(done), 100);
        return pace();
      };
      await advance(0);
      const seen = await observe(graphs, photo, QUERY_VIEWS, (passes) =>
        advance((ENCODING * passes) / QUERY_VIEWS.turns),
      );
      const query = await queryFeatures(graphs.embed, seen);
      const scores = await scan(graphs, query, table.chunks, signal);
      const listed =
        query.clarity > 0 ? thinned(await shortlist(table.imageIds, scores, MAX_RESULTS, candidates, signal)) : [];

      const matches: PhotoMatch[] = [];
      for (const batch of withDetails(listed, candidates)) {
        for (const { detail, ...match } of await batch) {
          stopIfCancelled(signal);
          const saved = detail && unpackDetail(detail);
          if (saved) matches.push({ ...match, score: await scorePair(graphs, query, saved) });
        }
        onProgress?.(Math.round(ENCODING + ((100 - ENCODING) * matches.length) / listed.length), 100);
      }
      onProgress?.(100, 100);
      return bestItems(matches);
    },
  };
}
