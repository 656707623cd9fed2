import { formatLevel } from '@/lib/domain/catalog/categories';

it("names a level by its category's title and its number", () => {
  expect(formatLevel('quantSpatial', 8)).toBe('Quantitative and Spatial level 8');
});
