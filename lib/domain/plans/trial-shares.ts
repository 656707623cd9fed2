import type { SessionSetup } from './session-setup';
import { PASS_MIN_SCORED_COUNT } from '../progress/level-advance';
import { formatCount } from '../text/format-count';

/**
 * Returns the trial count of each practicing student id. Earlier students get the remainder of a total.
 * A student in placement has no share, since placement decides its own length.
 */
export function getTrialShares({
  students,
  trialCount,
  trialCountScope,
}: SessionSetup): Record<string, number> {
  const practicingStudents = students.filter((student) => student.mode === 'practice');
  const studentCount = practicingStudents.length;
  const totalCount = trialCountScope === 'total' ? trialCount : trialCount * studentCount;
  const baseShare = Math.floor(totalCount / studentCount);
  const remainder = totalCount % studentCount;
  return Object.fromEntries(
    practicingStudents.map(({ studentId }, index) => [
      studentId,
      index < remainder ? baseShare + 1 : baseShare,
    ]),
  );
}

type ShareWarning = { message: string; blocksStart: boolean };

/** Returns what the smallest share is too small for, or null when it is large enough. */
export function getShareWarning(setup: SessionSetup): ShareWarning | null {
  const shares = Object.values(getTrialShares(setup));
  const smallestShare = Math.min(...shares);
  if (smallestShare >= PASS_MIN_SCORED_COUNT) return null;
  if (smallestShare === 0) {
    return {
      message: `${setup.trialCount} trials are too few for ${shares.length} students to each get a turn.`,
      blocksStart: true,
    };
  }
  const missesGame = smallestShare < (setup.options.rewardInterval ?? 0);
  const outcome = missesGame ? 'earn a game or pass a level' : 'pass a level';
  return {
    message: `With ${formatCount(smallestShare, 'trial')}, a student cannot ${outcome}.`,
    blocksStart: false,
  };
}
