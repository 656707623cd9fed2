import type { ReactElement } from 'react';

import { Screen } from '@/components/common/Screen';
import { GoalForm } from '@/components/reports/goals/GoalForm';
import { QueryFallback } from '@/components/reports/QueryFallback';
import { useAppSelector } from '@/lib/hooks/use-store';
import { useThunkQuery } from '@/lib/hooks/use-thunk-query';
import { readGoalHistory } from '@/lib/store/reports/report-thunks';
import { selectStudentsById } from '@/lib/store/students/students-slice';

import type { StackScreenProps } from '../navigation/routes';

export function GoalEditScreen({ navigation, route }: StackScreenProps<'GoalEdit'>): ReactElement {
  const { studentId, goalId } = route.params;
  const student = useAppSelector((state) => selectStudentsById(state)[studentId]);
  const query = useThunkQuery(readGoalHistory, studentId);
  const title = goalId ? 'Edit goal' : 'New goal';

  if (query.status !== 'loaded') {
    return (
      <Screen title={title} onBack={navigation.goBack}>
        <QueryFallback status={query.status} onRetry={query.reload} />
      </Screen>
    );
  }
  return (
    <GoalForm
      title={title}
      student={student}
      history={query.data}
      goalId={goalId}
      onClose={navigation.goBack}
    />
  );
}
