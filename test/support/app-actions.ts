import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { advanceTime } from './render-app';

/** iOS maps the tab role to no trait. */
export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** Presses the control with `role` and `name`, and lets what it starts settle. */
export async function pressControl(user, role: string, name: string | RegExp) {
  await user.press(await screen.findByRole(role, { name }));
  await advanceTime();
}

export function pressButton(user, name: string | RegExp) {
  return pressControl(user, 'button', name);
}

export function openTab(user, name: string) {
  return pressControl(user, TAB_ROLE, name);
}

export async function moveSlider(label: string, value: number) {
  const slider = screen.getByTestId(`slider-${label}`, { includeHiddenElements: true });
  await fireEvent(slider, 'valueChange', value);
  await advanceTime();
}

export async function openSetup(user, names: string[]) {
  for (const name of names) await pressControl(user, 'checkbox', name);
  await pressButton(user, 'Start');
}

/** Chooses Find my level in Session Setup, which must show one student. */
export async function selectPlacement(user) {
  await pressButton(user, /^Level \d+,/);
  await pressButton(user, 'Find my level');
}

/** Goes from Students to the Session screen. `configure` runs while Session Setup is open. */
export async function startSessionFor(user, names: string[], configure = async () => {}) {
  await openSetup(user, names);
  await configure();
  await pressButton(user, 'Start session');
}
