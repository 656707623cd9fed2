import { act, screen } from '@testing-library/react-native';

import { moveSlider, pressButton, pressControl } from '@/test/support/app-actions';
import { createFakeServices } from '@/test/support/fake-services';
import { advanceTime } from '@/test/support/render-app';
import {
  answerTrials,
  finishFeedback,
  getActiveTrials,
  hearDirection,
  openPartialSummary,
  renderSession,
  skipTrials,
  tapAnswer,
} from '@/test/support/session-actions';

const settings = { noiseLevel: 50 };

async function enableAdaptiveNoise(user) {
  await pressButton(user, 'More options');
  await pressControl(user, 'switch', 'Adaptive noise');
}

test('shows the nominal SNR beside the slider, and "Quiet" at 0', async () => {
  await renderSession({ settings });
  expect(screen.getByText('+6 dB SNR')).toBeOnTheScreen();
  await moveSlider('Noise level', 0);
  expect(screen.getByText('Quiet')).toBeOnTheScreen();
});

test('sets the gain at once when the slider moves', async () => {
  const { services } = await renderSession({ settings });
  await moveSlider('Noise level', 100);
  expect(services.audioPlayer.noises).toMatchObject([{ gains: [0.5, 1] }]);
});

test('keeps one loop playing through speech, feedback and handovers', async () => {
  const app = await renderSession({ settings, names: ['Ana', 'Ben'] });
  await answerTrials(app, 2);
  expect(app.services.audioPlayer.noises).toMatchObject([{ isOpen: true, gains: [0.5] }]);
});

test('pauses for a game and returns after it', async () => {
  const app = await renderSession({ settings: { ...settings, rewardInterval: 3 } });
  await skipTrials(app, 3);
  expect(app.services.audioPlayer.getNoiseGain()).toBe(0);
  await pressButton(app.user, 'End game');
  expect(app.services.audioPlayer.getNoiseGain()).toBe(0.5);
});

test('pauses for the summary', async () => {
  const app = await renderSession({ settings });
  await skipTrials(app);
  await openPartialSummary(app);
  expect(app.services.audioPlayer.countOpenPlayers()).toBe(0);
});

test('disables the slider with the reason, and reports it, when the loop fails', async () => {
  const { services } = await renderSession({ settings });
  await act(() => services.audioPlayer.noises[0].end('failed'));
  expect(screen.getByLabelText('Noise level')).toBeDisabled();
  expect(screen.getByText('Noise could not play')).toBeOnTheScreen();
  expect(services.crashReporter.failedAudioKeys).toEqual(['noise-classroom']);
});

test('records level 0 when the loop was never downloaded', async () => {
  const services = createFakeServices();
  services.contentSource.mode = 'failure';
  const app = await renderSession({ settings, services });
  await advanceTime(30_000);
  await pressButton(app.user, 'Run with spoken directions off');

  await tapAnswer(app);

  expect(screen.getByText('Noise is not downloaded')).toBeOnTheScreen();
  expect(getActiveTrials(app)).toMatchObject([{ noiseLevel: 0 }]);
});

describe('adaptive noise', () => {
  test('changes gradually during the feedback', async () => {
    const app = await renderSession({ configure: enableAdaptiveNoise });
    const { audioPlayer } = app.services;
    await hearDirection(app);
    await tapAnswer(app, 'incorrect');

    await advanceTime(200);
    expect(audioPlayer.getNoiseGain()).toBeLessThan(0.1);
    expect(audioPlayer.getNoiseGain()).toBeGreaterThan(0.06);
    await finishFeedback(app);
    expect(audioPlayer.getNoiseGain()).toBe(0.06);
  });

  test('reaches its level before the direction, however soon Ready is pressed', async () => {
    const app = await renderSession({ names: ['Ana', 'Ben'], configure: enableAdaptiveNoise });
    await pressButton(app.user, 'Ready');
    expect(app.services.audioPlayer.getNoiseGain()).toBe(0.1);
  });

  test('abandons a change in progress when the slider moves', async () => {
    const app = await renderSession({ configure: enableAdaptiveNoise });
    await hearDirection(app);
    await tapAnswer(app, 'incorrect');
    await moveSlider('Noise level', 30);
    await finishFeedback(app);
    expect(app.services.audioPlayer.getNoiseGain()).toBe(0.3);
  });

  test('can be resumed after a stray tap on the slider', async () => {
    const { services, user } = await renderSession({ configure: enableAdaptiveNoise });
    await moveSlider('Noise level', 90);
    await pressButton(user, 'Stop');
    await pressButton(user, 'Resume adaptive noise');
    expect(services.audioPlayer.getNoiseGain()).toBe(0.1);
  });

  test('is not offered in a session that started without it', async () => {
    const { user } = await renderSession({ settings });
    await pressButton(user, 'Stop');
    expect(screen.queryByRole('button', { name: 'Resume adaptive noise' })).toBeNull();
  });
});
