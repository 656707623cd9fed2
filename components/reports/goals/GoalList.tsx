import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { MessageView } from '@/components/common/MessageView';
import type { GoalProgress } from '@/lib/domain/reports/goal-progress';

import { GoalCard } from './GoalCard';

type Props = {
  goals: GoalProgress[];
  /** Called without an id to add a goal. */
  onEdit: (goalId?: string) => void;
};

export function GoalList({ goals, onEdit }: Props): ReactElement {
  const isEmpty = goals.length === 0;
  const addButton = (
    <Button
      label="Add goal"
      icon="add"
      variant={isEmpty ? 'primary' : 'secondary'}
      onPress={() => onEdit()}
    />
  );
  if (isEmpty) {
    return (
      <MessageView
        pose="pointing"
        title="No goals yet"
        message="Add one to track its baseline and progress."
      >
        {addButton}
      </MessageView>
    );
  }
  return (
    <>
      {goals.map((progress) => (
        <GoalCard
          key={progress.goal.id}
          progress={progress}
          onEdit={() => onEdit(progress.goal.id)}
        />
      ))}
      {addButton}
    </>
  );
}
