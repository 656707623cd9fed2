import Chance from 'chance';
import mean from 'lodash/mean';
import times from 'lodash/times';
import uniq from 'lodash/uniq';

import {
  createBasketball,
  MAX_BASKETBALL_COUNT,
} from '@/lib/domain/games/basketball/basketball-state';
import { getRimCenter } from '@/lib/domain/games/basketball/hoop';
import { PLAY_DURATION_MS } from '@/lib/domain/games/game-clock';
import { createReleasedPointer, playBasketball, PLAYFIELDS } from '@/test/support/game-simulation';

const STRAIGHT_FLICK = createReleasedPointer({ x: 0, y: 150 });
/** A ball thrown at this phase arrives as the hoop crosses the center. */
const CENTERED_HOOP_PHASE = -0.8;
const SCORING_THROW = { pointer: STRAIGHT_FLICK, hoopPhase: CENTERED_HOOP_PHASE };

/** A random flick ignores the hoop, has any length, and deviates from straight up by 25° (SD). */
function getRandomFlickScoreRate(playfield, score = 0) {
  const chance = new Chance(7);
  const outcomes = times(150, () => {
    const angle = (chance.normal({ dev: 25 }) * Math.PI) / 180;
    const length = chance.integer({ min: 20, max: 350 });
    const pointer = createReleasedPointer({
      x: length * Math.sin(angle),
      y: length * Math.cos(angle),
    });
    const hoopPhase = chance.floating({ min: 0, max: 2 * Math.PI });
    const { events } = playBasketball({ pointer, hoopPhase, score }, 2000, {
      playfield,
      frameMs: 200,
    });
    return Number(events.includes('score'));
  });
  return mean(outcomes);
}

describe('a throw', () => {
  it('rises above the rim, falls and passes through the net', () => {
    const { frames } = playBasketball(SCORING_THROW, 2000);
    const phases = uniq(frames.map((frame) => frame.balls[0].phase));
    expect(phases).toEqual(['held', 'rising', 'falling', 'inNet']);
  });

  it('scores once', () => {
    expect(playBasketball(SCORING_THROW, 6000).state.score).toBe(1);
  });

  it('can bounce off the rim and still score', () => {
    const pointer = createReleasedPointer({ x: 50, y: 150 });
    const { events } = playBasketball({ ...SCORING_THROW, pointer }, 3000);
    expect(uniq(events)).toEqual(['throw', 'bounce', 'score']);
  });

  it('costs no points when it misses', () => {
    const pointer = createReleasedPointer({ x: 300, y: 20 });
    expect(playBasketball({ ...SCORING_THROW, pointer, score: 4 }, 3000).state.score).toBe(4);
  });

  it('needs only a tap', () => {
    const pointer = createReleasedPointer({ x: 0, y: 0 });
    expect(playBasketball({ ...SCORING_THROW, pointer }, 2000).state.score).toBe(1);
  });

  it('scores 3 with a bonus ball', () => {
    const balls = [createBasketball(MAX_BASKETBALL_COUNT - 1, 0)];
    expect(playBasketball({ ...SCORING_THROW, balls }, 2000).state.score).toBe(3);
  });
});

describe('a random flick', () => {
  it.each(Object.entries(PLAYFIELDS))(
    'scores at least 60%% of the time on a %s',
    (_name, playfield) => {
      expect(getRandomFlickScoreRate(playfield)).toBeGreaterThanOrEqual(0.6);
    },
  );

  it('scores less than half of the time after 20 points', () => {
    expect(getRandomFlickScoreRate(PLAYFIELDS.smallPhone, 20)).toBeLessThan(0.5);
  });
});

describe('the held ball', () => {
  it('follows the finger until its release', () => {
    const pointer = { ...createReleasedPointer({ x: 40, y: 30 }), isReleased: false };
    const [ball] = playBasketball({ pointer }, 1000).state.balls;
    expect(ball).toMatchObject({ phase: 'held', x: expect.closeTo(40) });
  });

  it('is replaced after a throw', () => {
    expect(playBasketball(SCORING_THROW, 700).state.balls[1].phase).toBe('held');
  });

  it('is thrown by a flick that came before it was served', () => {
    const { state } = playBasketball(SCORING_THROW, 200);
    expect(playBasketball({ ...state, pointer: STRAIGHT_FLICK }, 500).events).toEqual(['throw']);
  });

  it('is not replaced in the last second of play', () => {
    const timeMs = PLAY_DURATION_MS - 1600;
    const { state } = playBasketball({ ...SCORING_THROW, timeMs, elapsedMs: timeMs }, 1600);
    expect(state.balls).toHaveLength(1);
  });
});

describe('the hoop', () => {
  it('moves to both sides', () => {
    const { frames } = playBasketball({}, 9000);
    const positions = frames.map((frame) => getRimCenter(frame.hoopPhase, PLAYFIELDS.smallPhone).x);
    expect(Math.min(...positions)).toBeLessThan(-70);
    expect(Math.max(...positions)).toBeGreaterThan(70);
  });

  it('speeds up as the score rises', () => {
    const slowPhase = playBasketball({}, 1000).state.hoopPhase;
    expect(playBasketball({ score: 10 }, 1000).state.hoopPhase).toBeGreaterThan(slowPhase);
  });

  it('stays slow with reduced motion', () => {
    const slowPhase = playBasketball({}, 1000).state.hoopPhase;
    const { state } = playBasketball({ score: 10, isMotionReduced: true }, 1000);
    expect(state.hoopPhase).toBe(slowPhase);
  });
});
