import type { Student } from '../records/student';
import { formatDate } from '../text/format-date';

/** Returns "Age 9–10 · Last session Jan 4, 2027". A birth year alone leaves two ages possible. */
export function describeStudent(
  { birthYear, lastSessionAt }: Student,
  currentYear: number,
): string {
  const lastSession = lastSessionAt
    ? `Last session ${formatDate(lastSessionAt)}`
    : 'No sessions yet';
  if (birthYear === null) return lastSession;
  const ageAtYearEnd = currentYear - birthYear;
  return `Age ${ageAtYearEnd - 1}–${ageAtYearEnd} · ${lastSession}`;
}
