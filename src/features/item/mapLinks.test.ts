import { addressFor } from './mapLinks';

it.each([
  ['geo:35.01,135.76?z=12', 'ios', 'maps:?ll=35.01,135.76&q=35.01,135.76'],
  ['geo:0,0?q=Tea%20house', 'ios', 'maps:?q=Tea%20house'],
  ['geo:35.01,135.76', 'android', 'geo:35.01,135.76'],
  ['maps://?q=Tea%20house&z=3', 'android', 'geo:0,0?q=Tea%20house'],
  ['https://example.com/?q=geo:1,2', 'ios', 'https://example.com/?q=geo:1,2'],
])('opens %s on %s as %s', (href, system, expected) => {
  expect(addressFor(href, system)).toBe(expected);
});
