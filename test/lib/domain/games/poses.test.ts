import compact from 'lodash/compact';
import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';
import uniqWith from 'lodash/uniqWith';

import {
  getFarBallPose,
  getFlickHandPose,
  getNearBallPose,
} from '@/lib/domain/games/basketball/basketball-poses';
import { getBurstPose, getCelebratingMascotPose, isHintVisible } from '@/lib/domain/games/poses';
import { createReleasedPointer, playBasketball, PLAYFIELDS } from '@/test/support/game-simulation';

const pointer = createReleasedPointer({ x: 20, y: 150 });

function listPoses(frames, getPose) {
  return compact(frames.map((frame) => getPose(frame, PLAYFIELDS.smallPhone, 0)));
}

describe('the hint', () => {
  it('shows before the first touch', () => {
    expect(isHintVisible(playBasketball({}, 500).state)).toBe(true);
  });

  it('hides after a touch', () => {
    expect(isHintVisible(playBasketball({ pointer }, 500).state)).toBe(false);
  });

  it('returns after 3 seconds without a touch', () => {
    expect(isHintVisible(playBasketball({ pointer }, 3100).state)).toBe(true);
  });
});

it('keeps a ball at the same size as it passes behind the rim', () => {
  const { frames } = playBasketball({ pointer }, 2000);
  const lastNearPose = listPoses(frames, getNearBallPose).at(-1);
  expect(listPoses(frames, getFarBallPose)[0].scale).toBeCloseTo(lastNearPose.scale);
});

describe.each([
  ['hint', getFlickHandPose],
  ['burst', getBurstPose],
  ['mascot', getCelebratingMascotPose],
])('the %s', (_name, getPose) => {
  function countTransforms(isMotionReduced) {
    const { frames } = playBasketball({ pointer, isMotionReduced }, 4000);
    const transforms = listPoses(frames, getPose).map((pose) => omit(pose, 'opacity'));
    return uniqWith(transforms, isEqual).length;
  }

  it('moves', () => {
    expect(countTransforms(false)).toBeGreaterThan(1);
  });

  it('stays still with reduced motion', () => {
    expect(countTransforms(true)).toBe(1);
  });
});
