import isEqual from 'lodash/isEqual';
import { type ReactElement, useEffect, useState } from 'react';

import { Button } from '@/components/common/Button';
import { Screen } from '@/components/common/Screen';
import { UnsavedChangesGuard } from '@/components/common/UnsavedChangesGuard';
import { MAX_FIXED_FONT_SCALE } from '@/constants/typography';
import type { Goal } from '@/lib/domain/records/progress';
import type { Student } from '@/lib/domain/records/student';
import { createDefaultGoal, evaluateGoal } from '@/lib/domain/reports/goal-progress';
import { useServices } from '@/lib/hooks/use-services';
import { useAppDispatch } from '@/lib/hooks/use-store';
import { useToast } from '@/lib/hooks/use-toast';
import { saveGoals } from '@/lib/store/records/records-thunks';
import type { GoalHistory } from '@/lib/store/reports/report-thunks';

import { DeleteButton } from '../DeleteButton';
import { GoalCard } from './GoalCard';
import { GoalFields } from './GoalFields';

type Props = {
  title: string;
  student: Student;
  history: GoalHistory;
  /** Undefined for a new goal. */
  goalId: string | undefined;
  onClose: () => void;
};

export function GoalForm({ title, student, history, goalId, onClose }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { createId } = useServices();
  const { goals, summaries } = history;
  const storedGoal = goals.find((goal) => goal.id === goalId);
  const [initialGoal] = useState(
    () => storedGoal ?? createDefaultGoal(student, createId(), new Date().toISOString()),
  );
  const [draft, setDraft] = useState(initialGoal);
  const [isSaved, setIsSaved] = useState(false);

  // Closing waits for the render that turns UnsavedChangesGuard off.
  useEffect(() => {
    if (isSaved) onClose();
  }, [isSaved, onClose]);

  function submitGoals(changedGoals: Goal[]): void {
    dispatch(saveGoals(student.id, changedGoals)).then(
      () => setIsSaved(true),
      () => showToast('Could not save. Try again.'),
    );
  }

  function saveGoal(): void {
    submitGoals(
      storedGoal ? goals.map((goal) => (goal === storedGoal ? draft : goal)) : [...goals, draft],
    );
  }

  return (
    <Screen
      title={title}
      onBack={onClose}
      headerAction={
        storedGoal && (
          <DeleteButton
            noun="goal"
            message="The sessions that counted toward it are kept."
            onDelete={() => submitGoals(goals.filter((goal) => goal !== storedGoal))}
          />
        )
      }
      footer={
        <Button
          label="Save"
          isBusy={isSaved}
          maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          onPress={saveGoal}
        />
      }
    >
      <GoalFields
        currentLevels={student.currentLevels}
        value={draft}
        onChange={(changes) => setDraft({ ...draft, ...changes })}
      />
      <GoalCard progress={evaluateGoal(draft, summaries)} />
      <UnsavedChangesGuard hasChanges={!isSaved && !isEqual(draft, initialGoal)} />
    </Screen>
  );
}
