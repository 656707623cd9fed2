import { act, render, screen, userEvent } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { Profiler } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';

import { RewardGame } from '@/components/games/RewardGame';
import { GAME_DURATION_MS, PLAY_DURATION_MS } from '@/lib/domain/games/game-clock';
import { ServicesContext } from '@/lib/hooks/use-services';
import { createFakeServices } from '@/test/support/fake-services';
import { advanceTime } from '@/test/support/render-app';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
}));

async function renderGame(gameId = 'basketball') {
  jest.useFakeTimers();
  jest.mocked(impactAsync).mockClear();
  const services = createFakeServices();
  const onFinish = jest.fn();
  const onRender = jest.fn();
  const createElement = (isPaused) => (
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <Profiler id="game" onRender={onRender}>
          <RewardGame gameId={gameId} studentName="Sam" isPaused={isPaused} onFinish={onFinish} />
        </Profiler>
      </ServicesContext>
    </GestureHandlerRootView>
  );
  await render(createElement(false));
  const setPaused = (isPaused) => screen.rerender(createElement(isPaused));
  return { services, onFinish, onRender, setPaused };
}

/** A straight flick at the start of a game always scores. */
async function scoreBasket() {
  // fireGestureHandler cannot send touch events.
  const { onTouchesDown, onTouchesUp } = getByGestureTestId('game-gesture').config;
  await act(() => {
    onTouchesDown({ changedTouches: [{ id: 0, x: 160, y: 550 }] });
    onTouchesUp({ changedTouches: [{ id: 0, x: 160, y: 450 }] });
  });
  await advanceTime(2500);
}

function getTimerOffsetPercent() {
  return parseFloat(getAnimatedStyle(screen.getByTestId('timer-bar')).transform[0].translateX);
}

// Reanimated unregisters a frame callback in the next frame, and starts no new loop until it has.
afterEach(() => advanceTime(100));

describe.each(['basketball', 'catch'])('%s', (gameId) => {
  it('finishes at exactly 20 seconds', async () => {
    const { onFinish } = await renderGame(gameId);
    await advanceTime(19_999);
    expect(onFinish).not.toHaveBeenCalled();
    await advanceTime(1);
    expect(onFinish).toHaveBeenCalledTimes(1);
  });
});

describe('pausing', () => {
  it('does not count paused time', async () => {
    const { onFinish, setPaused } = await renderGame();
    await advanceTime(5000);
    await setPaused(true);
    await advanceTime(60_000);
    await setPaused(false);
    await advanceTime(14_999);
    expect(onFinish).not.toHaveBeenCalled();
    await advanceTime(1);
    expect(onFinish).toHaveBeenCalledTimes(1);
  });

  it('holds the timer bar', async () => {
    const { setPaused } = await renderGame();
    await advanceTime(PLAY_DURATION_MS / 10);
    await setPaused(true);
    await advanceTime(5000);
    expect(getTimerOffsetPercent()).toBeCloseTo(-10, 0);
  });

  it('does not repeat the ending sound', async () => {
    const { services, setPaused } = await renderGame();
    await advanceTime(PLAY_DURATION_MS);
    await setPaused(true);
    await setPaused(false);
    await advanceTime(100);
    expect(services.audioPlayer.soundEffects).toHaveLength(1);
  });
});

describe('End game', () => {
  it('finishes at once', async () => {
    const { onFinish } = await renderGame();
    await userEvent.press(screen.getByRole('button', { name: 'End game' }));
    expect(onFinish).toHaveBeenCalledTimes(1);
  });

  it('finishes only once after a double press and the timeout', async () => {
    const { onFinish } = await renderGame();
    await userEvent.press(screen.getByRole('button', { name: 'End game' }));
    await userEvent.press(screen.getByRole('button', { name: 'End game' }));
    await advanceTime(GAME_DURATION_MS);
    expect(onFinish).toHaveBeenCalledTimes(1);
  });
});

describe('a basket', () => {
  it('raises the score', async () => {
    await renderGame();
    await scoreBasket();
    expect(screen.getByRole('img', { name: '1 star' })).toBeOnTheScreen();
  });

  it('plays a sound for the throw and for the score', async () => {
    const { services } = await renderGame();
    await scoreBasket();
    expect(services.audioPlayer.soundEffects).toHaveLength(2);
  });

  it('gives haptic feedback', async () => {
    await renderGame();
    await scoreBasket();
    expect(impactAsync).toHaveBeenLastCalledWith('medium');
  });
});

describe('the ending', () => {
  it('praises a child who scored nothing', async () => {
    await renderGame();
    await advanceTime(PLAY_DURATION_MS);
    expect(screen.getByRole('heading', { name: 'Great job, Sam!' })).toBeOnTheScreen();
  });

  it('repeats the score', async () => {
    await renderGame();
    await scoreBasket();
    await advanceTime(PLAY_DURATION_MS - 2000);
    expect(screen.getAllByRole('img', { name: '1 star' })).toHaveLength(2);
  });
});

it('gives a screen reader the remaining seconds', async () => {
  await renderGame();
  await advanceTime(PLAY_DURATION_MS - 15_000);
  expect(screen.getByRole('timer', { name: 'Time left' })).toHaveAnimatedProps({
    accessibilityValue: { text: '15 seconds' },
  });
});

it('animates without a React render', async () => {
  const { onRender } = await renderGame();
  await advanceTime(100);
  onRender.mockClear();
  await advanceTime(2000);
  expect(getTimerOffsetPercent()).toBeLessThan(-10);
  expect(onRender).not.toHaveBeenCalled();
});
