import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { commonStyles } from '@/components/common/common-styles';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { spacing } from '@/constants/spacing';
import { describeExclusions, formatGoal, formatGoalStatus } from '@/lib/domain/reports/format-goal';
import type { GoalCriteria, GoalProgress } from '@/lib/domain/reports/goal-progress';

import { Caption } from '../Caption';
import { GoalResultView } from './GoalResultView';

type Props = { criteria: GoalCriteria; progress: GoalProgress; onEdit?: () => void };

export function GoalCard({ criteria, progress, onEdit }: Props): ReactElement {
  const { baseline, current, metAt } = progress;
  const title = formatGoal(criteria);
  const statusColor = metAt ? 'success' : 'text';
  return (
    <Card>
      <View style={commonStyles.row}>
        <AppText role="heading" variant="heading" style={commonStyles.fill}>
          {title}
        </AppText>
        {onEdit && (
          <IconButton icon="create-outline" label={`Edit goal: ${title}`} onPress={onEdit} />
        )}
      </View>
      <View style={styles.row}>
        <Icon name={metAt ? 'checkmark-circle' : 'flag-outline'} color={statusColor} />
        <AppText variant="label" color={statusColor} style={commonStyles.fill}>
          {formatGoalStatus(criteria, progress)}
        </AppText>
      </View>
      {baseline && current && (
        <View style={styles.row}>
          <GoalResultView label="Baseline" result={baseline} />
          <GoalResultView label="Current" result={current} />
        </View>
      )}
      <Caption text={describeExclusions(criteria, progress)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
});
