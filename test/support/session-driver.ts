import { getLevelExercises } from '@/data/catalog';
import type { Session, SessionPlan } from '@/lib/domain/records/session';
import { getTrials } from '@/lib/domain/session/session-state';
import { selectPlacementExerciseIds } from '@/lib/store/placement/placement-plan';
import { getTrialContent } from '@/lib/store/session/session-catalog';
import { selectSession, sessionEvents } from '@/lib/store/session/session-slice';
import {
  applySessionEvent,
  readUnfinishedSession,
  type SessionEvent,
  startSession,
} from '@/lib/store/session/session-thunks';
import { createAppStore } from '@/lib/store/store';

import { createPlan, createSession } from './factories';
import { createFakeServices } from './fake-services';

type PlanOptions = Partial<SessionPlan> & { trialCount?: number };

function createCatalogPlan({ trialCount = 10, ...overrides }: PlanOptions) {
  const plan = createPlan(overrides);
  const practiceIds = getLevelExercises(plan.categoryId, plan.level).map(({ id }) => id);
  const exerciseIds =
    plan.mode === 'placement'
      ? selectPlacementExerciseIds(plan.categoryId, () => 0)
      : practiceIds.slice(0, trialCount);
  return { ...plan, exerciseIds };
}

/** Runs a session on the real store and storage, without screens, audio or timers. */
export async function createSessionDriver(
  options: Partial<Session> = {},
  planOptions: PlanOptions[] = [{}],
) {
  jest.useFakeTimers();
  const services = createFakeServices();
  const plans = planOptions.map(createCatalogPlan);
  const studentIds = plans.map((plan) => plan.studentId);
  const session = createSession({ ...options, id: 'session', status: 'inProgress', studentIds });
  let store = createAppStore(services);

  const driver = {
    getStore: () => store,
    getState: () => selectSession(store.getState()),
    getContent: () => getTrialContent(driver.getState().turn.exerciseId),
    getTrials: (studentId = studentIds[0]) => getTrials(driver.getState(), studentId),

    sendEvents(...events: SessionEvent[]) {
      for (const event of events) {
        jest.advanceTimersByTime(1);
        store.dispatch(applySessionEvent(event));
      }
    },
    hearDirection: () =>
      driver.sendEvents(sessionEvents.readyPressed(), sessionEvents.directionEnded()),
    tapItems: (itemIds: string[]) =>
      driver.sendEvents(...itemIds.map((itemId) => sessionEvents.itemTapped(itemId))),

    /** Plays `count` whole trials and returns the id of the student of each. */
    playTrials(count: number, result: 'correct' | 'incorrect' = 'correct') {
      return Array.from({ length: count }, () => {
        const { studentId } = driver.getState().turn;
        driver.hearDirection();
        driver.sendEvents(sessionEvents.trialMarked(result), sessionEvents.feedbackEnded());
        return studentId;
      });
    },

    /** Replaces the store with one that knows only what storage holds. */
    async killAndResume() {
      // Storage has one serial queue, so this read waits for the pending writes.
      await store.dispatch(readUnfinishedSession());
      store = createAppStore(services);
      const { storedSession } = await store.dispatch(readUnfinishedSession());
      store.dispatch(sessionEvents.sessionOpened({ storedSession }));
    },
  };

  await store.dispatch(startSession({ session, plans, removedStudentIds: [], rewardCounts: {} }));
  await driver.killAndResume();
  return driver;
}
