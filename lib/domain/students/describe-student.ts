import type { Student } from '../records/student';
import { formatDate } from '../text/format-date';

export function formatLastSession(lastSessionAt: string | null): string {
  return lastSessionAt ? `Last session ${formatDate(lastSessionAt)}` : 'No sessions yet';
}

/** Returns a line for the age and one for the last session. A birth year leaves two ages possible. */
export function describeStudent(
  { birthYear, lastSessionAt }: Student,
  currentYear: number,
): string {
  const lastSession = formatLastSession(lastSessionAt);
  if (birthYear === null) return lastSession;
  const ageAtYearEnd = currentYear - birthYear;
  return `Age ${ageAtYearEnd - 1}–${ageAtYearEnd}\n${lastSession}`;
}
