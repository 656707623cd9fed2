import { z } from 'zod/v3';

import { getStudentFormValues, validateStudentForm } from '@/lib/domain/students/student-form';

import { goalSchema, sessionRecordSchema, settingsSchema, studentSchema } from '../record-schemas';
import type { StoredProfile } from '../student-records';

export const BACKUP_FORMAT = 'fennlo-backup';
export const BACKUP_VERSION = 1;
export const MAX_BACKUP_BYTES = 512 * 1024 * 1024;
export const MAX_LINE_BYTES = 1_000_000;

/** The part of the header that every version keeps. */
export const signatureSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.number().int(),
});

/** Without the fields that describe one device. */
export const backupSettingsSchema = settingsSchema.omit({
  lastBackupAt: true,
  contentVersion: true,
  downloadedAudio: true,
});

export const headerSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.literal(BACKUP_VERSION),
  createdAt: z.string().datetime(),
  settings: backupSettingsSchema,
});

/** Normalizes and checks `profile` as saving it unchanged in the student form would. */
function applyFormRules(profile: StoredProfile, context: z.RefinementCtx): StoredProfile {
  const result = validateStudentForm(getStudentFormValues(profile), {
    currentYear: new Date().getFullYear(),
    storedBirthYear: profile.birthYear,
  });
  for (const field of Object.keys(result.errors))
    context.addIssue({ code: 'custom', path: [field] });
  return { ...profile, ...result.profile };
}

/** Without the status, which a restore derives from the sessions. */
export const profileSchema = studentSchema
  .omit({ currentLevels: true, lastCategoryId: true, lastSessionAt: true, lastSnrDb: true })
  .transform(applyFormRules);

const studentLineSchema = z.object({
  type: z.literal('student'),
  student: profileSchema,
  goals: z.array(goalSchema),
});

const footerSchema = z.object({
  type: z.literal('footer'),
  /** The number of student and session lines. */
  recordCount: z.number().int().nonnegative(),
  /** The number of stored values that could not be read, in whole or in part. */
  unreadableCount: z.number().int().nonnegative(),
});

/** Any line after the header. */
export const lineSchema = z.discriminatedUnion('type', [
  studentLineSchema,
  z.object({ type: z.literal('session'), record: sessionRecordSchema }),
  footerSchema,
]);

export type BackupHeader = z.infer<typeof headerSchema>;
export type BackupFooter = z.infer<typeof footerSchema>;
export type BackupLine = z.infer<typeof lineSchema>;
