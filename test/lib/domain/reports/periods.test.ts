import { getDefaultSelection, getPeriodRange } from '@/lib/domain/reports/periods';
import { createStudent } from '@/test/support/factories';

it.each([
  ['a new student', 'allTime', '2026-09-01', '2027-01-04'],
  ['a student of several years', 'last12Months', '2023-09-01', '2027-01-04'],
  ['a former student', 'allTime', '2023-09-01', '2025-06-01'],
])('opens %s on %s', (_, period, createdAt, lastSessionAt) => {
  const student = createStudent({ createdAt, lastSessionAt });
  expect(getDefaultSelection(student, '2027-01-08').period).toBe(period);
});

it('includes today in the last 30 days, across a daylight-saving change', () => {
  expect(getPeriodRange('last30Days', '2027-03-30')).toEqual({
    startDate: '2027-03-01',
    endDate: '2027-03-30',
  });
});

it.each([
  ['2027-07-31', '2026-08-01'],
  ['2027-08-01', '2027-08-01'],
  ['2027-12-31', '2027-08-01'],
])('starts the school year of %s on %s', (today, startDate) => {
  expect(getPeriodRange('schoolYear', today)).toEqual({ startDate, endDate: today });
});
