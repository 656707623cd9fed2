import zipObject from 'lodash/zipObject';

import { getLevelExercises } from '@/data/catalog';
import { DEFAULT_START_SNR_DB } from '@/lib/domain/noise/adaptive-noise';
import { selectExerciseIds } from '@/lib/domain/plans/exercise-pool';
import type { SessionSetup, StudentSetup } from '@/lib/domain/plans/session-setup';
import { getTrialShares } from '@/lib/domain/plans/trial-shares';
import { EMPTY_PROGRESS, type StudentProgress } from '@/lib/domain/records/progress';
import type { ActiveSession, SessionPlan } from '@/lib/domain/records/session';
import { addRecentGroup } from '@/lib/domain/students/recent-groups';

import { selectPlacementExerciseIds } from '../placement/placement-plan';
import { readProgress } from '../records/records-thunks';
import { startSession } from '../session/session-thunks';
import { selectSettings } from '../settings/settings-slice';
import { updateSettings } from '../settings/settings-thunks';
import type { AppThunk } from '../store';
import { selectStudentsById } from '../students/students-slice';

export type ProgressByStudentId = Record<string, StudentProgress>;

/** An unreadable progress record, which storage reports by itself, does not prevent a session. */
export function readGroupProgress(studentIds: string[]): AppThunk<Promise<ProgressByStudentId>> {
  return async (dispatch) => {
    const progressList = await Promise.all(
      studentIds.map((id) => dispatch(readProgress(id)).catch(() => EMPTY_PROGRESS)),
    );
    return zipObject(studentIds, progressList);
  };
}

/** Chooses each student's exercises. Nothing is stored until `startPlannedSession`. */
export function planSession(
  setup: SessionSetup,
  progress: ProgressByStudentId,
): AppThunk<ActiveSession> {
  return (_dispatch, getState, { createId }) => {
    const { options } = setup;
    const sessionId = createId();
    const studentsById = selectStudentsById(getState());
    const trialShares = getTrialShares(setup);

    function selectPlanExerciseIds({ studentId, mode, categoryId, level }: StudentSetup): string[] {
      if (mode === 'placement') return selectPlacementExerciseIds(categoryId, Math.random);
      return selectExerciseIds({
        poolIds: getLevelExercises(categoryId, level).map((exercise) => exercise.id),
        usedIds: progress[studentId].usedExerciseIds,
        trialCount: trialShares[studentId],
        random: options.randomized ? Math.random : null,
      });
    }

    function createPlan(studentSetup: StudentSetup): SessionPlan {
      const { lastSnrDb } = studentsById[studentSetup.studentId];
      return {
        ...studentSetup,
        sessionId,
        exerciseIds: selectPlanExerciseIds(studentSetup),
        startSnrDb: options.adaptiveNoise ? (lastSnrDb ?? DEFAULT_START_SNR_DB) : null,
      };
    }

    return {
      session: {
        ...options,
        id: sessionId,
        startedAt: new Date().toISOString(),
        endedAt: null,
        status: 'inProgress',
        studentIds: setup.students.map((student) => student.studentId),
      },
      plans: setup.students.map(createPlan),
      removedStudentIds: [],
      rewardCounts: {},
    };
  };
}

export function startPlannedSession(activeSession: ActiveSession): AppThunk {
  return (dispatch, getState) => {
    const { recentGroups } = selectSettings(getState());
    void dispatch(
      updateSettings({
        recentGroups: addRecentGroup(recentGroups, activeSession.session.studentIds),
      }),
    );
    void dispatch(startSession(activeSession));
  };
}
