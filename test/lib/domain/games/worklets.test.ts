/**
 * On a phone, a worklet is rebuilt in a separate runtime from its source and its captured values.
 * Jest and browsers call the original function, which hides a missing directive or a late definition.
 */
import { runInNewContext } from 'node:vm';

import isFunction from 'lodash/isFunction';
import memoize from 'lodash/memoize';

import * as basketballPoses from '@/lib/domain/games/basketball/basketball-poses';
import { stepBasketball } from '@/lib/domain/games/basketball/step-basketball';
import * as catchPoses from '@/lib/domain/games/catch/catch-poses';
import { stepCatch } from '@/lib/domain/games/catch/step-catch';
import { advanceGame } from '@/lib/domain/games/game-clock';
import {
  getBurstPose,
  getCelebratingMascotPose,
  getWatchingMascotPose,
} from '@/lib/domain/games/poses';
import {
  createReleasedPointer,
  playBasketball,
  playCatch,
  PLAYFIELDS,
} from '@/test/support/game-simulation';

const FRAME_MS = 100;
const SHARED_POSE_GETTERS = [getBurstPose, getCelebratingMascotPose, getWatchingMascotPose];
const playfield = PLAYFIELDS.smallPhone;

const rebuildWorklet = memoize((worklet) => {
  if (!worklet.__initData) throw new Error(`${worklet.name} is not a worklet.`);
  const capturedValues = worklet.__closure ?? [];
  if (capturedValues.includes(undefined)) {
    throw new Error(`${worklet.name} captures a value that is defined after it.`);
  }
  const __closure = capturedValues.map((value) =>
    isFunction(value) ? rebuildWorklet(value) : value,
  );
  return runInNewContext(`(${worklet.__initData.code})`).bind({ __closure });
});

describe.each([
  ['basketball', playBasketball, stepBasketball, basketballPoses],
  ['catch', playCatch, stepCatch, catchPoses],
])('%s in a separate runtime', (_name, playGame, stepGame, poses) => {
  const pointer = createReleasedPointer({ x: -20, y: 150 });
  const { frames } = playGame({ pointer }, 8000, { frameMs: FRAME_MS });

  it('advances as it does here', () => {
    const rebuiltFrames = frames.map((frame) =>
      rebuildWorklet(advanceGame)(frame, FRAME_MS, rebuildWorklet(stepGame), playfield),
    );
    expect(rebuiltFrames.slice(0, -1)).toEqual(frames.slice(1));
  });

  it('poses every sprite as it does here', () => {
    const poseGetters = [...Object.values(poses).filter(isFunction), ...SHARED_POSE_GETTERS];
    const listPoses = (getPose) => frames.map((frame) => getPose(frame, playfield, 0));
    expect(poseGetters.map(rebuildWorklet).map(listPoses)).toEqual(poseGetters.map(listPoses));
  });
});
