import { useIsFocused } from '@react-navigation/native';
import without from 'lodash/without';
import xor from 'lodash/xor';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/common/Button';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { MessageView } from '@/components/common/MessageView';
import { Screen } from '@/components/common/Screen';
import { SessionRecovery } from '@/components/session/SessionRecovery';
import { StartBar } from '@/components/students/StartBar';
import { StudentList } from '@/components/students/StudentList';
import { StudentMenuDialog } from '@/components/students/StudentMenuDialog';
import { MAX_FIXED_FONT_SCALE } from '@/constants/typography';
import type { Student } from '@/lib/domain/records/student';
import { useAppDispatch, useAppSelector } from '@/lib/hooks/use-store';
import { useStudentSelection } from '@/lib/hooks/use-student-selection';
import { useToast } from '@/lib/hooks/use-toast';
import { selectStudents } from '@/lib/store/students/students-slice';
import { deleteStudent } from '@/lib/store/students/students-thunks';

import type { TabScreenProps } from '../navigation/routes';

type OpenDialog = { kind: 'menu' | 'deletion'; student: Student };

export function StudentsScreen({ navigation }: TabScreenProps<'Students'>): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const isFocused = useIsFocused();
  const students = useAppSelector(selectStudents);
  const [selectedIds, setSelectedIds] = useStudentSelection();
  const [dialog, setDialog] = useState<OpenDialog | null>(null);
  const hasStudents = students.length > 0;

  // React Compiler would recreate an inline row callback with each selection, and redraw every row.
  function toggleSelection(student: Student): void {
    setSelectedIds((ids) => xor(ids, [student.id]));
  }

  function openMenu(student: Student): void {
    setDialog({ kind: 'menu', student });
  }

  function openEditor(student?: Student): void {
    setDialog(null);
    navigation.navigate('StudentEdit', { studentId: student?.id });
  }

  function requestDeletion(student: Student): void {
    setDialog({ kind: 'deletion', student });
  }

  function confirmDeletion(student: Student): void {
    setDialog(null);
    setSelectedIds((ids) => without(ids, student.id));
    dispatch(deleteStudent(student.id)).catch(() => showToast('Could not delete. Try again.'));
  }

  return (
    <Screen
      isTab
      isScrollable={!hasStudents}
      title="Students"
      headerAction={
        hasStudents && (
          <Button
            label="Add"
            aria-label="Add student"
            icon="add"
            variant="secondary"
            maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
            onPress={() => openEditor()}
          />
        )
      }
      footer={
        <StartBar
          selectedCount={selectedIds.length}
          onClear={() => setSelectedIds([])}
          onStart={() => navigation.navigate('SessionSetup', { studentIds: selectedIds })}
        />
      }
    >
      {hasStudents ? (
        <StudentList
          students={students}
          selectedIds={selectedIds}
          onSelectGroup={setSelectedIds}
          onToggle={toggleSelection}
          onOpenMenu={openMenu}
          onEdit={openEditor}
          onDelete={requestDeletion}
        />
      ) : (
        <MessageView
          title="No students yet"
          message="Add a child to start practicing. Their records stay on this device."
        >
          <Button label="Add student" icon="add" onPress={() => openEditor()} />
        </MessageView>
      )}
      {dialog?.kind === 'menu' && (
        <StudentMenuDialog
          student={dialog.student}
          onEdit={openEditor}
          onDelete={requestDeletion}
          onCancel={() => setDialog(null)}
        />
      )}
      {dialog?.kind === 'deletion' && (
        <ConfirmDialog
          title={`Delete ${dialog.student.name}?`}
          message="Their sessions, reports and goals are deleted too. This cannot be undone."
          confirmLabel="Delete student"
          onConfirm={() => confirmDeletion(dialog.student)}
          onCancel={() => setDialog(null)}
        />
      )}
      {isFocused && <SessionRecovery onResume={() => navigation.navigate('Session')} />}
    </Screen>
  );
}
