import fc from 'fast-check';

import type { InsteadItem } from '@/lib/storage/schemas';
import { buildInsteadItems } from '@test/builders';

import { insertItem, moveItem, removeItem, restoreItem } from './insteadItems';

const listArbitrary = fc.array(fc.string(), { minLength: 1, maxLength: 12 }).chain((texts) =>
  fc.record({
    items: fc.constant(buildInsteadItems(texts)),
    fromIndex: fc.nat(texts.length - 1),
    toIndex: fc.nat(texts.length - 1),
  }),
);

interface ListCase {
  items: InsteadItem[];
  fromIndex: number;
  toIndex: number;
}

function assertForAnyList(assertProperty: (listCase: ListCase) => void) {
  fc.assert(fc.property(listArbitrary, assertProperty), { seed: 1 });
}

test('a moved item is at toIndex', () => {
  assertForAnyList(({ items, fromIndex, toIndex }) => {
    expect(moveItem(items, fromIndex, toIndex)[toIndex]!.id).toBe(items[fromIndex]!.id);
  });
});

test('a move keeps the other items in their order', () => {
  assertForAnyList(({ items, fromIndex, toIndex }) => {
    const resultIds = moveItem(items, fromIndex, toIndex).map(({ id }) => id);
    const initialIds = items.map(({ id }) => id);

    expect(resultIds.toSpliced(toIndex, 1)).toEqual(initialIds.toSpliced(fromIndex, 1));
  });
});

test('each position equals its index after a move, a removal or an insertion', () => {
  assertForAnyList(({ items, fromIndex, toIndex }) => {
    const results = [
      moveItem(items, fromIndex, toIndex),
      removeItem(items, items[fromIndex]!.id),
      insertItem(items, buildInsteadItems(['New'])[0]!, toIndex),
    ];

    for (const result of results)
      expect(result.map(({ position }) => position)).toEqual([...result.keys()]);
  });
});

test('restoring a removed item gives the original list', () => {
  assertForAnyList(({ items, fromIndex }) => {
    const item = items[fromIndex]!;

    expect(restoreItem(removeItem(items, item.id), item)).toEqual(items);
  });
});

test('restoring a listed item adds no duplicate', () => {
  const items = buildInsteadItems(['Tea', 'Walk']);

  expect(restoreItem(items, items[0]!)).toEqual(items);
});

test.each([
  [0, -1],
  [1, 2],
  [-1, 0],
])('a move from index %i to index %i of two items changes nothing', (fromIndex, toIndex) => {
  const items = buildInsteadItems(['Tea', 'Walk']);

  expect(moveItem(items, fromIndex, toIndex)).toBe(items);
});
