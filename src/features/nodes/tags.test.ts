import * as fc from 'fast-check';
import { cleanTags } from '@/core/text/itemText';
import { joinTags, offerTags, splitTags } from './tags';

const known = ['wanted', 'Wall art', 'steel'];

it('splits at Western and Japanese commas, and drops repeats', () => {
  expect(splitTags(' tea，茶、Tea,, wall art ')).toEqual(['tea', '茶', 'wall art']);
});

it('keeps a comma inside quotation marks, and any other mark as it is', () => {
  expect(splitTags('"Kyoto, Japan" ,“茶、器”, 12" vinyl, "so" good, "open')).toEqual([
    'Kyoto, Japan',
    '茶、器',
    '12" vinyl',
    '"so" good',
    '"open',
  ]);
});

it('reads back any tags that it wrote, after another is typed', async () => {
  const tag = fc.string({ unit: fc.constantFrom('a', 'b', ' ', ',', '，', '、', '"', '“', '”') });
  await fc.assert(
    fc.property(fc.array(tag).map(cleanTags), (tags) => {
      expect(splitTags(`${joinTags(tags)}, new`)).toEqual([...tags, 'new']);
    }),
    { seed: 1, numRuns: 2000 },
  );
});

it('keeps the comma of a tag that it offers, and of those already there', () => {
  expect(offerTags('"a, b", ky', ['Kyoto, Japan'])[0].completed).toBe('"a, b", "Kyoto, Japan", ');
});

it('completes the word being typed', () => {
  expect(offerTags('steel, wa', known).map(({ completed }) => completed)).toEqual([
    'steel, wanted, ',
    'steel, Wall art, ',
  ]);
});

it('otherwise offers the unused tags after what is there', () => {
  expect(offerTags('steel, wanted', known)).toEqual([{ tag: 'Wall art', completed: 'steel, wanted, Wall art, ' }]);
  expect(offerTags('new', known)[0].completed).toBe('new, wanted, ');
});
