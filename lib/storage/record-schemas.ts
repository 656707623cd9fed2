import { z } from 'zod/v3';

import { CATEGORIES, CATEGORY_IDS, type CategoryId } from '@/lib/domain/catalog/categories';
import type { SessionSummary } from '@/lib/domain/progress/session-summary';
import type { AudioCacheEntry } from '@/lib/domain/records/audio-cache-entry';
import type { Goal, StudentProgress } from '@/lib/domain/records/progress';
import {
  type ActiveSession,
  PLAN_MODES,
  SESSION_STATUSES,
  type SessionRecord,
} from '@/lib/domain/records/session';
import {
  CORRECT_SOUNDS,
  INCORRECT_SOUNDS,
  NOISE_TYPES,
  REWARD_GAME_CHOICES,
  type Settings,
  TRIAL_COUNT_SCOPES,
} from '@/lib/domain/records/settings';
import type { Student } from '@/lib/domain/records/student';
import {
  ERROR_KINDS,
  PICTURE_ATTRIBUTES,
  type Trial,
  TRIAL_RESULTS,
} from '@/lib/domain/records/trial';
import { SUPPORTS } from '@/lib/domain/scoring/supports';

/** An id becomes part of a key and a property name, so it cannot hold a colon or be `constructor`. */
const id = z
  .string()
  .regex(/^[^:]{1,64}$/)
  .refine((text) => !(text in Object.prototype));
/** In UTC, so that timestamps sort as text. `datetime()` would compile this pattern for each value. */
const timestamp = z.string().regex(z.datetimeRegex({}));
const count = z.number().int().nonnegative();
const level = z.number().int().positive();
const noiseLevel = z.number().min(0).max(100);
const categoryId = z.enum(CATEGORY_IDS);
const strings = z.array(z.string());
const supports = z.array(z.enum(SUPPORTS));
const resultCounts = z.object({ correct: count, incorrect: count, skipped: count });

function isLevelInCategory(record: { categoryId: CategoryId; level: number }): boolean {
  return record.level <= CATEGORIES[record.categoryId].levelCount;
}

export const settingsSchema = z.object({
  spokenDirections: z.boolean(),
  autoScore: z.boolean(),
  randomize: z.boolean(),
  highlights: z.boolean(),
  correctSound: z.enum(CORRECT_SOUNDS),
  incorrectSound: z.enum(INCORRECT_SOUNDS),
  noiseType: z.enum(NOISE_TYPES),
  noiseLevel,
  rewardGame: z.enum(REWARD_GAME_CHOICES),
  rewardInterval: z.number().int().positive().nullable(),
  trialCountScope: z.enum(TRIAL_COUNT_SCOPES),
  recentGroups: z.array(z.array(id)),
  initialsInExports: z.boolean(),
  lastBackupAt: timestamp.nullable(),
  contentVersion: z.string(),
  downloadedAudio: z.boolean(),
}) satisfies z.ZodType<Settings>;

export const studentSchema = z.object({
  id,
  name: z.string().min(1),
  birthYear: z.number().int().nullable(),
  notes: z.string(),
  createdAt: timestamp,
  updatedAt: timestamp,
  currentLevels: z.record(categoryId, level),
  lastCategoryId: categoryId.nullable(),
  lastSessionAt: timestamp.nullable(),
  lastSnrDb: z.number().nullable(),
}) satisfies z.ZodType<Student>;

/** `stale` means that the student's derived data may disagree with their history. */
export const studentIndexSchema = z.record(z.string(), z.enum(['current', 'stale', 'deleting']));

export type StudentIndex = z.infer<typeof studentIndexSchema>;
export type StudentState = StudentIndex[string];

export const goalSchema = z
  .object({
    id,
    categoryId,
    level,
    targetPercent: z.number().min(0).max(100),
    consecutiveSessionCount: z.number().int().positive(),
    unassisted: z.boolean(),
    minimumNoiseLevel: noiseLevel,
    createdAt: timestamp,
    startDate: z.string().date().optional(),
  })
  .refine(isLevelInCategory) satisfies z.ZodType<Goal>;

export const progressSchema = z.object({
  usedExerciseIds: strings,
  passedLevels: z.array(z.object({ categoryId, level, supports })),
  goals: z.array(goalSchema),
}) satisfies z.ZodType<StudentProgress>;

export const trialSchema = z.object({
  id: z.string(),
  sessionId: z.string(),
  studentId: z.string(),
  exerciseId: z.string(),
  level,
  text: z.string(),
  concepts: strings,
  taps: strings,
  tappedLabels: strings,
  result: z.enum(TRIAL_RESULTS),
  scoredBy: z.enum(['auto', 'manual']),
  errorClassification: z
    .object({ kind: z.enum(ERROR_KINDS), attributes: z.array(z.enum(PICTURE_ATTRIBUTES)) })
    .nullable(),
  replays: count,
  highlighted: z.boolean(),
  textShown: z.boolean(),
  readAloud: z.literal(true).optional(),
  noiseLevel,
  adaptiveNoise: z.boolean(),
  responseDelaySeconds: count,
  answeredAt: timestamp,
}) satisfies z.ZodType<Trial>;

const sessionSchema = z.object({
  id,
  startedAt: timestamp,
  endedAt: timestamp.nullable(),
  status: z.enum(SESSION_STATUSES),
  noiseType: z.enum(NOISE_TYPES),
  noiseLevel,
  adaptiveNoise: z.boolean(),
  spokenDirections: z.boolean(),
  autoScore: z.boolean(),
  randomized: z.boolean(),
  highlights: z.boolean(),
  rewardInterval: z.number().int().positive().nullable(),
  responseDelaySeconds: count,
});

const planSchema = z
  .object({
    sessionId: id,
    studentId: id,
    mode: z.enum(PLAN_MODES),
    categoryId,
    level,
    exerciseIds: strings,
    startSnrDb: z.number().nullable(),
  })
  .refine(isLevelInCategory);

export const sessionRecordSchema = z.object({
  session: sessionSchema,
  plan: planSchema,
  trials: z.array(trialSchema),
}) satisfies z.ZodType<SessionRecord>;

export const activeSessionSchema = z.object({
  session: sessionSchema.extend({ studentIds: z.array(id) }),
  plans: z.array(planSchema),
  removedStudentIds: z.array(id),
  rewardCounts: z.record(id, count),
  supportUsage: z
    .record(id, z.object({ trialIndex: count, replays: count, textShown: z.boolean() }))
    .optional(),
}) satisfies z.ZodType<ActiveSession>;

const summarySchema = z.object({
  sessionId: id,
  startedAt: timestamp,
  status: z.enum(SESSION_STATUSES),
  mode: z.enum(PLAN_MODES),
  categoryId,
  level,
  counts: resultCounts,
  unassistedCounts: resultCounts,
  supports,
  minNoiseLevel: noiseLevel,
  maxNoiseLevel: noiseLevel,
  finalSnrDb: z.number().nullable(),
  responseDelaySeconds: count,
}) satisfies z.ZodType<SessionSummary>;

export const summaryRowSchema = z.object({ summary: summarySchema, historyPageIndex: count });

export type SummaryRow = z.infer<typeof summaryRowSchema>;

export const audioCacheEntrySchema = z.object({
  audioKey: z.string(),
  localPath: z.string(),
  bytes: count,
  sha256: z.string(),
  durationMs: z.number(),
  wordStartsMs: z.array(z.number()),
}) satisfies z.ZodType<AudioCacheEntry>;
