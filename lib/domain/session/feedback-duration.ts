import type { Exercise } from '../catalog/exercise';
import type { TrialResult } from '../records/trial';

/** Outlasts the longest feedback sound, so that no sound masks the next direction. */
const CORRECT_FEEDBACK_MS = 1200;
/** Outlasts a double press, so that Skip never skips two trials. */
const SKIPPED_FEEDBACK_MS = 700;
const INCORRECT_FEEDBACK_BASE_MS = 1400;
const REVEAL_MS_PER_ITEM = 600;

export function getFeedbackDurationMs(
  result: TrialResult,
  { expectedTaps }: Pick<Exercise, 'expectedTaps'>,
): number {
  if (result === 'correct') return CORRECT_FEEDBACK_MS;
  if (result === 'skipped') return SKIPPED_FEEDBACK_MS;
  return INCORRECT_FEEDBACK_BASE_MS + REVEAL_MS_PER_ITEM * expectedTaps.length;
}
