/** Roles and states that React Native maps differently from a browser. */
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { openSetup, openTab, pressButton, TAB_ROLE } from '@/test/support/app-actions';
import { createStudent } from '@/test/support/factories';
import { renderApp } from '@/test/support/render-app';
import { hearDirection, renderSession } from '@/test/support/session-actions';

const students = [createStudent({ name: 'Sam' })];

/** Android sends an action to JavaScript only if the control declares it. */
async function performDeclaredAction(name: string, actionName: string) {
  const control = screen.getByRole('button', { name });
  if (!control.props.accessibilityActions?.some((action) => action.name === actionName)) return;
  await fireEvent(control, 'accessibilityAction', { nativeEvent: { actionName } });
}

it('marks the open tab as selected', async () => {
  const { user } = await renderApp();
  await openTab(user, 'Reports');
  expect(screen.getByRole(TAB_ROLE, { selected: true })).toHaveAccessibleName('Reports');
});

it("speaks a tab's position only where the system has no tab role", async () => {
  await renderApp();
  const { accessibilityValue } = screen.getByRole(TAB_ROLE, { name: 'Reports' }).props;
  expect(accessibilityValue.text).toBe(Platform.select({ ios: 'tab, 2 of 3' }));
});

it('expands a row with the Expand action', async () => {
  const { user } = await renderApp({ students });
  await openSetup(user, ['Sam']);
  await performDeclaredAction('More options', 'expand');
  expect(screen.getByRole('switch', { name: 'Adaptive noise' })).toBeOnTheScreen();
});

it('hides the answer with the Collapse action', async () => {
  const app = await renderSession({ settings: { autoScore: false } });
  await hearDirection(app);
  await pressButton(app.user, 'Answer');
  await performDeclaredAction('Answer', 'collapse');
  expect(screen.getByRole('button', { name: 'Answer' })).toBeCollapsed();
});

it("keeps the native view that receives VoiceOver's escape gesture in a dialog", async () => {
  const { user } = await renderApp({ students });
  await pressButton(user, 'Options for Sam');
  const [scrim] = screen.root.queryAll((view) => view.props.onAccessibilityEscape !== undefined);
  expect(scrim).toHaveProp('collapsable', false);
});
