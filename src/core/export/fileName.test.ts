import { safeFileName } from './fileName';

it.each([
  ['京都 / Kyoto', '京都-Kyoto'],
  ['../..\\etc:passwd?', 'etc-passwd'],
  ['👩‍👩‍👧', 'favorites'],
  [`a${'\u0301'.repeat(500)}`, `a${'\u0301'.repeat(47)}`],
])('names a file safely (case %#)', (title, stem) => {
  expect(safeFileName(title, new Date(2027, 0, 6), 'csv')).toBe(`${stem}-2027-01-06.csv`);
});
