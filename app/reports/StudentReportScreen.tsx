import { type ReactElement, useState } from 'react';
import { ScrollView } from 'react-native';

import { commonStyles } from '@/components/common/common-styles';
import { MessageView } from '@/components/common/MessageView';
import { Screen } from '@/components/common/Screen';
import { ProgressExportButton } from '@/components/reports/export/ProgressExportButton';
import { GoalList } from '@/components/reports/goals/GoalList';
import { DateRangeField } from '@/components/reports/progress/DateRangeField';
import { OverviewCards } from '@/components/reports/progress/OverviewCards';
import { type SectionName, SectionTabs } from '@/components/reports/progress/SectionTabs';
import { SessionList } from '@/components/reports/progress/SessionList';
import { QueryFallback } from '@/components/reports/QueryFallback';
import { getLocalDate } from '@/lib/domain/reports/date-range';
import { getDefaultSelection } from '@/lib/domain/reports/periods';
import { useAppSelector } from '@/lib/hooks/use-store';
import { useStudentReport } from '@/lib/hooks/use-student-report';
import { selectStudentsById } from '@/lib/store/students/students-slice';

import type { StackScreenProps } from '../navigation/routes';

export function StudentReportScreen({
  navigation,
  route,
}: StackScreenProps<'StudentReport'>): ReactElement {
  const { studentId } = route.params;
  const student = useAppSelector((state) => selectStudentsById(state)[studentId]);
  const { name } = student;
  const hasSessions = student.lastSessionAt !== null;
  const [section, setSection] = useState<SectionName>('Overview');
  const [selection, setSelection] = useState(() =>
    getDefaultSelection(student, getLocalDate(new Date())),
  );
  const query = useStudentReport(studentId, selection.range);
  const report = query.status === 'loaded' ? query.data.report : null;
  const rangeField = <DateRangeField value={selection} onChange={setSelection} />;

  function renderCards(): ReactElement {
    if (query.status !== 'loaded') {
      return <QueryFallback status={query.status} onRetry={query.reload} />;
    }
    if (section === 'Goals') {
      if (!query.data.goals) return <QueryFallback status="failed" onRetry={query.reload} />;
      return (
        <GoalList
          goals={query.data.goals}
          onEdit={(goalId) => navigation.navigate('GoalEdit', { studentId, goalId })}
        />
      );
    }
    if (report) return <OverviewCards studentName={name} report={report} />;
    return hasSessions && selection.range ? (
      <MessageView title="No sessions on these dates" message="Choose another date range above." />
    ) : (
      <MessageView title="No sessions recorded" message="Start one from the Students tab." />
    );
  }

  return (
    <Screen
      title={name}
      onBack={navigation.goBack}
      isScrollable={false}
      footer={report && <ProgressExportButton studentName={name} report={report} />}
    >
      <SectionTabs value={section} onChange={setSection} />
      {section === 'Sessions' && report ? (
        <SessionList
          report={report}
          header={rangeField}
          onOpen={(sessionId) => navigation.navigate('ReportDetail', { studentId, sessionId })}
        />
      ) : (
        <ScrollView key={section} contentContainerStyle={commonStyles.scrollContent}>
          {hasSessions && rangeField}
          {renderCards()}
        </ScrollView>
      )}
    </Screen>
  );
}
