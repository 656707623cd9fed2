import times from 'lodash/times';

import { addRecentGroup } from '@/lib/domain/students/recent-groups';

test('does not count one student as a group', () => {
  expect(addRecentGroup([], ['a'])).toEqual([]);
});

test('moves a repeated group to the front in its new turn order', () => {
  const recentGroups = [[...'cd'], [...'ab']];

  expect(addRecentGroup(recentGroups, [...'ba'])).toEqual([[...'ba'], [...'cd']]);
});

test('drops the oldest of more than 20 groups', () => {
  const recentGroups = times(20, (index) => ['a', `student-${index}`]);

  expect(addRecentGroup(recentGroups, ['b', 'c']).at(-1)).toEqual(['a', 'student-18']);
});
