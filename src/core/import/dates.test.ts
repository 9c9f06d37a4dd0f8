import { parseDate } from './dates';

const local = (...parts) => new Date(2024, 10, 3, ...parts).toISOString();

it.each([
  ['1730621700', '2024-11-03T08:15:00.000Z'],
  ['1730621700000', '2024-11-03T08:15:00.000Z'],
  ['1730621700000000', '2024-11-03T08:15:00.000Z'],
  ['2024-11-03T08:15:00.250Z', '2024-11-03T08:15:00.250Z'],
  ['2024-11-03 17:15:00+09:00', '2024-11-03T08:15:00.000Z'],
  ['Sun, 03 Nov 2024 08:15:00 GMT', '2024-11-03T08:15:00.000Z'],
  ['45599', local()],
  ['45599.8194444444', local(19, 40)],
  ['2024/11/3 8:15', local(8, 15)],
  ['２０２４年１１月３日', local()],
  ['20241103', local()],
  ['3-Nov-24', local()],
  ['November 3rd, 2024 12:15 AM', local(0, 15)],
])('reads %s', (text, iso) => expect(parseDate(text)).toBe(iso));

it('reads 03/11/2024 only in a given order', () => {
  expect([parseDate('03/11/2024'), parseDate('03/11/2024', 'dayFirst'), parseDate('11/3/24', 'monthFirst')]).toEqual([
    undefined,
    local(),
    local(),
  ]);
});

it.each(['', '0', 'soon', '2024-02-30', '2024-13-01', '3 Foo 2024', '9'.repeat(30)])('finds no date in "%s"', (text) =>
  expect(parseDate(text)).toBeUndefined(),
);
