import type { Bounds, Picture, Scene, SceneDecoration } from '@/lib/domain/catalog/scene';
import type { Noun } from '@/lib/domain/catalog/vocabulary';

import { isCorrectAnswer, solveDirection } from './solve-direction';

/** Stacks `pictures` from the top with ids a, b, c..., unless a picture has its own bounds. */
function createColumnScene(
  pictures: (Noun | (Picture & Partial<Bounds> & { label?: string }))[],
  decorations: SceneDecoration[] = [],
): Scene {
  const items = pictures.map((picture, index) => ({
    id: 'abcdefgh'[index],
    label: '',
    selectable: true,
    x: 0.1,
    y: 0.1 * (index + 1),
    w: 0.3,
    h: 0.1,
    ...(typeof picture === 'string' ? { noun: picture } : picture),
  }));
  return { id: 'scene', imageAsset: 'park', items, decorations };
}

function createPlate(noun: Noun, count: number): Picture {
  return { noun: 'plate', contents: [{ noun, count }] };
}

const OBJECT_SCENE = createColumnScene(['egg', 'key', 'pig', 'spoon']);

describe('reading the text', () => {
  it.each([
    ['Touch the key.', ['b']],
    ['Touch the pig, the egg and the key.', ['a', 'b', 'c']],
    ['First touch the key, then the egg.', ['b', 'a']],
    ['Touch the egg, but first touch the key.', ['b', 'a']],
    ['Touch the egg before you touch the key.', ['a', 'b']],
    ['Touch the egg after you touch the key.', ['b', 'a']],
    ['Before you touch the egg, touch the key.', ['b', 'a']],
    ['After you touch the egg, touch the key.', ['a', 'b']],
    ['Touch the egg second, the key last and the pig first.', ['c', 'a', 'b']],
    ['Touch the egg last. Touch the key after you touch the pig.', ['c', 'b', 'a']],
    ['Before you touch the egg, but after you touch the key, touch the pig.', ['b', 'c', 'a']],
    ['If there is a pig, touch the egg. If not, touch the key.', ['a']],
    ['If there is a dog, touch the egg. If not, touch the key.', ['b']],
    ['If the pig is not reading, touch the egg. Otherwise, touch the key.', ['a']],
    ['Touch the egg if the pig is reading. Otherwise, touch the key.', ['b']],
    ['Touch the egg unless the pig is reading. In that case, touch the key instead.', ['a']],
    ['If you see a pig or an apple, touch the key. Otherwise, touch the spoon.', ['b']],
    ['If you see a pig and an apple, touch the key. Otherwise, touch the spoon.', ['d']],
  ])('solves "%s"', (text, expectedTaps) => {
    expect(solveDirection(text, OBJECT_SCENE).taps).toEqual(expectedTaps);
  });

  it('ignores labels', () => {
    const scene = createColumnScene([
      { noun: 'egg', label: 'key' },
      { noun: 'key', label: 'egg' },
    ]);

    expect(solveDirection('Touch the key.', scene).taps).toEqual(['b']);
  });
});

describe('reading coordinates', () => {
  const scene = createColumnScene([
    { noun: 'egg', y: 0.8 },
    { noun: 'key', y: 0.2 },
    { noun: 'pig', y: 0.5 },
  ]);

  it.each([
    'Touch the picture just above the egg.',
    'Touch the picture just below the key.',
    'Touch everything between the egg and the key.',
  ])('solves "%s" whatever the order of the items', (text) => {
    expect(solveDirection(text, scene).taps).toEqual(['c']);
  });

  it.each([
    [0, 'a'],
    [0.9, 'c'],
  ])('counts a line from its flag at y = %d', (y, expectedId) => {
    const line = createColumnScene(
      ['duck', 'duck', 'duck'],
      [{ kind: 'startFlag', x: 0.1, y, w: 0.3, h: 0.1 }],
    );

    expect(solveDirection('Touch the first duck in line.', line).taps).toEqual([expectedId]);
  });

  it('tells left from right', () => {
    const sides = createColumnScene([{ noun: 'key', x: 0.6 }, 'key']);

    expect(solveDirection('Touch the key on the left.', sides).taps).toEqual(['b']);
  });
});

describe('rejecting an ambiguous exercise', () => {
  it('rejects a description that fits two items', () => {
    const scene = createColumnScene([
      { noun: 'cup', color: 'red', size: 'big' },
      { noun: 'cup', color: 'red', size: 'little' },
    ]);

    expect(() => solveDirection('Touch the red cup.', scene)).toThrow('ambiguous');
  });

  it('rejects a noun that is also part of another picture', () => {
    const scene = createColumnScene([
      'house',
      { noun: 'pig', spatialRelation: 'inside', referenceNoun: 'house' },
    ]);

    expect(() => solveDirection('Touch the house.', scene)).toThrow('ambiguous');
  });

  it('rejects "closest" when the distances are nearly equal', () => {
    const scene = createColumnScene(['pig', { noun: 'tree', y: 0.4 }, { noun: 'pig', y: 0.8 }]);

    expect(() => solveDirection('Touch the pig closest to the tree.', scene)).toThrow('ambiguous');
  });

  it('rejects "fewest" when a picture has none', () => {
    const scene = createColumnScene([createPlate('egg', 1), createPlate('apple', 3)]);

    expect(() => solveDirection('Touch the picture with the fewest eggs.', scene)).toThrow(
      'ambiguous',
    );
  });

  it('rejects a comparison of counts that differ by one', () => {
    const scene = createColumnScene([createPlate('egg', 4), createPlate('apple', 5), 'key', 'bed']);
    const text = 'If there are more eggs than apples, touch the key. If not, touch the bed.';

    expect(() => solveDirection(text, scene)).toThrow('ambiguous');
  });

  it('rejects time clauses that allow two orders', () => {
    const text = 'Touch the egg after you touch the key, but after you touch the pig.';

    expect(() => solveDirection(text, OBJECT_SCENE)).toThrow('ambiguous');
  });

  it('rejects "or" when both parts are true', () => {
    const text = 'If you see a pig or an egg, touch the key. Otherwise, touch the spoon.';

    expect(() => solveDirection(text, OBJECT_SCENE)).toThrow('ambiguous');
  });

  it.each([
    ['If there is a pig, touch the key.', 'no second branch'],
    ['If there is a pig, touch the key. If not, touch the bus.', 'no match'],
    ['Touch the key before you touch the key.', 'names an item twice'],
    ['Touch the egg or the key.', 'Cannot parse'],
    ['Touch some eggs.', 'Cannot parse'],
    ['Touch the picture next to the key.', 'Cannot parse'],
  ])('rejects "%s"', (text, expectedMessage) => {
    expect(() => solveDirection(text, OBJECT_SCENE)).toThrow(expectedMessage);
  });
});

describe('isCorrectAnswer', () => {
  it('accepts a list in any order', () => {
    expect(isCorrectAnswer('Touch the egg and the key.', OBJECT_SCENE, ['b', 'a'])).toBe(true);
  });

  it.each([
    ['a wrong item', 'Touch the egg.', ['b']],
    ['a missing tap', 'Touch the egg and the key.', ['a']],
    ['an extra tap', 'Touch the egg.', ['a', 'b']],
    ['the wrong order', 'Touch the egg after you touch the key.', ['a', 'b']],
    ['the wrong branch', 'If there is a dog, touch the egg. If not, touch the key.', ['a']],
  ])('rejects %s', (_, text, taps) => {
    expect(isCorrectAnswer(text, OBJECT_SCENE, taps)).toBe(false);
  });
});
