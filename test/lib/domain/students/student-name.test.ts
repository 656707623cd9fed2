import { filterByName, formatGroupName, getInitials } from '@/lib/domain/students/student-name';

test.each([
  ['Sam', 'S'],
  ['sam de leon', 'SL'],
  ['𠮷田', '𠮷'],
  ['Sam (AM)', 'SA'],
  ['Élise #2 -', 'É2'],
  ['🦊', '🦊'],
])('abbreviates "%s" as "%s"', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});

test.each([
  [' ZOE ', 'Zoë'],
  ['nguyen', 'Nguyễn'],
  ['o’neil', "O'Neil"],
  ['ana  li', 'Ana Li'],
])('matches the query "%s" to "%s"', (query, name) => {
  expect(filterByName([{ name }, { name: 'Sam' }], query)).toEqual([{ name }]);
});

test('names a large group by three first names and a count', () => {
  expect(formatGroupName(['Ana Li', 'Ben', 'Cy', 'Di', 'Ed'])).toBe('Ana, Ben, Cy +2');
});
