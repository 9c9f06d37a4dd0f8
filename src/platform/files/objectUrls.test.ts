import { resolveObjectURL } from 'node:buffer';
import { createObjectUrls } from './objectUrls';

const settle = () => new Promise((resolve) => setTimeout(resolve));
const tenBytes = async () => ({ url: URL.createObjectURL(new Blob([new Uint8Array(10)])), bytes: 10 });
const sourceOf = (open) => ({ open, revoke: (url) => URL.revokeObjectURL(url) });

it('keeps what is on screen and the last few, and revokes the rest, however far a list scrolls', async () => {
  const urls = createObjectUrls(sourceOf(tenBytes), 30);
  urls.hold('header', () => {});
  const made = [];
  for (let row = 0; row < 20; row++) {
    const release = urls.hold(`row ${row}`, () => {});
    await settle();
    made.push(urls.get(`row ${row}`));
    release();
  }
  expect(made.filter((url) => resolveObjectURL(url))).toEqual(made.slice(-3));
  expect(resolveObjectURL(urls.get('header'))).toBeDefined();
});

it('reads a file once for all who show it, and keeps no URL for a row that has scrolled past', async () => {
  const read = jest.fn(tenBytes);
  const urls = createObjectUrls(sourceOf(read));
  const viewers = [jest.fn(), jest.fn()];
  for (const viewer of viewers) urls.hold('shared', viewer);
  urls.hold('passed', () => {})();
  await settle();
  expect(read.mock.calls).toEqual([['shared'], ['passed']]);
  for (const viewer of viewers) expect(viewer).toHaveBeenCalledTimes(1);
  expect(urls.get('passed')).toBeUndefined();
  expect(resolveObjectURL((await read.mock.results[1].value).url)).toBeUndefined();
});

it('tries an unreadable file again when it is next shown', async () => {
  const urls = createObjectUrls(sourceOf(jest.fn(tenBytes).mockRejectedValueOnce(new Error('absent'))));
  const release = urls.hold('photo', () => {});
  await settle();
  expect(urls.get('photo')).toBeUndefined();
  release();
  urls.hold('photo', () => {});
  await settle();
  expect(urls.get('photo')).toMatch(/^blob:/);
});
