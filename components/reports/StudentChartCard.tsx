import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { commonStyles } from '@/components/common/common-styles';
import { Divider } from '@/components/common/Divider';
import { Icon } from '@/components/common/Icon';
import { LinkRow } from '@/components/common/LinkRow';
import { LoadingView } from '@/components/common/LoadingView';
import { Notice } from '@/components/common/Notice';
import { Touchable } from '@/components/common/Touchable';
import { StudentHeading } from '@/components/students/StudentHeading';
import { spacing } from '@/constants/spacing';
import type { Student } from '@/lib/domain/records/student';
import { formatSessionTitle } from '@/lib/domain/reports/format-conditions';
import { formatScore } from '@/lib/domain/scoring/result-counts';
import { formatLastSession } from '@/lib/domain/students/describe-student';
import { useThunkQuery } from '@/lib/hooks/use-thunk-query';
import { readSummaries } from '@/lib/store/records/records-thunks';

import { RecentChart } from './chart/RecentChart';

type Props = {
  student: Student;
  onOpenStudent: () => void;
  onOpenSession: (sessionId: string) => void;
};

export function StudentChartCard({ student, onOpenStudent, onOpenSession }: Props): ReactElement {
  const { id, name, lastSessionAt } = student;
  const query = useThunkQuery(readSummaries, id);
  const summaries = query.status === 'loaded' ? query.data : [];
  const latestSummary = summaries.at(-1);
  return (
    <Card style={styles.card}>
      <Touchable
        accessibilityHint="Opens this student’s progress."
        onPress={onOpenStudent}
        style={commonStyles.row}
      >
        <StudentHeading
          name={name}
          caption={formatLastSession(lastSessionAt)}
          style={commonStyles.fill}
        />
        <Icon name="chevron-forward" />
      </Touchable>
      {query.status === 'loading' && lastSessionAt && (
        <View style={styles.placeholder}>
          <LoadingView />
        </View>
      )}
      {query.status === 'failed' && (
        <Notice tone="error" message="These sessions could not be read.">
          <Button label="Try again" variant="secondary" onPress={query.reload} />
        </Notice>
      )}
      {latestSummary && (
        <>
          {/* Enlarges the heading's touch target. A screen reader gets the chart's text instead. */}
          <Pressable accessible={false} tabIndex={-1} onPress={onOpenStudent}>
            <RecentChart summaries={summaries} />
          </Pressable>
          <Divider />
          <LinkRow
            label={`Latest: ${formatScore(latestSummary.counts)}`}
            description={formatSessionTitle(latestSummary)}
            onPress={() => onOpenSession(latestSummary.sessionId)}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  /** As tall as the loaded content, so that the list neither jumps nor mounts extra rows. */
  placeholder: { height: 234 },
});
