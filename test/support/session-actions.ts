import { act, screen } from '@testing-library/react-native';
import maxBy from 'lodash/maxBy';
import { AppState } from 'react-native';

import { getExercise } from '@/data/catalog';
import { FAKE_CLIP_DURATION_MS } from '@/dev/stand-ins/fake-content-source';
import type { CategoryId } from '@/lib/domain/catalog/categories';
import type { Settings } from '@/lib/domain/records/settings';
import { getFeedbackDurationMs } from '@/lib/domain/session/feedback-duration';
import { listTrials } from '@/lib/domain/session/session-state';
import { readHistory } from '@/lib/store/records/records-thunks';
import { createAppStore } from '@/lib/store/store';

import { pressButton, startSessionFor } from './app-actions';
import { createStudent } from './factories';
import type { FakeServices } from './fake-services';
import { advanceTime, renderApp } from './render-app';
import { getAnswerKey, parseStoredSession } from './stored-session';

/** What `renderApp` returns. */
type RenderedApp = Awaited<ReturnType<typeof renderApp>>;

/** Renders the app and starts a session through Setup. Each student's id is their name. */
export async function renderSession({
  names = ['Sam'],
  categoryId = 'basic' as CategoryId,
  level = 1,
  settings = {} as Partial<Settings>,
  services = undefined as FakeServices | undefined,
  configure = async (_user: RenderedApp['user']) => {},
} = {}) {
  const students = names.map((name) =>
    createStudent({
      id: name,
      name,
      lastCategoryId: categoryId,
      currentLevels: { [categoryId]: level },
    }),
  );
  const app = await renderApp({
    students,
    settings: { randomize: false, rewardInterval: null, ...settings },
    services,
  });
  await startSessionFor(app.user, names, () => configure(app.user));
  return app;
}

export function getActiveTrials({ services }: RenderedApp) {
  return listTrials(parseStoredSession(services.keyValueStore.values));
}

export function getCurrentAnswerKey({ services }: RenderedApp) {
  return getAnswerKey(parseStoredSession(services.keyValueStore.values));
}

/** Reads the student's history from the device, as a new launch would. */
export async function readSavedRecords({ services }: RenderedApp, studentId: string) {
  const { dispatch } = createAppStore(services);
  const { records } = await dispatch(readHistory(studentId, () => true));
  return records;
}

/** Presses Ready if a handover is shown, and lets the direction play to its end. */
export async function hearDirection({ user }: RenderedApp) {
  if (screen.queryByText('Ready')) await pressButton(user, 'Ready');
  await advanceTime(FAKE_CLIP_DURATION_MS);
}

/** Taps a right or a wrong answer, and returns with its feedback on screen. */
export async function tapAnswer(app: RenderedApp, result: 'correct' | 'incorrect' = 'correct') {
  const { exercise, labels } = getCurrentAnswerKey(app);
  for (const label of labels[result]) await pressButton(app.user, label);
  if (exercise.requiresSubmit) await pressButton(app.user, 'Done');
}

export async function finishFeedback(app: RenderedApp) {
  const { result, exerciseId, answeredAt } = maxBy(getActiveTrials(app), 'answeredAt');
  const durationMs = getFeedbackDurationMs(result, getExercise(exerciseId));
  await advanceTime(Date.parse(answeredAt) + durationMs - Date.now());
}

/** Plays `count` whole trials with auto-scoring. */
export async function answerTrials(
  app: RenderedApp,
  count = 1,
  result: 'correct' | 'incorrect' = 'correct',
) {
  for (let index = 0; index < count; index += 1) {
    await hearDirection(app);
    await tapAnswer(app, result);
    await finishFeedback(app);
  }
}

export async function skipTrials(app: RenderedApp, count = 1) {
  for (let index = 0; index < count; index += 1) {
    await pressButton(app.user, 'Skip');
    await finishFeedback(app);
  }
}

export async function openPartialSummary({ user }: RenderedApp) {
  await pressButton(user, 'Stop');
  await pressButton(user, 'Review and save');
}

export async function confirmDiscard({ user }: RenderedApp, text = 'discard') {
  await user.paste(screen.getByLabelText('Type “discard” to confirm'), text);
  await pressButton(user, 'Discard session');
}

/** Calls each listener that is still subscribed to the preset's mock of AppState. */
export async function setAppState(status: 'active' | 'inactive' | 'background') {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const activeCalls = calls.filter(
    (_, index) => results[index].value.remove.mock.calls.length === 0,
  );
  await act(() => activeCalls.forEach(([, listener]) => listener(status)));
}
