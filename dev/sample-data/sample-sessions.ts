import dayjs, { type Dayjs } from 'dayjs';

import { getExercise, getLevelExercises } from '@/data/catalog';
import { DEFAULT_START_SNR_DB, getAdaptiveNoiseLevel } from '@/lib/domain/noise/adaptive-noise';
import { getNoiseGain } from '@/lib/domain/noise/noise-level';
import { getCurrentLevel, getStudentStatus } from '@/lib/domain/progress/level-advance';
import type { SessionSummary } from '@/lib/domain/progress/session-summary';
import type { SessionPlan, SessionRecord } from '@/lib/domain/records/session';
import { DEFAULT_REWARD_INTERVAL } from '@/lib/domain/records/settings';
import type { Trial } from '@/lib/domain/records/trial';

import { createSampleId } from './sample-id';
import type { Learner } from './sample-students';
import { simulateAnswer } from './sample-trials';

export const TRIALS_PER_SESSION = 10;

const PLACEMENT_TRIAL_LEVELS = [2, 4, 6, 5, 4, 3, 4, 5, 4, 3];
const PLACEMENT_RESULT_LEVEL = 3;
const FIRST_ERROR_RATE = 0.55;
const SECONDS_PER_TRIAL = 25;
/** Enough to find the current level, so that a long history does not slow the simulation. */
const RECENT_SESSION_COUNT = 24;

type SessionFields = SessionRecord['session'];

/** Supports fade and noise comes in as `courseFraction` goes from 0 to 1. */
export function createSampleSession(
  chance: Chance.Chance,
  startedAt: Dayjs,
  courseFraction: number,
): SessionFields {
  const spokenDirections = chance.bool({ likelihood: 94 });
  const hasNoise = spokenDirections && courseFraction > 0.5 && chance.bool({ likelihood: 70 });
  const hasDelay = spokenDirections && courseFraction > 0.7 && chance.bool({ likelihood: 25 });
  return {
    id: createSampleId(chance),
    startedAt: startedAt.toISOString(),
    endedAt: startedAt.add(TRIALS_PER_SESSION * SECONDS_PER_TRIAL, 'second').toISOString(),
    status: 'completed',
    noiseType: chance.pickone(['classroom', 'classroom', 'cafeteria']),
    noiseLevel: hasNoise ? chance.pickone([20, 30, 40, 60]) : 0,
    adaptiveNoise: hasNoise && chance.bool({ likelihood: 35 }),
    spokenDirections,
    autoScore: chance.bool({ likelihood: 92 }),
    randomized: true,
    highlights: spokenDirections && courseFraction > 0 && courseFraction < 0.35,
    rewardInterval: DEFAULT_REWARD_INTERVAL,
    responseDelaySeconds: hasDelay ? 3 : 0,
  };
}

/** The first session is a placement. After it, every third session is in the learner's second category. */
function createSamplePlan(
  chance: Chance.Chance,
  learner: Learner,
  session: SessionFields,
  summaries: SessionSummary[],
): SessionPlan {
  const ids = { sessionId: session.id, studentId: learner.student.id };
  const { mainCategoryId } = learner;
  if (summaries.length === 0) {
    return {
      ...ids,
      mode: 'placement',
      categoryId: mainCategoryId,
      level: PLACEMENT_RESULT_LEVEL,
      exerciseIds: PLACEMENT_TRIAL_LEVELS.map(
        (level, index) => getLevelExercises(mainCategoryId, level)[index].id,
      ),
      startSnrDb: null,
    };
  }
  const status = getStudentStatus(summaries.slice(-RECENT_SESSION_COUNT));
  const categoryId = summaries.length % 3 === 0 ? learner.secondCategoryId : mainCategoryId;
  const level = getCurrentLevel(status.currentLevels, categoryId);
  const exercises = chance.pickset(getLevelExercises(categoryId, level), TRIALS_PER_SESSION);
  return {
    ...ids,
    mode: 'practice',
    categoryId,
    level,
    exerciseIds: exercises.map((exercise) => exercise.id),
    startSnrDb: session.adaptiveNoise ? (status.lastSnrDb ?? DEFAULT_START_SNR_DB) : null,
  };
}

/** `summaries` are the learner's earlier sessions. Each one at the same level lowers the error rate. */
export function simulateSession(
  chance: Chance.Chance,
  learner: Learner,
  session: SessionFields,
  summaries: SessionSummary[],
): SessionRecord {
  const plan = createSamplePlan(chance, learner, session, summaries);
  const levelSummaries = summaries.filter(
    ({ categoryId, level }) => categoryId === plan.categoryId && level === plan.level,
  );
  const quietAccuracy = 1 - FIRST_ERROR_RATE * (1 - learner.learningRate) ** levelSummaries.length;

  const trials: Trial[] = [];
  for (const exercise of plan.exerciseIds.map(getExercise)) {
    const noiseLevel =
      plan.startSnrDb === null
        ? session.noiseLevel
        : getAdaptiveNoiseLevel(plan.startSnrDb, trials);
    const accuracy = quietAccuracy * (1 - 0.25 * getNoiseGain(noiseLevel));
    const elapsedSeconds = (trials.length + 1) * SECONDS_PER_TRIAL;
    trials.push({
      id: createSampleId(chance),
      sessionId: plan.sessionId,
      studentId: plan.studentId,
      exerciseId: exercise.id,
      level: exercise.level,
      text: exercise.text,
      concepts: exercise.concepts,
      ...simulateAnswer(chance, exercise, accuracy, learner.errorTendency),
      scoredBy: session.autoScore ? 'auto' : 'manual',
      replays: session.spokenDirections && chance.bool({ likelihood: 8 }) ? 1 : 0,
      highlighted: session.highlights,
      textShown: !session.spokenDirections,
      noiseLevel,
      adaptiveNoise: session.adaptiveNoise,
      responseDelaySeconds: session.responseDelaySeconds,
      answeredAt: dayjs(session.startedAt).add(elapsedSeconds, 'second').toISOString(),
    });
  }
  return { session, plan, trials };
}
