import { meets, percent } from './sensitivity';

it.each([
  ['strict', 0.9],
  ['standard', 0.8],
  ['loose', 0.65],
])('%s lists scores from %d up', (sensitivity, threshold) => {
  expect(meets(threshold, sensitivity)).toBe(true);
  expect(meets(threshold - 1e-9, sensitivity)).toBe(false);
});

it('lists a match of 72% under Loose only', () => {
  expect(['strict', 'standard', 'loose'].map((level) => meets(0.72, level))).toEqual([false, false, true]);
});

it('rounds the percentage', () => {
  expect([0, 0.724, 0.726, 0.995, 1].map(percent)).toEqual([0, 72, 73, 100, 100]);
});
