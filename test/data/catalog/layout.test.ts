import countBy from 'lodash/countBy';
import difference from 'lodash/difference';
import isEqual from 'lodash/isEqual';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';

import { getScene } from '@/data/catalog';
import type { Exercise } from '@/lib/domain/catalog/exercise';
import { BACKDROPS, type Bounds, type Scene } from '@/lib/domain/catalog/scene';
import { EXERCISES, getLevel, listViolations } from '@/test/support/catalog-levels';
import { isWithin, listDecorations } from '@/test/support/solver/drawing';

/** Absorbs floating-point error where two edges touch. */
const EPSILON = 1e-9;

const COLUMN_EXERCISES = ['Q4', 'Q8'].flatMap((name) => getLevel(name).exercises);
const LINE_EXERCISES = ['Q6', 'Q11', 'Q12'].flatMap((name) => getLevel(name).exercises);
const GRID_EXERCISES = difference(EXERCISES, COLUMN_EXERCISES);

/** The scene's drawing area and the minimum item size on each screen, in dp. */
const SCREENS = [
  { screen: '360x640', width: 344, height: 400, minItemSize: 80 },
  { screen: '360x640 with text', width: 344, height: 300, minItemSize: 56 },
  { screen: '390x844', width: 374, height: 570, minItemSize: 120 },
  { screen: '390x844 with text', width: 374, height: 460, minItemSize: 96 },
];

function expectEveryScene(exercises: Exercise[], isValid: (scene: Scene) => boolean) {
  expect(listViolations(exercises, (exercise) => isValid(getScene(exercise)))).toEqual([]);
}

function areOverlapping(first: Bounds, second: Bounds) {
  const width = Math.min(first.x + first.w, second.x + second.w) - Math.max(first.x, second.x);
  const height = Math.min(first.y + first.h, second.y + second.h) - Math.max(first.y, second.y);
  return width > EPSILON && height > EPSILON;
}

it('shows 3 to 8 items', () => {
  expectEveryScene(EXERCISES, ({ items }) => items.length >= 3 && items.length <= 8);
});

it('keeps items and decorations inside the scene', () => {
  expectEveryScene(EXERCISES, ({ items, decorations }) =>
    [...items, ...decorations].every(
      ({ x, y, w, h }) => x >= 0 && y >= 0 && x + w <= 1 && y + h <= 1,
    ),
  );
});

it('overlaps no two items', () => {
  expectEveryScene(EXERCISES, ({ items }) =>
    items.every(
      (item, index) => !items.slice(index + 1).some((other) => areOverlapping(item, other)),
    ),
  );
});

describe.each(SCREENS)('at $screen', ({ width, height, minItemSize }) => {
  it(`makes items at least ${minItemSize} dp square`, () => {
    expectEveryScene(GRID_EXERCISES, ({ items }) =>
      items.every(({ w, h }) => Math.min(w * width, h * height) >= minItemSize),
    );
  });

  it('makes the rows of a single column at least 48 dp tall', () => {
    expectEveryScene(COLUMN_EXERCISES, ({ items }) => items.every(({ h }) => h * height >= 48));
  });
});

it('uses full-width rows in Q4 and Q8', () => {
  expectEveryScene(COLUMN_EXERCISES, ({ items }) => items.every(({ w }) => w > 0.9));
});

it('arranges the choices of other levels in up to four rows of two', () => {
  expectEveryScene(GRID_EXERCISES, ({ items }) => {
    const rowLengths = Object.values(
      countBy(
        items.filter(({ selectable }) => selectable),
        'y',
      ),
    );
    return rowLengths.length <= 4 && Math.max(...rowLengths) === 2;
  });
});

it('runs each of two lines down from its own start flag', () => {
  expectEveryScene(LINE_EXERCISES, (scene) => {
    const lineLengths = listDecorations(scene, 'startFlag').map(
      (flag) =>
        scene.items.filter((item) => isWithin(item, { ...flag, y: flag.y + flag.h, h: 1 })).length,
    );
    return isEqual(lineLengths, [4, 4]);
  });
});

it('sets isInLine on exactly the items in a lane', () => {
  expectEveryScene(EXERCISES, (scene) => {
    const lanes = listDecorations(scene, 'lane');
    return scene.items.every(
      (item) => Boolean(item.isInLine) === lanes.some((lane) => isWithin(item, lane)),
    );
  });
});

it('frames exactly the items that cannot be selected', () => {
  expectEveryScene(EXERCISES, (scene) => {
    const frames = listDecorations(scene, 'conditionFrame');
    return scene.items.every(
      (item) => item.selectable !== frames.some((frame) => isWithin(item, frame)),
    );
  });
});

it('gives each condition item a frame of its own', () => {
  expectEveryScene(EXERCISES, (scene) =>
    listDecorations(scene, 'conditionFrame').every(
      (frame) => scene.items.filter((item) => areOverlapping(item, frame)).length === 1,
    ),
  );
});

it("puts a conditional's frames above its choices", () => {
  const conditionals = EXERCISES.filter(({ categoryId }) => categoryId === 'conditional');

  expectEveryScene(conditionals, (scene) => {
    const [frame] = listDecorations(scene, 'conditionFrame');
    return scene.items.every(({ selectable, y }) => !selectable || y > frame.y + frame.h);
  });
});

it.each(['id', 'label'])('gives each item of a scene its own %s', (field) => {
  expectEveryScene(EXERCISES, ({ items }) => uniqBy(items, field).length === items.length);
});

it('uses every backdrop', () => {
  const backdrops = uniq(EXERCISES.map((exercise) => getScene(exercise).imageAsset));

  expect(backdrops.sort()).toEqual([...BACKDROPS].sort());
});

it('never shows "outside" in a room', () => {
  expectEveryScene(
    EXERCISES.filter(({ text }) => /inside|outside/.test(text)),
    ({ imageAsset }) => ['farm', 'park', 'beach'].includes(imageAsset),
  );
});

it('never asks about swimming at the beach', () => {
  expectEveryScene(
    EXERCISES.filter(({ text }) => text.includes('swimming')),
    ({ imageAsset }) => imageAsset !== 'beach',
  );
});

it('never shows a house at the beach, where the top row is in front of the sea', () => {
  expectEveryScene(
    EXERCISES,
    ({ imageAsset, items }) =>
      imageAsset !== 'beach' || items.every(({ noun }) => noun !== 'house'),
  );
});
