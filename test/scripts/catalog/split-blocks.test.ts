import Chance from 'chance';
import times from 'lodash/times';

import { createGridLayout } from '@/scripts/catalog/scenes/layouts';
import { splitBlocks } from '@/scripts/catalog/split-blocks';

const VARIANT_COUNT = 4;
const [upper, lower] = [{ noun: 'egg' }, { noun: 'key' }];
const layout = createGridLayout([[upper], [lower]]);

function createEntries(isUpperFirst: (index: number) => boolean) {
  return times(30, (index) => ({
    variantIndex: index % VARIANT_COUNT,
    draft: {
      text: `direction ${index}`,
      layout,
      orderMatters: true,
      targets: isUpperFirst(index) ? [upper, lower] : [lower, upper],
    },
  }));
}

function splitEntries(entries) {
  return splitBlocks(new Chance(1), entries, VARIANT_COUNT);
}

it('keeps the order when no scan passes a block', () => {
  const entries = createEntries((index) => index % 2 === 0);

  expect(splitEntries(entries).flat()).toEqual(entries);
});

it('keeps the variant at each index when it reorders', () => {
  const entries = createEntries((index) => index < 15);
  const reordered = splitEntries(entries).flat();

  expect(reordered).not.toEqual(entries);
  expect(reordered).toMatchObject(entries.map(({ variantIndex }) => ({ variantIndex })));
});

it('throws when a scan passes a block of every split', () => {
  expect(() => splitEntries(createEntries(() => true))).toThrow('every split');
});
