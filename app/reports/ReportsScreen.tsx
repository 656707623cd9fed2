import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { Caption } from '@/components/common/Caption';
import { MessageView } from '@/components/common/MessageView';
import { Screen } from '@/components/common/Screen';
import { StudentChartCard } from '@/components/reports/StudentChartCard';
import { SearchableStudentList } from '@/components/students/SearchableStudentList';
import { MARKER_KEY } from '@/lib/domain/reports/chart';
import { useAppSelector } from '@/lib/hooks/use-store';
import { selectStudents } from '@/lib/store/students/students-slice';

import type { TabScreenProps } from '../navigation/routes';

export function ReportsScreen({ navigation }: TabScreenProps<'Reports'>): ReactElement {
  const students = useAppSelector(selectStudents);
  const hasSessions = students.some((student) => student.lastSessionAt !== null);
  const emptyState = (
    <MessageView
      pose="listening"
      title="No sessions recorded"
      message="Save a session, and its results appear here."
    >
      <Button label="Go to Students" onPress={() => navigation.navigate('Students')} />
    </MessageView>
  );

  return (
    <Screen title="Reports" isTab isScrollable={students.length === 0}>
      {students.length === 0 ? (
        emptyState
      ) : (
        // Students are listed before their first session too, so that they can be given goals.
        <SearchableStudentList
          students={students}
          initialRowCount={3}
          header={
            hasSessions ? (
              <Caption text={`Percent correct in the latest sessions. ${MARKER_KEY}`} />
            ) : (
              emptyState
            )
          }
          renderStudent={(student) => (
            <StudentChartCard
              student={student}
              onOpenStudent={() => navigation.navigate('StudentReport', { studentId: student.id })}
              onOpenSession={(sessionId) =>
                navigation.navigate('ReportDetail', { studentId: student.id, sessionId })
              }
            />
          )}
        />
      )}
    </Screen>
  );
}
