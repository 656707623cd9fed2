import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Keyboard, ScrollView } from 'react-native';

import { pressButton } from '@/test/support/app-actions';
import { createStudent } from '@/test/support/factories';
import { relaunchApp, renderApp } from '@/test/support/render-app';

async function renderEditor() {
  const app = await renderApp({ students: [createStudent({ name: 'Sam' })] });
  await pressButton(app.user, 'Options for Sam');
  await pressButton(app.user, 'Edit');
  return app;
}

beforeEach(() => jest.clearAllMocks());

test('keeps an edited name after a restart', async () => {
  const { user, services } = await renderEditor();
  await user.paste(screen.getByLabelText('Name'), 'Samuel');
  await pressButton(user, 'Save');

  await relaunchApp(services);

  expect(screen.getByRole('checkbox')).toHaveAccessibleName('Samuel');
});

test('removes an error once the field is corrected', async () => {
  const { user } = await renderEditor();
  await user.clear(screen.getByLabelText('Name'));
  await pressButton(user, 'Save');

  await user.type(screen.getByLabelText('Name'), 'S');

  expect(screen.queryByText('Name required')).toBeNull();
});

test('announces an error to a screen reader', async () => {
  const { user } = await renderEditor();
  await user.clear(screen.getByLabelText('Name'));

  await pressButton(user, 'Save');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Name required');
});

test('closes the keyboard so that it hides no error', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  const { user } = await renderEditor();
  await user.paste(screen.getByLabelText('Birth year'), '19');

  await pressButton(user, 'Save');

  expect(dismissKeyboard).toHaveBeenCalled();
});

test('says beside Save that an invalid form was not saved', async () => {
  const { user } = await renderEditor();
  await user.paste(screen.getByLabelText('Notes'), 'x'.repeat(501));

  await pressButton(user, 'Save');

  expect(screen.getByText('Not saved. Check the fields above.')).toBeOnTheScreen();
});

test('closes the keyboard so that it covers no dialog', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  const { user } = await renderEditor();
  await user.paste(screen.getByLabelText('Name'), 'Samuel');
  dismissKeyboard.mockClear();

  await pressButton(user, 'Back');

  expect(dismissKeyboard).toHaveBeenCalled();
});

test('scrolls Notes into view when the keyboard shrinks the form', async () => {
  await renderEditor();
  await fireEvent(screen.getByLabelText('Notes'), 'focus');
  const scrollView = screen.container.queryAll(({ type }) => type === 'RCTScrollView').at(-1);

  await fireEvent(scrollView, 'layout');

  expect(ScrollView.prototype.scrollToEnd).toHaveBeenCalled();
});

test('goes back without a question when nothing changed', async () => {
  const { user } = await renderEditor();

  await pressButton(user, 'Back');

  expect(screen.getByRole('checkbox', { name: 'Sam' })).toBeOnTheScreen();
});

test('keeps typed text when the operator declines to discard it', async () => {
  const { user } = await renderEditor();
  await user.paste(screen.getByLabelText('Notes'), 'Likes trains');

  await pressButton(user, 'Back');
  await pressButton(user, 'Keep editing');

  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Likes trains');
});

test('leaves the student unchanged after Discard', async () => {
  const { user } = await renderEditor();
  await user.paste(screen.getByLabelText('Name'), 'Samuel');

  await pressButton(user, 'Back');
  await pressButton(user, 'Discard');

  expect(screen.getByRole('checkbox')).toHaveAccessibleName('Sam');
});
