import { screen } from '@testing-library/react-native';

import { moveSlider, openTab, pressButton, pressControl } from '@/test/support/app-actions';
import { advanceTime, relaunchApp, renderApp } from '@/test/support/render-app';

async function renderSettings() {
  const app = await renderApp();
  await openTab(app.user, 'Settings');
  return app;
}

async function reopenSettings(services) {
  const { user } = await relaunchApp(services);
  await openTab(user, 'Settings');
}

test.each(['Spoken directions', 'Auto-scoring', 'Randomize', 'Highlights', 'Reward games'])(
  'keeps "%s" off after a restart',
  async (name) => {
    const { user, services } = await renderSettings();
    await pressControl(user, 'switch', name);

    await reopenSettings(services);

    expect(screen.getByRole('switch', { checked: false })).toHaveAccessibleName(name);
  },
);

test.each(['Cheer', 'Boing', 'Traffic', 'Catch'])(
  'keeps the choice "%s" after a restart',
  async (name) => {
    const { user, services } = await renderSettings();
    await pressControl(user, 'radio', name);

    await reopenSettings(services);

    expect(screen.getByRole('radio', { name })).toBeChecked();
  },
);

test('starts with chime, soft tone, classroom noise and alternating games', async () => {
  await renderSettings();

  for (const name of ['Chime', 'Soft tone', 'Classroom', 'Alternate']) {
    expect(screen.getByRole('radio', { name })).toBeChecked();
  }
});

test('shows the SNR of the default noise level', async () => {
  await renderSettings();

  await moveSlider('Default noise level', 10);

  expect(screen.getByText(/^\+20 dB SNR/)).toBeOnTheScreen();
});

test('plays a sound when it is chosen', async () => {
  const { user, services } = await renderSettings();

  await pressControl(user, 'radio', 'Bell');

  expect(services.audioPlayer.soundEffects).toHaveLength(1);
});

test('downloads and plays a noise when it is chosen', async () => {
  const { user, services } = await renderSettings();

  await pressControl(user, 'radio', 'Traffic');

  expect(services.audioPlayer.noises.at(-1)).toMatchObject({
    audioKey: 'noise-traffic',
    isOpen: true,
  });
});

test('stops the noise preview after three seconds', async () => {
  const { user, services } = await renderSettings();
  await pressControl(user, 'radio', 'Traffic');

  await advanceTime(3000);

  expect(services.audioPlayer.countOpenPlayers()).toBe(0);
});

test('states in About that no clinician reviewed the curriculum and that the voice is synthetic', async () => {
  const { user } = await renderSettings();

  await pressButton(user, /^About Fennlo/);

  expect(
    screen.getByText('No clinician has reviewed the curriculum. The voice is synthetic.'),
  ).toBeOnTheScreen();
});
