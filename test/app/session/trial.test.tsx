import { fireEvent, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { useKeepAwake } from 'expo-keep-awake';

import { getFakeManifest } from '@/dev/stand-ins/fake-content-source';
import { pressButton } from '@/test/support/app-actions';
import { advanceTime } from '@/test/support/render-app';
import { listOutlinedItemIds, touchItem } from '@/test/support/scene-actions';
import {
  answerTrials,
  getActiveTrials,
  getCurrentAnswerKey,
  hearDirection,
  renderSession,
  skipTrials,
  tapAnswer,
} from '@/test/support/session-actions';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  selectionAsync: jest.fn(async () => {}),
}));
jest.mock('expo-keep-awake');
// The preset gives every asset the same id.
jest.mock('@/assets/sounds/boing.wav', () => 'boing');

describe('the direction', () => {
  test('plays with its text hidden', async () => {
    const app = await renderSession();
    const { audioKey, text } = getCurrentAnswerKey(app).exercise;
    expect(app.services.audioPlayer.speeches).toMatchObject([{ audioKey, isOpen: true }]);
    expect(screen.queryByText(text)).not.toBeOnTheScreen();
  });

  test('shows its text when the operator asks', async () => {
    const app = await renderSession();
    await pressButton(app.user, 'Show text');
    expect(screen.getByText(getCurrentAnswerKey(app).exercise.text)).toBeOnTheScreen();
  });

  test('changes "Listen" to "Your turn" at its end', async () => {
    const app = await renderSession();
    expect(screen.getByText('Listen')).toBeOnTheScreen();
    await hearDirection(app);
    expect(screen.getByText('Your turn')).toBeOnTheScreen();
  });

  test('highlights every item that a noun names at the start of that word', async () => {
    const app = await renderSession({ level: 7 });
    const { audioKey, highlightCues } = getCurrentAnswerKey(app).exercise;
    const { wordStartsMs } = getFakeManifest().clips.find((clip) => clip.audioKey === audioKey);
    await hearDirection(app);
    await advanceTime(1000);
    // Unlike a user's press, fireEvent takes no time, so the clip is at position 0.
    await fireEvent.press(screen.getByRole('button', { name: 'Replay' }));

    await advanceTime(wordStartsMs[highlightCues[0].wordIndex] - 1);
    expect(screen.queryAllByTestId(/^highlight-/)).toHaveLength(0);
    await advanceTime(1);
    expect(screen.queryAllByTestId(/^highlight-/)).toHaveLength(4);
  });

  test('plays again on Replay', async () => {
    const app = await renderSession();
    const { audioKey } = getCurrentAnswerKey(app).exercise;
    await hearDirection(app);
    await pressButton(app.user, 'Replay');
    expect(app.services.audioPlayer.speeches).toMatchObject([{ audioKey }, { audioKey }]);
  });
});

describe('a tap', () => {
  test('gets the listening cue when it is early', async () => {
    const app = await renderSession();
    await tapAnswer(app);
    expect(screen.getByText('Listen first')).toBeOnTheScreen();
  });

  test('outlines its item and gives a haptic', async () => {
    const app = await renderSession({ categoryId: 'temporal' });
    const [name] = getCurrentAnswerKey(app).labels.correct;
    await hearDirection(app);
    jest.mocked(Haptics.selectionAsync).mockClear();
    await pressButton(app.user, name);
    expect(screen.getByRole('button', { name })).toBeSelected();
    expect(Haptics.selectionAsync).toHaveBeenCalledTimes(1);
  });

  test('counts when it is a long press', async () => {
    const app = await renderSession();
    const [name] = getCurrentAnswerKey(app).labels.correct;
    await hearDirection(app);
    await app.user.longPress(screen.getByRole('button', { name }));
    expect(getActiveTrials(app)).toMatchObject([{ result: 'correct' }]);
  });

  test('prompts for Done where only Done scores', async () => {
    const app = await renderSession({ categoryId: 'quantSpatial' });
    await hearDirection(app);
    await pressButton(app.user, getCurrentAnswerKey(app).labels.correct[0]);
    expect(screen.getByText('Then tap Done')).toBeOnTheScreen();
  });

  test('enables Done', async () => {
    const app = await renderSession({ categoryId: 'quantSpatial' });
    await hearDirection(app);
    expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
    await pressButton(app.user, getCurrentAnswerKey(app).labels.correct[0]);
    expect(screen.getByRole('button', { name: 'Done' })).toBeEnabled();
  });
});

describe('feedback', () => {
  test('shows the right answer after a miss, with the chosen sound', async () => {
    const app = await renderSession({ settings: { incorrectSound: 'boing' } });
    const [itemId] = getCurrentAnswerKey(app).exercise.expectedTaps;
    await hearDirection(app);
    await tapAnswer(app, 'incorrect');
    expect(screen.getByTestId(`answer-${itemId}`)).toBeOnTheScreen();
    expect(app.services.audioPlayer.soundEffects).toMatchObject([{ assetId: 'boing' }]);
  });

  test('is seen in words when the sound is silent', async () => {
    const app = await renderSession({ settings: { correctSound: 'silent' } });
    await hearDirection(app);
    await tapAnswer(app);
    expect(screen.getByText('Yes!')).toBeOnTheScreen();
    expect(app.services.audioPlayer.soundEffects).toEqual([]);
  });

  test('plays no sound for a skip', async () => {
    const app = await renderSession();
    await skipTrials(app);
    expect(screen.getByText('2 of 10')).toBeOnTheScreen();
    expect(app.services.audioPlayer.soundEffects).toEqual([]);
  });

  test('fills a token for a miss too', async () => {
    const app = await renderSession({ settings: { rewardInterval: 5 } });
    await answerTrials(app, 1, 'incorrect');
    expect(screen.getByRole('img', { name: /^1 of 5 stars/ })).toBeOnTheScreen();
  });
});

describe('manual scoring', () => {
  const settings = { autoScore: false, spokenDirections: false };

  test('replaces Done with ✓ and ✗', async () => {
    const app = await renderSession({ settings });
    expect(screen.queryByRole('button', { name: 'Done' })).not.toBeOnTheScreen();
    await pressButton(app.user, 'Mark correct');
    expect(getActiveTrials(app)).toMatchObject([{ result: 'correct', scoredBy: 'manual' }]);
  });

  test('marks the expected items only while Answer is held', async () => {
    await renderSession({ settings, categoryId: 'temporal' });
    await fireEvent(screen.getByRole('button', { name: 'Answer' }), 'longPress');
    expect(screen.queryAllByTestId(/^answer-/)).toHaveLength(2);
    await fireEvent(screen.getByRole('button', { name: 'Answer' }), 'pressOut');
    expect(screen.queryAllByTestId(/^answer-/)).toHaveLength(0);
  });

  test('names the expected items on a plain press of Answer', async () => {
    const app = await renderSession({ settings, categoryId: 'temporal' });
    const [firstLabel, secondLabel] = getCurrentAnswerKey(app).labels.correct;
    await pressButton(app.user, 'Answer');
    expect(screen.getByText(`Answer: ${firstLabel}, then ${secondLabel}`)).toBeOnTheScreen();
  });

  test('hides the answer again for the next trial', async () => {
    const app = await renderSession({ settings });
    await pressButton(app.user, 'Answer');
    await skipTrials(app);
    expect(screen.queryByText(/^Answer:/)).not.toBeOnTheScreen();
  });
});

test('keeps the screen awake', async () => {
  jest.mocked(useKeepAwake).mockClear();
  await renderSession({ configure: async () => expect(useKeepAwake).not.toHaveBeenCalled() });
  expect(useKeepAwake).toHaveBeenCalled();
});

test('outlines a touched picture before it scores the trial', async () => {
  const app = await renderSession();
  await hearDirection(app);
  const { exercise, labels } = getCurrentAnswerKey(app);

  await touchItem(labels.correct[0]);

  expect(listOutlinedItemIds()).toEqual(exercise.expectedTaps);
  expect(getActiveTrials(app)).toEqual([]);
});

test('keeps only the counted outline when two pictures are touched at once', async () => {
  const app = await renderSession();
  await hearDirection(app);
  const { exercise, labels } = getCurrentAnswerKey(app);

  for (const name of [...labels.correct, ...labels.incorrect]) await touchItem(name);
  await advanceTime(100);

  expect(listOutlinedItemIds()).toEqual(exercise.expectedTaps);
});
