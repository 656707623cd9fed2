import type { CategoryId } from '../catalog/categories';
import { getCurrentLevel } from '../progress/level-advance';
import type { PlanMode, SessionOptions } from '../records/session';
import type { Settings, TrialCountScope } from '../records/settings';
import type { Student } from '../records/student';

export const TRIAL_COUNT_RANGE = { min: 5, max: 50 } as const;
const DEFAULT_TRIAL_COUNT = 10;

export type StudentSetup = {
  studentId: string;
  mode: PlanMode;
  categoryId: CategoryId;
  level: number;
};

/** What the operator chooses in Session Setup. */
export type SessionSetup = {
  students: StudentSetup[];
  trialCount: number;
  trialCountScope: TrialCountScope;
  options: SessionOptions;
};

export function createStudentSetup(
  student: Student,
  categoryId: CategoryId = student.lastCategoryId ?? 'basic',
): StudentSetup {
  return {
    studentId: student.id,
    mode: 'practice',
    categoryId,
    level: getCurrentLevel(student.currentLevels, categoryId),
  };
}

/** Highlights and the response delay are timed by the clip, so a live voice can have neither. */
export function disableSpokenDirections<Options extends SessionOptions>(options: Options): Options {
  return { ...options, spokenDirections: false, highlights: false, responseDelaySeconds: 0 };
}

export function createSessionSetup(students: Student[], settings: Settings): SessionSetup {
  const options: SessionOptions = {
    noiseType: settings.noiseType,
    noiseLevel: settings.noiseLevel,
    adaptiveNoise: false,
    spokenDirections: true,
    autoScore: settings.autoScore,
    randomized: settings.randomize,
    highlights: settings.highlights,
    rewardInterval: settings.rewardInterval,
    responseDelaySeconds: 0,
  };
  return {
    students: students.map((student) => createStudentSetup(student)),
    trialCount: DEFAULT_TRIAL_COUNT,
    trialCountScope: settings.trialCountScope,
    options: settings.spokenDirections ? options : disableSpokenDirections(options),
  };
}
