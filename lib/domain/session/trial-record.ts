import keyBy from 'lodash/keyBy';

import { getCurrentNoise } from './session-noise';
import type { SessionState, TrialScore } from './session-state';
import type { Exercise } from '../catalog/exercise';
import type { Scene } from '../catalog/scene';
import type { Trial } from '../records/trial';
import { classifyError } from '../reports/classify-error';

export type TrialMetadata = Pick<Trial, 'id' | 'answeredAt'>;

export type TrialContent = { exercise: Exercise; scene: Scene };

export function getItemLabels(scene: Scene, itemIds: string[]): string[] {
  const itemsById = keyBy(scene.items, 'id');
  return itemIds.map((itemId) => itemsById[itemId].label);
}

/** Returns "red cup, then dog" or, where order does not matter, "red cup and dog". */
export function formatAnswer({ exercise, scene }: TrialContent): string {
  const separator = exercise.orderMatters ? ', then ' : ' and ';
  return getItemLabels(scene, exercise.expectedTaps).join(separator);
}

/** Returns `trial` with `score` and its error classification, which is null without `content`. */
export function applyScore(
  trial: Omit<Trial, keyof TrialScore | 'errorClassification'>,
  score: TrialScore,
  content: TrialContent | null,
): Trial {
  const errorClassification =
    content && score.result === 'incorrect'
      ? classifyError(trial.taps, content.exercise, content.scene)
      : null;
  return { ...trial, ...score, errorClassification };
}

/** Returns the record of the current turn. */
export function createTrialRecord(
  state: SessionState,
  score: TrialScore,
  content: TrialContent,
  metadata: TrialMetadata,
): Trial {
  const { session } = state.activeSession;
  const { studentId, taps, replays, highlighted, textShown, isLiveVoice, directionNoise } =
    state.turn;
  const { exercise, scene } = content;
  const unscoredTrial = {
    ...metadata,
    ...(directionNoise ?? getCurrentNoise(state)),
    sessionId: session.id,
    studentId,
    exerciseId: exercise.id,
    level: exercise.level,
    text: exercise.text,
    concepts: exercise.concepts,
    taps,
    tappedLabels: getItemLabels(scene, taps),
    replays,
    highlighted,
    textShown,
    ...(isLiveVoice && session.spokenDirections && { readAloud: true as const }),
    // The app cannot tell when a live voice ends, so it imposes no delay after one.
    responseDelaySeconds: isLiveVoice ? 0 : session.responseDelaySeconds,
  };
  return applyScore(unscoredTrial, score, content);
}
