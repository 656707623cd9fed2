import { fireEvent, screen } from '@testing-library/react-native';
import times from 'lodash/times';

import { pressButton, pressControl } from '@/test/support/app-actions';
import { createStudent } from '@/test/support/factories';
import { renderApp } from '@/test/support/render-app';

const ana = createStudent({ name: 'Ana' });
const ben = createStudent({ name: 'Ben' });
const zoe = createStudent({ name: 'Zoë' });

function getRow(name) {
  return screen.getByRole('checkbox', { name });
}

test('enables Start once a student is selected', async () => {
  const { user } = await renderApp({ students: [ana] });

  await user.press(getRow('Ana'));

  expect(screen.getByRole('button', { name: 'Start' })).toBeEnabled();
});

test('clears the selection', async () => {
  const { user } = await renderApp({ students: [ana, ben] });
  await user.press(getRow('Ana'));
  await user.press(getRow('Ben'));

  await pressButton(user, 'Clear 2 selected');

  expect(screen.queryByRole('checkbox', { checked: true })).toBeNull();
});

test('replaces the selection with a recent group in one tap', async () => {
  const { user } = await renderApp({
    students: [ana, ben, zoe],
    settings: { recentGroups: [[ana.id, ben.id]] },
  });
  await user.press(getRow('Zoë'));

  await pressControl(user, 'checkbox', 'Ana, Ben');

  expect(getRow('Ana')).toBeChecked();
  expect(getRow('Ben')).toBeChecked();
  expect(getRow('Zoë')).not.toBeChecked();
});

test('offers no search field for a short list', async () => {
  await renderApp({ students: [ana, ben] });

  expect(screen.queryByLabelText('Search students')).toBeNull();
});

test('searches a long list', async () => {
  const classmates = times(20, (index) => createStudent({ name: `Child ${index}` }));
  const { user } = await renderApp({ students: [...classmates, zoe] });

  await user.paste(screen.getByLabelText('Search students'), 'zoe');

  expect(screen.getByRole('checkbox')).toHaveAccessibleName('Zoë');
});

test('clears the search', async () => {
  const students = times(20, (index) => createStudent({ name: `Child ${index}` }));
  const { user } = await renderApp({ students });
  await user.paste(screen.getByLabelText('Search students'), 'zoe');

  await pressButton(user, 'Clear search');

  expect(getRow('Child 0')).toBeOnTheScreen();
});

test('says how to start before the first session', async () => {
  await renderApp({ students: [ana] });

  expect(screen.getByText('Select who is practicing, then tap Start.')).toBeOnTheScreen();
});

test('renders only the first rows of 550 students', async () => {
  await renderApp({ students: times(550, (index) => createStudent({ name: `Child ${index}` })) });

  expect(screen.getAllByRole('checkbox').length).toBeLessThan(20);
});

test('reaches Edit through a long press', async () => {
  const { user } = await renderApp({ students: [ana] });

  await user.longPress(getRow('Ana'));
  await pressButton(user, 'Edit');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ana');
});

test('reaches Delete through an accessibility action', async () => {
  await renderApp({ students: [ana] });

  await fireEvent(getRow('Ana'), 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });

  expect(screen.getByText('Delete Ana?')).toBeOnTheScreen();
});

test('keeps the student when a deletion is canceled', async () => {
  const { user } = await renderApp({ students: [ana] });
  await pressButton(user, 'Options for Ana');
  await pressButton(user, 'Delete');

  await pressButton(user, 'Cancel');

  expect(getRow('Ana')).toBeOnTheScreen();
});

test('removes a deleted student from the selection', async () => {
  const { user } = await renderApp({ students: [ana, ben] });
  await user.press(getRow('Ana'));

  await pressButton(user, 'Options for Ana');
  await pressButton(user, 'Delete');
  await pressButton(user, 'Delete student');

  expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
});
