import omit from 'lodash/omit';

import { createReleasedPointer, playBasketball, playCatch } from '@/test/support/game-simulation';

const DURATION_MS = 5002;

describe.each([
  ['basketball', playBasketball],
  ['catch', playCatch],
])('%s', (_name, playGame) => {
  function playAtFrameRate(framesPerSecond) {
    const frameMs = DURATION_MS / Math.round((framesPerSecond * DURATION_MS) / 1000);
    const pointer = createReleasedPointer({ x: 50, y: 150 });
    return omit(playGame({ pointer }, DURATION_MS, { frameMs }).state, 'elapsedMs', 'events');
  }

  it.each([10, 30, 90, 144])('reaches the same state at %i frames a second as at 60', (rate) => {
    expect(playAtFrameRate(rate)).toEqual(playAtFrameRate(60));
  });
});

it('does not skip ahead after a stalled frame', () => {
  expect(playCatch({}, 5000, { frameMs: 5000 }).state.timeMs).toBeLessThanOrEqual(250);
});
