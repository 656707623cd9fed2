import { screen } from '@testing-library/react-native';

import { moveSlider, pressButton, pressControl } from '@/test/support/app-actions';
import { advanceTime } from '@/test/support/render-app';
import { renderSession, skipTrials } from '@/test/support/session-actions';

const names = ['Ana', 'Ben'];

test('waits for Ready before it speaks the direction', async () => {
  const { user, services } = await renderSession({ names });
  await advanceTime(5000);
  expect(services.audioPlayer.speeches).toHaveLength(0);
  await pressButton(user, 'Ready');
  expect(services.audioPlayer.speeches).toHaveLength(1);
});

test.each([
  ['the handover', ['Group']],
  ['the middle of a trial', ['Ready', 'Stop', 'A student left']],
])('removes a student who leaves at %s', async (_moment, buttonNames) => {
  const { user } = await renderSession({ names });
  for (const name of buttonNames) await pressButton(user, name);
  await pressControl(user, 'switch', 'Ana');
  await pressButton(user, 'Continue');
  expect(screen.getByRole('heading', { name: 'Ben' })).toBeOnTheScreen();
});

test('continues from the summary with a student who returns after the others finished', async () => {
  const app = await renderSession({ names, configure: () => moveSlider('Trials', 6) });
  await pressButton(app.user, 'Group');
  await pressControl(app.user, 'switch', 'Ana');
  await pressButton(app.user, 'Continue');
  await skipTrials(app, 3);

  await pressButton(app.user, 'Continue with Ana');

  expect(screen.getByText('1 of 3')).toBeOnTheScreen();
});

test('alternates the games for each student', async () => {
  const app = await renderSession({
    names,
    settings: { rewardInterval: 3, trialCountScope: 'eachStudent' },
  });
  const gameNames = [];

  for (const trialCount of [5, 1, 5, 1]) {
    await skipTrials(app, trialCount);
    gameNames.push(screen.getByRole('img', { name: /^\w+ game$/ }).props['aria-label']);
    await pressButton(app.user, 'End game');
  }

  expect(gameNames).toEqual(['Basketball game', 'Basketball game', 'Catch game', 'Catch game']);
});
