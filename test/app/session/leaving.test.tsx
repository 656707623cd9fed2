import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { pressButton, selectPlacement } from '@/test/support/app-actions';
import { relaunchApp } from '@/test/support/render-app';
import {
  answerTrials,
  confirmDiscard,
  getActiveTrials,
  getCurrentAnswerKey,
  hearDirection,
  openPartialSummary,
  readSavedRecords,
  renderSession,
} from '@/test/support/session-actions';

/** Presses Android's back button, or reports an iOS back gesture that the native stack cancelled. */
async function sendBackEvent() {
  if (Platform.OS === 'android') return act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  const nativeScreens = screen.container.queryAll((node) => node.props.onNativeDismissCancelled);
  const event = { nativeEvent: { dismissCount: 1 } };
  await fireEvent(nativeScreens.at(-1), 'nativeDismissCancelled', event);
}

async function renderPartialSession(options = {}) {
  const app = await renderSession(options);
  await answerTrials(app);
  return app;
}

function getHeading(name: string) {
  return screen.getByRole('heading', { name });
}

describe('leaving partway', () => {
  test('asks about the partial session on Stop', async () => {
    const { user } = await renderPartialSession();
    await pressButton(user, 'Stop');
    expect(getHeading('Save the partial session?')).toBeOnTheScreen();
  });

  test('asks about the partial session on going back', async () => {
    await renderPartialSession();
    await sendBackEvent();
    expect(getHeading('Save the partial session?')).toBeOnTheScreen();
  });

  test('offers to save on going back from the summary', async () => {
    const app = await renderPartialSession();
    await openPartialSummary(app);
    await sendBackEvent();
    await pressButton(app.user, 'Save session');
    expect(await readSavedRecords(app, 'Sam')).toMatchObject([{ session: { status: 'partial' } }]);
  });

  test('gives no free replay for Stop and Keep going', async () => {
    const app = await renderSession();
    await hearDirection(app);
    await pressButton(app.user, 'Stop');
    await pressButton(app.user, 'Keep going');
    expect(app.services.audioPlayer.speeches).toHaveLength(1);
  });

  test('returns from a partial summary to the same trial', async () => {
    const app = await renderPartialSession();
    await openPartialSummary(app);
    await pressButton(app.user, 'Back');
    expect(screen.getByText('2 of 10')).toBeOnTheScreen();
  });

  test('keeps the trials when Discard is not confirmed', async () => {
    const app = await renderPartialSession();
    await pressButton(app.user, 'Stop');
    await pressButton(app.user, 'Discard');
    await pressButton(app.user, 'Cancel');
    expect(getActiveTrials(app)).toHaveLength(1);
  });

  test('ends a session with no trial without a record', async () => {
    const app = await renderSession();
    await pressButton(app.user, 'Stop');
    await pressButton(app.user, 'End session');
    expect(getHeading('Students')).toBeOnTheScreen();
    expect(await readSavedRecords(app, 'Sam')).toEqual([]);
  });
});

describe('after a kill', () => {
  async function relaunchPartialSession(options = {}) {
    const { services } = await renderPartialSession(options);
    return relaunchApp(services);
  }

  test('Resume speaks the direction of the next trial', async () => {
    const app = await relaunchPartialSession();
    const { audioKey } = getCurrentAnswerKey(app).exercise;
    await pressButton(app.user, 'Resume');
    expect(screen.getByText('2 of 10')).toBeOnTheScreen();
    expect(app.services.audioPlayer.speeches.at(-1)).toMatchObject({ audioKey, isOpen: true });
  });

  test('Save stores the partial session', async () => {
    const app = await relaunchPartialSession();
    await pressButton(app.user, 'Save');
    expect(await readSavedRecords(app, 'Sam')).toMatchObject([
      { session: { status: 'partial' }, trials: [{ result: 'correct' }] },
    ]);
  });

  test('Save first shows the suggestion of a placement', async () => {
    const app = await relaunchPartialSession({
      configure: selectPlacement,
    });
    await pressButton(app.user, 'Save');
    expect(screen.getByText('Starting level')).toBeOnTheScreen();
  });

  test('Discard is not asked again at the next launch', async () => {
    const app = await relaunchPartialSession();
    await pressButton(app.user, 'Discard');
    await confirmDiscard(app);
    await relaunchApp(app.services);
    expect(screen.queryByText('Unfinished session')).not.toBeOnTheScreen();
  });

  test('offers the session once a failed read succeeds', async () => {
    const { services } = await renderPartialSession();
    services.keyValueStore.failingReadKeys.add('active-session');
    const { user } = await relaunchApp(services);
    expect(getHeading('Could not read the unfinished session')).toBeOnTheScreen();

    services.keyValueStore.failingReadKeys.clear();
    await pressButton(user, 'Try again');
    expect(getHeading('Unfinished session')).toBeOnTheScreen();
  });
});
