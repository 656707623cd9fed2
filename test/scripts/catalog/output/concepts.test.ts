import { listConcepts } from '@/scripts/catalog/output/concepts';
import type { Draft } from '@/scripts/catalog/types';

function createDraft(overrides: Partial<Draft>): Draft {
  return {
    text: '',
    targets: [{ noun: 'egg' }],
    layout: { placements: [], decorations: [] },
    ...overrides,
  };
}

it.each([
  ['touch the egg', ['object names']],
  ['touch the big red ball', ['size', 'color']],
  ['touch the pig on the bed', ['on']],
  ['touch the red cup on the left', ['left', 'color']],
  ['touch the first duck in line', ['first in line']],
  ['touch the egg last and the pig first', ['first', 'last']],
  ['touch all the cups except the red one', ['except', 'color']],
  ['touch the egg before you touch the key', ['before']],
  ['if there is a dog, touch the egg. if not, touch the key', ['if']],
  ['if you see both a pig and an egg, touch the bus. if not, touch the key', ['if', 'and']],
])('lists the concepts of "%s"', (text, expectedConcepts) => {
  expect(listConcepts(createDraft({ text }))).toEqual(expectedConcepts);
});

it('names a plain list by its length', () => {
  const draft = createDraft({
    text: 'touch the egg and the key',
    targets: [{ noun: 'egg' }, { noun: 'key' }],
  });

  expect(listConcepts(draft)).toEqual(['two objects']);
});

it('leaves out the concepts of a branch that is not taken', () => {
  const alternateText = 'touch the bus after you touch the car';
  const draft = createDraft({
    text: `if there is a dog, touch the egg before you touch the key. if not, ${alternateText}`,
    alternateCommands: [{ text: alternateText, targets: [] }],
  });

  expect(listConcepts(draft)).toEqual(['if', 'before']);
});
