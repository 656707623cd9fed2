import type { ReactElement } from 'react';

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
  return (
    <SearchableStudentList
      students={students}
      initialRowCount={6}
      header={<RecentGroups selectedIds={selectedIds} onSelect={onSelectGroup} />}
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
