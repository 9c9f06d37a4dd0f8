/** @jest-environment ./test/inferenceEnvironment.js */
import sharp from 'sharp';
import { Library } from '../../../../model/library';
import { loadPhoto } from '../../../../model/photos';
import { openGraph } from '../../../../model/runtime';
import { drawing, poster } from '../../../../test/drawings';
import { describeWithShared, sharedPath } from '../../../../test/shared';
import { Cancelled } from '../../errors';
import { THRESHOLDS } from '../sensitivity';
import { packDetail, unpackDetail } from './detail';
import { createLearnedMatcher } from './matcher';

jest.mock('onnxruntime-node', () => globalThis.onnxRuntimeOnHost);
jest.setTimeout(120_000);

const sessions = {};

/** Opens each graph once, and holds the matcher to what ONNX Runtime for phones needs of a tensor. */
async function open(graph) {
  const session = (sessions[graph] ??= await openGraph(graph));
  return {
    run(inputs) {
      const views = Object.keys(inputs).filter(
        (name) => inputs[name].data.byteLength < inputs[name].data.buffer.byteLength,
      );
      if (views.length > 0) throw new Error(`${graph} was given part of a buffer as ${views}`);
      return session.run(inputs);
    },
  };
}

const disc = (colour) => drawing(`<circle cx="320" cy="240" r="120" fill="${colour}"/>`);
const edited = async (picture, edit) => edit(sharp(await picture)).toBuffer();
const noise = {
  width: 640,
  height: 480,
  channels: 3,
  background: 'black',
  noise: { type: 'gaussian', mean: 8, sigma: 5 },
};
const features = {};
let library;

beforeAll(async () => {
  library = new Library(await createLearnedMatcher(open));
  const pictures = {
    one: poster(1),
    two: poster(2),
    red: disc('red'),
    blue: disc('blue'),
    black: drawing('', 'black'),
  };
  for (const [name, picture] of Object.entries(pictures)) {
    features[name] = await library.describe(await picture);
    library.add(name, features[name]);
  }
});

it.each([
  ['encoded again, on its side', 'one', () => edited(poster(1), (image) => image.jpeg({ quality: 40 })), 90],
  ['shrunk, upside down', 'two', () => edited(poster(2), (image) => image.resize(256)), 180],
  ['a plain shape', 'red', () => disc('red'), 270],
])('scores the same photo at least 99%%: %s', async (_, name, picture, turn) => {
  const [[first, score], [, next]] = await library.search(await picture(), turn);
  expect(first).toBe(name);
  expect(score).toBeGreaterThanOrEqual(0.99);
  expect(next).toBeLessThan(THRESHOLDS.strict);
});

it.each([
  ['in grayscale', (image) => image.grayscale()],
  ['askew, small and dark on a table', (image) => image.rotate(35, { background: '#865' }).resize(500).linear(0.4)],
])('finds a thing at Standard %s', async (_, edit) => {
  const [[first, score]] = await library.search(await edited(poster(1), edit));
  expect(first).toBe('one');
  expect(score).toBeGreaterThanOrEqual(THRESHOLDS.standard);
});

it.each([
  ['blank', () => drawing('')],
  ['black', () => drawing('', 'black')],
  ['lens-cap', () => sharp({ create: noise }).png().toBuffer()],
  ['one-pixel', () => edited(poster(1), (image) => image.resize(1, 1))],
  ['blurred-out', () => edited(poster(1), (image) => image.blur(20))],
])('matches nothing to a %s shot', async (_, picture) => {
  expect(await library.search(await picture())).toEqual([]);
});

it('gives a saved blank photo a score of 0, and every score a number, for a sliver of a query', async () => {
  const results = await library.search(await edited(poster(1), (image) => image.resize(640, 2, { fit: 'fill' })));
  expect(results.map(([, score]) => score >= 0 && score < THRESHOLDS.standard)).toEqual(Array(5).fill(true));
  expect(results.at(-1)).toEqual(['black', 0]);
});

it('keeps a photo in at most 110 KB, and reads back what it wrote', () => {
  const { vector, detail } = features.one;
  expect(unpackDetail(detail).places).toHaveLength(4 * 640);
  expect(vector.length + detail.length).toBeLessThanOrEqual(110_000);
  expect(Buffer.compare(packDetail(unpackDetail(detail)), detail)).toBe(0);
});

describe('among other photos', () => {
  let photo, matcher;
  const details = new Map();
  const candidates = {
    itemsOf: async (ids) => ids.map((id) => (id === 'hidden' ? null : id.split('#')[0])),
    detailsOf: async (ids) => ids.map((id) => details.get(id) ?? null),
  };
  const add = (id, { vector, detail }) => {
    details.set(id, detail);
    matcher.remember([id], vector);
  };

  beforeAll(async () => {
    photo = await loadPhoto(await edited(poster(1), (image) => image.rotate(20)), 640);
    matcher = await createLearnedMatcher(open);
  });

  it('gives the same score, lists items by their best image, and skips hidden, gone and damaged ones', async () => {
    add('mine#1', features.one);
    const [alone] = await matcher.search(photo, candidates);

    for (let i = 0; i < 1100; i++) add(`other${i}`, features.red);
    add('mine#2', features.two);
    add('hidden', features.one);
    add('forgotten', features.one);
    matcher.forget(['forgotten']);
    add('gone#1', { ...features.one, detail: null });
    add('damaged#1', { ...features.one, detail: features.one.detail.slice(0, 5000) });
    const progress = [];
    const results = await matcher.search(photo, candidates, {
      onProgress: (done, total) => progress.push(done / total),
    });

    expect(results[0]).toEqual(alone);
    expect(results.slice(1).map(({ itemId }) => itemId.slice(0, 5))).toEqual(Array(47).fill('other'));
    expect(progress).toEqual([...progress].sort((a, b) => a - b));
    expect(progress.at(-1)).toBe(1);
  });

  it('stops at the next step when cancelled', async () => {
    const controller = new AbortController();
    const onProgress = jest.fn((done) => done > 0 && controller.abort());
    await expect(matcher.search(photo, candidates, { signal: controller.signal, onProgress })).rejects.toBeInstanceOf(
      Cancelled,
    );
    expect(onProgress).toHaveBeenCalledTimes(2);
  });
});

describeWithShared('on real photos', () => {
  const file = (item, shot) => sharedPath('photos', item, `${shot}.jpg`);
  const items = [
    'objects/colorful_sneaker',
    'household/0025',
    'packages/tropicana-apple-juice',
    'packages/tropicana-golden-grapefruit',
  ];
  let real;

  beforeAll(async () => {
    real = new Library(await createLearnedMatcher(open));
    for (const item of items) real.add(item, await real.describe(file(item, 0)));
  });

  it('finds a sneaker from another photo, upside down and darkened, before another shoe', async () => {
    const [[first, score]] = await real.search(await edited(file(items[0], 1), (image) => image.linear(0.5)), 180);
    expect(first).toBe(items[0]);
    expect(score).toBeGreaterThanOrEqual(THRESHOLDS.standard);
  });

  it.each(items.slice(2))('tells %s from its look-alike', async (item) => {
    expect((await real.search(file(item, 1)))[0][0]).toBe(item);
  });
});
