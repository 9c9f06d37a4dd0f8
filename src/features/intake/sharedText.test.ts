import * as fc from 'fast-check';
import { itemTextProblems } from '@/core/text/itemText';
import { itemTextFromShare } from './sharedText';

it.each([
  [
    'https://www.example.com/a?b=1',
    undefined,
    { name: 'example.com', description: '', link: 'https://www.example.com/a?b=1' },
  ],
  ['https://example.com/a', 'A page', { name: 'A page', description: '', link: 'https://example.com/a' }],
  ['A page https://example.com/a', 'A page', { name: 'A page', description: '', link: 'https://example.com/a' }],
  ['Buy milk\r\nand eggs', undefined, { name: 'Buy milk', description: 'and eggs', link: '' }],
  ['See example.com/a today', 'Note', { name: 'Note', description: 'See example.com/a today', link: 'example.com/a' }],
  ['javascript:alert(1)', undefined, { name: 'javascript:alert(1)', link: '' }],
  ['', undefined, { name: '', description: '', link: '' }],
])('spreads %j over the fields', (text, title, expected) => {
  expect(itemTextFromShare(text, title)).toMatchObject(expected);
});

it('always gives text that can be saved, and loses no word', async () => {
  const word = fc.constantFrom('mug', '茶碗', '👨‍👩‍👧', 'https://example.com/x', 'long'.repeat(30), '\n');
  const words = (minLength) => fc.array(fc.tuple(word, fc.nat(999)), { minLength, maxLength: 120, size: 'max' });
  const join = (list) => list.map(([text, n]) => `${text}${n}`).join(' ');
  await fc.assert(
    fc.property(words(1), fc.option(words(0), { freq: 2, nil: [] }), (body, title) => {
      const item = itemTextFromShare(join(body), join(title));
      expect(itemTextProblems(item)).toEqual({});
      const kept = [item.name, item.description, item.link, item.fullText].join(' ');
      expect(`${join(body)} ${join(title)}`.split(/\s+/).filter((each) => !kept.includes(each))).toEqual([]);
    }),
    { seed: 1 },
  );
});
