import uniqWith from 'lodash/uniqWith';
import without from 'lodash/without';
import xor from 'lodash/xor';

/** Enough for a school therapist's last two days. */
const MAX_RECENT_GROUP_COUNT = 20;

export function isSameGroup(studentIds: string[], otherStudentIds: string[]): boolean {
  return xor(studentIds, otherStudentIds).length === 0;
}

export function addRecentGroup(recentGroups: string[][], studentIds: string[]): string[][] {
  if (studentIds.length < 2) return recentGroups;
  const otherGroups = recentGroups.filter((group) => !isSameGroup(group, studentIds));
  return [studentIds, ...otherGroups].slice(0, MAX_RECENT_GROUP_COUNT);
}

/** Drops a group that is left with one student, or with the same students as a newer group. */
export function omitStudentFromGroups(recentGroups: string[][], studentId: string): string[][] {
  const remainingGroups = recentGroups
    .map((group) => without(group, studentId))
    .filter((group) => group.length > 1);
  return uniqWith(remainingGroups, isSameGroup);
}
