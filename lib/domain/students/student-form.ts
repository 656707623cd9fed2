import { z } from 'zod/v3';

import { normalizeName } from './student-name';
import type { StudentProfile } from '../records/student';

const MAX_NAME_LENGTH = 40;
export const MAX_NOTES_LENGTH = 500;
const AGE_RANGE = { min: 3, max: 13 } as const;

type StudentFormValues = Record<keyof StudentProfile, string>;
type StudentFormErrors = Partial<StudentFormValues>;

type ValidationContext = {
  currentYear: number;
  /** Stays valid after the child ages out of the range. */
  storedBirthYear: number | null;
};

type ValidationResult = { profile: StudentProfile | null; errors: StudentFormErrors };

function countCodePoints(text: string): number {
  return [...text].length;
}

function createProfileSchema({
  currentYear,
  storedBirthYear,
}: ValidationContext): z.ZodType<StudentProfile, z.ZodTypeDef, StudentFormValues> {
  const minYear = currentYear - AGE_RANGE.max;
  const maxYear = currentYear - AGE_RANGE.min;
  const birthYearMessage = `Enter a year from ${minYear} to ${maxYear}`;
  return z.object({
    name: z
      .string()
      .transform(normalizeName)
      .refine((name) => name !== '', 'Name required')
      .refine(
        (name) => countCodePoints(name) <= MAX_NAME_LENGTH,
        `Use at most ${MAX_NAME_LENGTH} characters`,
      ),
    birthYear: z
      .string()
      .transform((text) => text.normalize('NFKC').trim())
      .pipe(z.string().regex(/^(\d{4})?$/, birthYearMessage))
      .transform((text) => (text === '' ? null : Number(text)))
      .refine(
        (year) => year === null || year === storedBirthYear || (year >= minYear && year <= maxYear),
        birthYearMessage,
      ),
    notes: z
      .string()
      .transform((text) => text.normalize('NFC').trim())
      .refine(
        (notes) => countCodePoints(notes) <= MAX_NOTES_LENGTH,
        `Use at most ${MAX_NOTES_LENGTH} characters`,
      ),
  });
}

export function validateStudentForm(
  values: StudentFormValues,
  context: ValidationContext,
): ValidationResult {
  const { data, error } = createProfileSchema(context).safeParse(values);
  const errorEntries = error?.issues.map((issue) => [issue.path[0], issue.message]) ?? [];
  return { profile: data ?? null, errors: Object.fromEntries(errorEntries) };
}

export function getStudentFormValues(profile: StudentProfile | undefined): StudentFormValues {
  return {
    name: profile?.name ?? '',
    birthYear: String(profile?.birthYear ?? ''),
    notes: profile?.notes ?? '',
  };
}
