import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Caption } from '@/components/common/Caption';
import { Card } from '@/components/common/Card';
import { commonStyles } from '@/components/common/common-styles';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { ProgressBar } from '@/components/common/ProgressBar';
import { spacing } from '@/constants/spacing';
import { formatLevel } from '@/lib/domain/catalog/categories';
import {
  describeGoalSessions,
  formatGoal,
  formatGoalCriteria,
  formatGoalStatus,
} from '@/lib/domain/reports/format-goal';
import type { GoalProgress } from '@/lib/domain/reports/goal-progress';

import { GoalResultView } from './GoalResultView';

type Props = { progress: GoalProgress; onEdit?: () => void };

export function GoalCard({ progress, onEdit }: Props): ReactElement {
  const { goal, baseline, current, metAt, streakLength } = progress;
  const statusColor = metAt ? 'success' : 'text';
  return (
    <Card>
      <View style={styles.header}>
        <View style={commonStyles.fill}>
          <AppText role="heading" variant="heading">
            {formatLevel(goal.categoryId, goal.level)}
          </AppText>
          <AppText>{formatGoalCriteria(goal)}</AppText>
        </View>
        {onEdit && (
          <IconButton
            icon="create-outline"
            label={`Edit goal: ${formatGoal(goal)}`}
            onPress={onEdit}
          />
        )}
      </View>
      <View style={styles.row}>
        <Icon
          name={metAt ? 'checkmark-circle' : 'flag-outline'}
          color={statusColor}
          allowFontScaling
        />
        <AppText variant="label" color={statusColor} style={commonStyles.fill}>
          {formatGoalStatus(progress)}
        </AppText>
      </View>
      {baseline && !metAt && (
        <ProgressBar
          label="Sessions in a row"
          fraction={streakLength / goal.consecutiveSessionCount}
        />
      )}
      {baseline && (
        <View style={styles.row}>
          <GoalResultView label="Baseline" result={baseline} />
          <GoalResultView label="Current" result={current} />
        </View>
      )}
      <Caption text={describeGoalSessions(progress)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-start', marginRight: -spacing.lg },
  row: { flexDirection: 'row', gap: spacing.sm },
});
