import Chance from 'chance';
import range from 'lodash/range';

import { shuffleBlock } from '@/scripts/catalog/shuffle-block';

function shuffleAnswers(answers: string, seed = 1) {
  const block = [...answers].map((answer) => ({ answer }));
  return shuffleBlock(new Chance(seed), block, ['answer'])
    .map(({ answer }) => answer)
    .join('');
}

it('keeps the entries of the block', () => {
  expect([...shuffleAnswers('aaabbbbccc')].sort().join('')).toBe('aaabbbbccc');
});

it('never repeats an answer four times in a row', () => {
  const orders = range(50).map((seed) => shuffleAnswers('aaaaabbbbb', seed));

  expect(orders.filter((order) => /aaaa|bbbb/.test(order))).toEqual([]);
});

it('rejects a block that is too unbalanced to be unpredictable', () => {
  expect(() => shuffleAnswers('aaaaaaaaab')).toThrow('predictable');
});
