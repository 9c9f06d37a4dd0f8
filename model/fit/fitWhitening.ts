import { embedView } from '@/core/photo/v2/features';
import { floatsOf } from '@/core/photo/v2/graphs';
import { dot } from '@/core/photo/v2/numbers';
import { PLACE_LENGTH, type Observation } from '@/core/photo/v2/observe';
import { RAW_DESCRIPTOR_LENGTH, TOKEN_LENGTH, WORD_LENGTH, WORDS } from '@/core/photo/v2/sizes';
import { embedGraph } from '../graphs/embed';
import { openSession } from '../runtime';
import { decodeWhitening, encodeWhitening, SHAPES, type Projection, type Whitening } from '../whitening';
import {
  crossProduct,
  flatten,
  meanOf,
  minus,
  principalAxes,
  scatterOf,
  toRows,
  transpose,
  unit,
  type Rows,
} from './algebra';

export interface ObservedItem {
  saved: Observation;
  queries: Observation[];
}

/** The principal axes, each divided by its variance to the given power. */
async function fitPlain(rows: Rows, columns: number, power: number): Promise<Projection> {
  const mean = meanOf(rows);
  const axes = principalAxes(await scatterOf(rows.map((row) => minus(row, mean)))).slice(0, columns);
  return {
    mean,
    axes: flatten(transpose(axes.map(({ value, axis }) => axis.map((x) => x / (value + 1e-7) ** power)))),
  };
}

const CHANGE_WEIGHT = 4;
const SHRINKAGE = 0.7;

/**
 * Whitens the rows, and above all the `changes` between two photos of one thing, such as a hand or a picture frame.
 * Shrinkage keeps it from trusting directions that these few photos happen not to use.
 */
async function fitFromPairs(rows: Rows, changes: Rows, columns: number): Promise<Projection> {
  const mean = meanOf(rows);
  const [spread, change] = [await scatterOf(rows.map((row) => minus(row, mean))), await scatterOf(changes)];
  const nuisance = principalAxes(spread.map((row, i) => row.map((value, j) => value + CHANGE_WEIGHT * change[i][j])));
  const floor = (SHRINKAGE * nuisance.reduce((sum, { value }) => sum + value, 0)) / nuisance.length;
  const evened = nuisance.map(({ value, axis }) => axis.map((x) => x / Math.sqrt(value + floor)));
  const basis = transpose(evened);
  const kept = principalAxes(await crossProduct(await crossProduct(spread, basis), basis)).slice(0, columns);
  return { mean, axes: flatten(await crossProduct(evened, transpose(kept.map(({ axis }) => axis)))) };
}

/** k-means by cosine, on the first numbers of the whitened descriptors. */
async function fitWords(descriptors: Rows, { mean, axes }: Projection): Promise<Float32Array> {
  const firstAxes = toRows(axes, axes.length / mean.length).map((row) => row.subarray(0, WORD_LENGTH));
  const heads = (await crossProduct(transpose(descriptors.map((row) => minus(row, mean))), firstAxes)).map(unit);
  let words = Array.from({ length: WORDS }, (_, i) => heads[Math.floor((i * heads.length) / WORDS)]);
  for (let round = 0; round < 20; round++) {
    const directions = words.map(unit);
    const members: Rows[] = words.map(() => []);
    for (const head of heads) {
      const cosines = directions.map((direction) => dot(direction, head));
      members[cosines.indexOf(Math.max(...cosines))].push(head);
    }
    words = members.map((rows, i) => (rows.length > 0 ? meanOf(rows) : words[i]));
  }
  return flatten(words);
}

const unfitted = ([rows, columns]: readonly number[]) => ({
  mean: new Float32Array(rows),
  axes: new Float32Array(rows * columns),
});

/** The result is rounded as the file rounds it. */
export async function fitWhitening(items: ObservedItem[]): Promise<Whitening> {
  const photos = items.flatMap(({ saved, queries }) => [saved, ...queries]);
  const sample = (rows: Rows, every: number) => rows.filter((_, i) => i % every === every - 1);
  const tokens = photos.flatMap(({ views }) => sample(toRows(views[0].tokens, TOKEN_LENGTH), 7));
  const descriptors = photos.flatMap(({ descriptors: all, places }) =>
    sample(toRows(all, RAW_DESCRIPTOR_LENGTH).slice(0, places.length / PLACE_LENGTH), 20),
  );
  const patch = await fitPlain(tokens, SHAPES.patch[1], 0.4);
  const descriptor = await fitPlain(descriptors, SHAPES.descriptor[1], 0.45);
  const local = { patch, descriptor, words: await fitWords(descriptors, descriptor) };

  const embed = await openSession(
    embedGraph({ ...local, gist: unfitted(SHAPES.gist), texture: unfitted(SHAPES.texture) }).encode(),
  );
  const [gists, textures, gistChanges, textureChanges]: Rows[] = [[], [], [], []];
  const summarize = async (seen: Observation) => {
    const outputs = await Promise.all(seen.views.map((view) => embedView(embed, seen, view)));
    const summary = { gists: outputs.map(({ gist }) => floatsOf(gist)), texture: floatsOf(outputs[0].texture) };
    gists.push(...summary.gists);
    textures.push(summary.texture);
    return summary;
  };
  for (const item of items) {
    const saved = await summarize(item.saved);
    for (const seen of item.queries) {
      const query = await summarize(seen);
      const changes = query.gists.map((gist) => minus(gist, saved.gists[0]));
      gistChanges.push(changes.reduce((least, change) => (dot(change, change) < dot(least, least) ? change : least)));
      textureChanges.push(minus(query.texture, saved.texture));
    }
  }
  const gist = await fitFromPairs(gists, gistChanges, SHAPES.gist[1]);
  const texture = await fitFromPairs(textures, textureChanges, SHAPES.texture[1]);
  return decodeWhitening(encodeWhitening({ ...local, gist, texture }));
}
