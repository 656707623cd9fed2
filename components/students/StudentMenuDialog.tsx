import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { Dialog } from '@/components/common/Dialog';
import type { Student } from '@/lib/domain/records/student';

type Props = {
  student: Student;
  onEdit: (student: Student) => void;
  onDelete: (student: Student) => void;
  onCancel: () => void;
};

export function StudentMenuDialog({ student, onEdit, onDelete, onCancel }: Props): ReactElement {
  return (
    <Dialog
      title={student.name}
      message={student.notes || undefined}
      onDismiss={onCancel}
      actions={
        <>
          <Button label="Edit" icon="pencil" onPress={() => onEdit(student)} />
          <Button label="Cancel" variant="secondary" onPress={onCancel} />
          {/* Last, so that the next dialog does not put its confirm button under the finger. */}
          <Button
            label="Delete"
            icon="trash"
            variant="plainDanger"
            onPress={() => onDelete(student)}
          />
        </>
      }
    />
  );
}
