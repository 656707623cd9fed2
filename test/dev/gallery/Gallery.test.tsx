import { render, screen, userEvent } from '@testing-library/react-native';

import { getLevelExercises, getScene } from '@/data/catalog';
import { Gallery } from '@/dev/gallery/Gallery';
import { listOutlinedItemIds } from '@/test/support/scene-actions';

beforeEach(() => jest.useFakeTimers());

it('shows the directions of the selected level', async () => {
  await render(<Gallery />);
  await userEvent.press(screen.getByRole('radio', { name: 'Temporal' }));
  await userEvent.press(screen.getByRole('button', { name: 'Increase Level' }));
  expect(screen.getByText(getLevelExercises('temporal', 2)[0].text)).toBeOnTheScreen();
});

it("names an exercise's answer", async () => {
  const [exercise] = getLevelExercises('basic', 1);
  const expectedItem = getScene(exercise).items.find(({ id }) => id === exercise.expectedTaps[0]);
  await render(<Gallery />);
  expect(screen.getByText(`Answer: ${expectedItem.label}`)).toBeOnTheScreen();
});

it('gives no answer away while Show answers is off', async () => {
  await render(<Gallery />);
  await userEvent.press(screen.getByRole('switch', { name: 'Show answers' }));
  expect(screen.queryByText(/^Answer:/)).toBeNull();
  expect(listOutlinedItemIds()).toEqual([]);
});

it('ignores a tap while the answers are shown', async () => {
  const [item] = getScene(getLevelExercises('basic', 1)[0]).items;
  await render(<Gallery />);
  await userEvent.press(screen.getAllByRole('button', { name: item.label })[0]);
  await userEvent.press(screen.getByRole('switch', { name: 'Show answers' }));
  expect(listOutlinedItemIds()).toEqual([]);
});
