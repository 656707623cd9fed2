import { setRangeDate } from '@/lib/domain/reports/date-range';

describe('setRangeDate', () => {
  const range = { startDate: '2027-01-10', endDate: '2027-01-20' };

  it('changes one end', () => {
    expect(setRangeDate(range, 'endDate', '2027-01-15')).toEqual({
      ...range,
      endDate: '2027-01-15',
    });
  });

  it('moves the end to a start that would follow it', () => {
    expect(setRangeDate(range, 'startDate', '2027-02-01').endDate).toBe('2027-02-01');
  });
});
