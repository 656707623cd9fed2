import times from 'lodash/times';
import uniq from 'lodash/uniq';

import { BASKET_WIDTH } from '@/lib/domain/games/catch/basket';
import { CATCH_BALL_COUNT } from '@/lib/domain/games/catch/catch-state';
import { PLAY_DURATION_MS } from '@/lib/domain/games/game-clock';
import { createReleasedPointer, playCatch, PLAYFIELDS } from '@/test/support/game-simulation';

const TAP_INTERVAL_MS = 250;

function isFalling(ball) {
  return !ball.caught && ball.landedAtMs === null;
}

/** Plays a whole game, tapping under the lowest falling ball. */
function playOptimalGame(playfield) {
  let { state } = playCatch({}, 0);
  while (state.timeMs < PLAY_DURATION_MS) {
    const pointer = createReleasedPointer({ x: state.balls.find(isFalling)?.x ?? 0, y: 0 });
    state = playCatch({ ...state, pointer }, TAP_INTERVAL_MS, { playfield }).state;
  }
  return state;
}

describe.each(Object.entries(PLAYFIELDS))('on a %s', (_name, playfield) => {
  it('lets optimal play catch 15 plain balls and 3 bonus balls', () => {
    expect(playOptimalGame(playfield).score).toBe(15 + 3 * 3);
  });

  it('leaves no ball in the air at the ending, even at the lowest gravity', () => {
    const { state } = playCatch({ isMotionReduced: true }, PLAY_DURATION_MS, { playfield });
    expect(state.balls.filter(isFalling)).toEqual([]);
  });

  it('stops the basket at the edge', () => {
    const pointer = createReleasedPointer({ x: 5000, y: 0 });
    const { state } = playCatch({ pointer }, 1000, { playfield });
    expect(state.basketX + BASKET_WIDTH / 2).toBeCloseTo(playfield.width / 2);
  });
});

it('gives points to a child who never moves the basket', () => {
  const scores = times(
    8,
    (index) => playCatch({ seed: 100 * index }, PLAY_DURATION_MS).state.score,
  );
  expect(Math.min(...scores)).toBeGreaterThan(0);
});

it('lets a missed ball land without an event', () => {
  const { state } = playCatch({}, 900);
  const pointer = createReleasedPointer({ x: -500 * Math.sign(state.balls[0].x), y: 0 });
  const { frames } = playCatch({ ...state, pointer }, 4000);
  const landingIndex = frames.findIndex((frame) => frame.balls[0].landedAtMs !== null);
  expect(frames[landingIndex]).toMatchObject({ events: [], score: 0 });
});

it('gives each caught ball its own position in the pile', () => {
  const { balls } = playOptimalGame(PLAYFIELDS.smallPhone);
  const positions = balls.map(({ x, y }) => `${Math.round(x)},${Math.round(y)}`);
  expect(uniq(positions)).toHaveLength(CATCH_BALL_COUNT);
});

it('carries the caught balls with the basket', () => {
  const pointer = createReleasedPointer({ x: -100, y: 0 });
  const { state } = playCatch({ ...playOptimalGame(PLAYFIELDS.smallPhone), pointer }, 40);
  const offsets = state.balls.map((ball) => Math.abs(ball.x - state.basketX));
  expect(Math.max(...offsets)).toBeLessThan(BASKET_WIDTH / 2);
});

it('drops the balls elsewhere with another seed', () => {
  const [firstX, secondX] = [1, 2].map((seed) => playCatch({ seed }, 900).state.balls[0].x);
  expect(firstX).not.toBeCloseTo(secondX);
});
