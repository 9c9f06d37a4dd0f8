import { offerTags, splitTags } from './tags';

const known = ['wanted', 'Wall art', 'steel'];

it('splits at Western and Japanese commas, and drops repeats', () => {
  expect(splitTags(' tea，茶、Tea,, wall art ')).toEqual(['tea', '茶', 'wall art']);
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
