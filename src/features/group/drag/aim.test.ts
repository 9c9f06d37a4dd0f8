import * as fc from 'fast-check';
import { aim, positionBefore } from './aim';

const rows = { groupCount: 3, count: 6 };

it('drops an item into the group under the finger, and keeps the groups still', () => {
  expect(aim(1.05, 4, 3, rows)).toEqual({ gap: 4, into: 1 });
});

it('opens the gap for an item under the finger, within the items', () => {
  expect(aim(3.5, 5, 5, rows)).toEqual({ gap: 3, into: -1 });
  expect(aim(40, 3, 3, rows)).toEqual({ gap: 5, into: -1 });
});

it('lets a sibling group be a target until the finger is nearly past it', () => {
  expect(aim(1.5, 0, 0, rows)).toEqual({ gap: 0, into: 1 });
  expect(aim(1.9, 0, 0, rows)).toEqual({ gap: 1, into: -1 });
  expect(aim(0.5, 0, 1, rows)).toEqual({ gap: 1, into: 1 });
});

it('never mixes groups with items, aims a group at itself, or shifts under a still finger', () => {
  const anySlot = fc.double({ min: -2, max: 8, noNaN: true });
  return fc.assert(
    fc.property(fc.nat(5), fc.array(anySlot, { minLength: 1 }), (from, slots) => {
      let gap = from;
      for (const slot of slots) {
        const next = aim(slot, from, gap, rows);
        expect(next.gap < rows.groupCount).toBe(from < rows.groupCount);
        expect(next.into).toBeLessThan(rows.groupCount);
        expect(next.into).not.toBe(from);
        expect(aim(slot, from, next.gap, rows)).toEqual(next);
        gap = next.gap;
      }
    }),
    { seed: 1 },
  );
});

it('maps slots to rows as a splice would', () => {
  return fc.assert(
    fc.property(fc.nat(7), fc.nat(7), (from, to) => {
      const order = [0, 1, 2, 3, 4, 5, 6, 7];
      order.splice(to, 0, ...order.splice(from, 1));
      expect(order.map((_, slot) => positionBefore(slot, from, to))).toEqual(order);
    }),
    { seed: 1 },
  );
});
