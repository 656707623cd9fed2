import {
  differenceCiede2000,
  filterDeficiencyDeuter,
  filterDeficiencyProt,
  filterDeficiencyTrit,
  lab,
} from 'culori';

import { itemPalettes } from '@/constants/picture-colors';

/** A CIEDE2000 difference of about 2 is just noticeable. */
const MIN_COLOR_DIFFERENCE = 20;
const MIN_LIGHTNESS_DIFFERENCE = 15;

const getColorDifference = differenceCiede2000();

describe.each([
  ['red', 'blue'],
  ['red', 'yellow'],
  ['blue', 'yellow'],
])('%s and %s', (firstName, secondName) => {
  const first = itemPalettes[firstName].base;
  const second = itemPalettes[secondName].base;

  it.each([
    ['protanopia', filterDeficiencyProt(1)],
    ['deuteranopia', filterDeficiencyDeuter(1)],
    ['tritanopia', filterDeficiencyTrit(1)],
  ])('stay distinct under simulated %s', (_, simulateDeficiency) => {
    const difference = getColorDifference(simulateDeficiency(first), simulateDeficiency(second));
    expect(difference).toBeGreaterThan(MIN_COLOR_DIFFERENCE);
  });

  it('differ in lightness', () => {
    expect(Math.abs(lab(first).l - lab(second).l)).toBeGreaterThan(MIN_LIGHTNESS_DIFFERENCE);
  });
});
