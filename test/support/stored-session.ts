import type { StoredSession } from '@/lib/domain/session/session-state';
import { ACTIVE_SESSION_KEY, getActiveTrialsKey } from '@/lib/storage/storage-keys';
import { getTrialContent } from '@/lib/store/session/session-catalog';
import { createSessionState } from '@/lib/store/session/session-transitions';

/** Parses the session in progress from the device's key-value pairs. */
export function parseStoredSession(values: Map<string, string>): StoredSession {
  const activeSession = JSON.parse(values.get(ACTIVE_SESSION_KEY.name));
  const trialEntries = activeSession.session.studentIds.map((studentId) => [
    studentId,
    JSON.parse(values.get(getActiveTrialsKey(studentId).name) ?? '[]'),
  ]);
  return { activeSession, trialsByStudentId: Object.fromEntries(trialEntries) };
}

/** Returns the exercise of the next unscored trial, with the labels of a right and a wrong answer. */
export function getAnswerKey(storedSession: StoredSession) {
  const { exerciseId } = createSessionState(storedSession).turn;
  const { exercise, scene } = getTrialContent(exerciseId);
  const correctLabels = exercise.expectedTaps.map(
    (itemId) => scene.items.find((item) => item.id === itemId).label,
  );
  const distractor = scene.items.find(
    (item) => item.selectable && !exercise.expectedTaps.includes(item.id),
  );
  const incorrectLabels = [distractor.label, ...correctLabels.slice(1)];
  return { exercise, labels: { correct: correctLabels, incorrect: incorrectLabels } };
}
