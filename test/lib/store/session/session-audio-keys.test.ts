import { getExercise } from '@/data/catalog';
import { listSessionAudioKeys } from '@/lib/store/session/session-audio-keys';
import { createPlan, createSession } from '@/test/support/factories';

const { id, audioKey } = getExercise('basic-1-01');

function listAudioKeys(options, plan = {}) {
  const plans = [createPlan({ exerciseIds: [id, id], ...plan })];
  const session = createSession(options);
  return listSessionAudioKeys({ session, plans, removedStudentIds: [], rewardCounts: {} });
}

test('lists each clip once, and the noise loop even at level 0', () => {
  expect(listAudioKeys({ noiseType: 'white', noiseLevel: 0 })).toEqual([audioKey, 'noise-white']);
});

test('lists no speech with spoken directions off', () => {
  expect(listAudioKeys({ spokenDirections: false })).toEqual(['noise-classroom']);
});

test('lists no noise loop when every plan is a placement', () => {
  expect(listAudioKeys({}, { mode: 'placement' })).toEqual([audioKey]);
});
