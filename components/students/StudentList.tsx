import type { ReactElement } from 'react';

import { Caption } from '@/components/common/Caption';
import type { Student } from '@/lib/domain/records/student';

import { RecentGroups } from './RecentGroups';
import { SearchableStudentList } from './SearchableStudentList';
import { StudentRow, type StudentRowActions } from './StudentRow';

type Props = StudentRowActions & {
  students: Student[];
  selectedIds: string[];
  onSelectGroup: (studentIds: string[]) => void;
};

export function StudentList({
  students,
  selectedIds,
  onSelectGroup,
  ...rowActions
}: Props): ReactElement {
  const hasSessions = students.some((student) => student.lastSessionAt !== null);
  return (
    <SearchableStudentList
      students={students}
      initialRowCount={6}
      header={
        <>
          {!hasSessions && <Caption text="Select who is practicing, then tap Start." />}
          <RecentGroups selectedIds={selectedIds} onSelect={onSelectGroup} />
        </>
      }
      renderStudent={(student) => (
        <StudentRow
          student={student}
          isSelected={selectedIds.includes(student.id)}
          {...rowActions}
        />
      )}
    />
  );
}
