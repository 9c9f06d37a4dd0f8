import { figuresOf } from './figures';

it('counts each set alike, and a wrong item as false even behind the right one', () => {
  const figures = figuresOf([
    {
      query: 'a/x/1.jpg',
      turn: 0,
      results: [
        ['a/x', 0.95],
        ['a/y', 0.8],
      ],
    },
    {
      query: 'a/x/2.jpg',
      turn: 0,
      results: [
        ['a/y', 0.7],
        ['a/x', 0.66],
      ],
    },
    { query: 'b/z/1.jpg', turn: 0, results: [['b/z', 0.85]] },
    { query: 'a/x/1.jpg', turn: 180, results: [] },
    { query: 'b/z/1.jpg', turn: 180, results: [['b/z', 0.1]] },
  ]);
  expect(figures.First).toEqual({ mean: 75, a: 50, b: 100 });
  expect(Object.values(figures).map(({ mean }) => mean)).toEqual([75, 50, 25, 0, 75, 25, 100, 50]);
});
