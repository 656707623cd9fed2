import { findExercise, getExercise, getLevelExercises, getLevels, getScene } from '@/data/catalog';

it('returns the exercise of an id', () => {
  expect(getExercise('temporal-3-07')).toBe(getLevelExercises('temporal', 3)[6]);
});

it.each(['basic-99-01', 'unknown-1-01', ''])('finds no exercise for the id "%s"', (id) => {
  expect(findExercise(id)).toBeUndefined();
});

it('names an unknown exercise id in the error', () => {
  expect(() => getExercise('basic-99-01')).toThrow('basic-99-01');
});

it('returns the scene of an exercise', () => {
  const exercise = getExercise('quantSpatial-2-01');

  expect(getScene(exercise).id).toBe(exercise.sceneId);
});

it('names an unknown scene id in the error', () => {
  expect(() => getScene({ ...getExercise('basic-1-01'), sceneId: 'missing' })).toThrow('missing');
});

it('gives a level one of its own sentences as the example', () => {
  expect(getLevels('conditional')[4].example).toBe(getExercise('conditional-5-01').text);
});

it('gives "Negative condition" a negated example', () => {
  const level = getLevels('conditional').find(({ title }) => title === 'Negative condition');
  expect(level.example).toContain('is not');
});

it("loads a category's file only when it is first needed", () => {
  const loadTemporal = jest.fn(() => ({ levels: [], exercises: [], scenes: [] }));
  jest.resetModules();
  jest.doMock('@/data/catalog/temporal.json', loadTemporal);
  const catalog = jest.requireActual('@/data/catalog');

  catalog.getExercise('basic-1-01');
  expect(loadTemporal).not.toHaveBeenCalled();

  catalog.getLevels('temporal');
  expect(loadTemporal).toHaveBeenCalledTimes(1);
  jest.dontMock('@/data/catalog/temporal.json');
});
