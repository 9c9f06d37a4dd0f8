import { preferWhenEqual } from './accelerate';

const tensor = (value) => ({ out: { data: Float32Array.of(1, value), dims: [2] } });
const settle = () => new Promise((resolve) => setTimeout(resolve));

let clock = 0;
beforeEach(() => jest.spyOn(performance, 'now').mockImplementation(() => clock));
afterEach(() => jest.restoreAllMocks());

const session = (value, ms) => ({
  run: jest.fn(async () => {
    clock += ms;
    return tensor(value);
  }),
});

async function afterTrial(loadGpu) {
  const chosen = preferWhenEqual(loadGpu(), session(2, 100));
  await settle();
  expect(await chosen.run({})).toEqual(tensor(2));
  await settle();
  return chosen;
}

it('moves to a GPU that is faster and agrees, and back at its first error', async () => {
  const gpu = session(2.0001, 10);
  const chosen = await afterTrial(async () => gpu);
  expect(await chosen.run({})).toEqual(tensor(2.0001));
  gpu.run.mockRejectedValueOnce(new Error('device lost'));
  expect(await chosen.run({})).toEqual(tensor(2));
  await settle();
  expect(await chosen.run({})).toEqual(tensor(2));
});

it.each([
  ['disagrees', async () => session(2.1, 10)],
  ['gives NaN', async () => session(NaN, 10)],
  ['is slower', async () => session(2.0001, 500)],
  ['does not load', () => Promise.reject(new Error('offline'))],
])('stays on the CPU when the GPU %s', async (_, loadGpu) => {
  const chosen = await afterTrial(loadGpu);
  expect(await chosen.run({})).toEqual(tensor(2));
});
