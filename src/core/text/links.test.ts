import * as fc from 'fast-check';

import { linkIdentity, openableLink, splitLinks } from './links';

test.each([
  ['https://example.com/a?b=c', 'https://example.com/a?b=c'],
  [' HTTP://example.com ', 'http://example.com'],
  ['example.com/mug', 'https://example.com/mug'],
  ['ann@example.com', 'mailto:ann@example.com'],
  ['tel:+81-3-0000-0000', 'tel:+81-3-0000-0000'],
  ['geo:35.0,135.7', 'geo:35.0,135.7'],
])('%s opens', (text, href) => {
  expect(openableLink(text)).toBe(href);
});

test.each([
  'javascript:alert(1)',
  'java\nscript:alert(1)',
  'javascript://example.com/%0aalert(1)',
  'data:text/html,<b>',
  'file:///etc/hosts',
  'intent://example.com',
  'place:sort=8',
  'just words',
  '',
])('%j stays text', (text) => {
  expect(openableLink(text)).toBeNull();
});

test('finds links in English and Japanese text', () => {
  const text = 'See example.com/a, or tel:03-0000-0000. 詳細はhttps://example.jp/b。ftp://example.com';
  expect(splitLinks(text).flatMap((part) => part.href ?? [])).toEqual([
    'https://example.com/a',
    'tel:03-0000-0000',
    'https://example.jp/b',
  ]);
});

test('splitting loses no text', async () => {
  const piece = fc.oneof(fc.webUrl(), fc.emailAddress(), fc.string(), fc.constantFrom(' ', '。', 'tel:110'));
  await fc.assert(
    fc.property(fc.array(piece), (pieces) => {
      const parts = splitLinks(pieces.join(''));
      return parts.map((part) => part.text).join('') === pieces.join('');
    }),
    { seed: 1 },
  );
});

test('two spellings of an address are one link, and two pages are not', () => {
  expect(linkIdentity('https://WWW.Example.com/a/')).toBe(linkIdentity('example.com/a'));
  expect(linkIdentity('example.com/A')).not.toBe(linkIdentity('example.com/a'));
});
