import * as fc from 'fast-check';

import { cleanItemText, itemTextProblems, nameProblem } from './itemText';
import { truncateVisible, visibleLength } from './length';

test('limits count what a person sees', () => {
  expect(nameProblem('👨‍👩‍👧‍👦'.repeat(80))).toBeNull();
  expect(nameProblem('👨‍👩‍👧‍👦'.repeat(81))?.id).toBe('text.nameTooLong');
  expect(nameProblem(` ${'a'.repeat(80)} `)).toBeNull();
});

test.each(['', '  ', '\u3000', '\u200b'])('%j is no name', (name) => {
  expect(nameProblem(name)?.id).toBe('text.nameEmpty');
});

test('cleaning trims, puts a name on one line and drops repeated tags', () => {
  expect(
    cleanItemText({ name: ' Red \n mug ', description: ' a\r\nb ', tags: ['Gift', ' gift', '', 'ギフト'] }),
  ).toEqual({
    name: 'Red mug',
    description: 'a\nb',
    link: '',
    tags: ['Gift', 'ギフト'],
    fullText: '',
  });
});

test('each field reports its own problem', () => {
  const text = { name: 'a', description: 'b'.repeat(500), link: '', tags: [], fullText: 'c'.repeat(9999) };
  expect(itemTextProblems(text)).toEqual({});
  const tooMuch = { ...text, description: 'b'.repeat(501), link: 'c'.repeat(9000), tags: ['d'.repeat(81)] };
  expect(Object.keys(itemTextProblems(tooMuch))).toEqual(['description', 'link', 'tags']);
});

test('truncating keeps whole characters from the start', async () => {
  await fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), fc.nat(12), (text, limit) => {
      const cut = truncateVisible(text, limit);
      return text.startsWith(cut) && visibleLength(cut) === Math.min(limit, visibleLength(text));
    }),
    { seed: 1 },
  );
});
