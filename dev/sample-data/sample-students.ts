import type { Dayjs } from 'dayjs';

import { CATEGORY_IDS, type CategoryId } from '@/lib/domain/catalog/categories';
import { getStudentStatus } from '@/lib/domain/progress/level-advance';
import type { Student } from '@/lib/domain/records/student';

import { createSampleId } from './sample-id';

export const ERROR_TENDENCIES = ['reversesOrder', 'missesStep', 'confusesPictures'] as const;

export type ErrorTendency = (typeof ERROR_TENDENCIES)[number];

/** A student, with the traits that the simulation draws their answers from. */
export type Learner = {
  student: Student;
  mainCategoryId: CategoryId;
  secondCategoryId: CategoryId;
  /** The share of the remaining errors that one session at a level removes. */
  learningRate: number;
  errorTendency: ErrorTendency;
};

const NOTES = [
  '',
  'Does best in the morning. Seat away from the door.',
  'Wears hearing aids. Check the batteries before starting.',
  'Spanish at home. Repeats the direction aloud before answering.',
  'Answers before the direction ends. Remind to wait.',
  'Loves the basketball game. Annual review is in March.',
];

export function createLearner(chance: Chance.Chance, index: number, createdAt: Dayjs): Learner {
  return {
    student: {
      id: createSampleId(chance),
      name: chance.name(),
      birthYear: createdAt.year() - chance.integer({ min: 5, max: 11 }),
      notes: chance.pickone(NOTES),
      createdAt: createdAt.toISOString(),
      updatedAt: createdAt.toISOString(),
      ...getStudentStatus([]),
    },
    mainCategoryId: CATEGORY_IDS[(index + 2) % CATEGORY_IDS.length],
    secondCategoryId: CATEGORY_IDS[index % CATEGORY_IDS.length],
    learningRate: chance.floating({ min: 0.1, max: 0.25 }),
    errorTendency: ERROR_TENDENCIES[index % ERROR_TENDENCIES.length],
  };
}
