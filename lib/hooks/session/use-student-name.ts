import { selectStudentsById } from '@/lib/store/students/students-slice';

import { useAppSelector } from '../use-store';

/** A resumed session can include a student whose own record could not be read. */
export function useStudentName(studentId: string): string {
  return useAppSelector((state) => selectStudentsById(state)[studentId]?.name ?? 'Unknown student');
}
