import type { Student } from '@/lib/domain/records/student';
import { parseKeyName } from '@/lib/storage/storage-keys';

/** Names what a key holds, in the operator's words. */
export function describeRecord(
  keyName: string,
  studentsById: Partial<Record<string, Student>>,
): string {
  const { kind, studentId } = parseKeyName(keyName);
  const studentName = studentsById[studentId]?.name ?? 'an unnamed student';
  switch (kind) {
    case 'settings':
      return 'Your settings';
    case 'active-session':
      return 'An unfinished session';
    case 'active-trials':
      return `An unfinished session of ${studentName}`;
    case 'student':
      return 'The name and notes of a student';
    case 'progress':
      return `The goals of ${studentName}`;
    default:
      return `Some sessions of ${studentName}`;
  }
}
