import dayjs from 'dayjs';

import { type DateRange, getLocalDate } from './date-range';
import type { Student } from '../records/student';

export const PERIODS = [
  'allTime',
  'last30Days',
  'last90Days',
  'schoolYear',
  'last12Months',
  'custom',
] as const;

export type Period = (typeof PERIODS)[number];

/** `range` is null for all time. */
export type RangeSelection = { period: Period; range: DateRange | null };

export const PERIOD_LABELS: Record<Period, string> = {
  allTime: 'All time',
  last30Days: 'Last 30 days',
  last90Days: 'Last 90 days',
  schoolYear: 'This school year',
  last12Months: 'Last 12 months',
  custom: 'Custom dates',
};

/** August. */
const SCHOOL_YEAR_START_MONTH_INDEX = 7;

function getRecentRange(count: number, unit: 'day' | 'month', today: string): DateRange {
  return {
    startDate: getLocalDate(dayjs(today).subtract(count, unit).add(1, 'day')),
    endDate: today,
  };
}

/** A custom range starts as about a quarter, for the operator to adjust. */
export function getPeriodRange(period: Period, today: string): DateRange | null {
  switch (period) {
    case 'allTime':
      return null;
    case 'last30Days':
      return getRecentRange(30, 'day', today);
    case 'last90Days':
    case 'custom':
      return getRecentRange(90, 'day', today);
    case 'last12Months':
      return getRecentRange(12, 'month', today);
    case 'schoolYear': {
      const start = dayjs(today).startOf('year').month(SCHOOL_YEAR_START_MONTH_INDEX);
      const startDate = getLocalDate(start.isAfter(today) ? start.subtract(1, 'year') : start);
      return { startDate, endDate: today };
    }
  }
}

/** A student seen for over a year opens on the last 12 months, which bounds the trials to read. */
export function getDefaultSelection(
  { createdAt, lastSessionAt }: Student,
  today: string,
): RangeSelection {
  const range = getRecentRange(12, 'month', today);
  const isRecent = (timestamp: string | null): boolean =>
    timestamp !== null && getLocalDate(timestamp) >= range.startDate;
  return !isRecent(createdAt) && isRecent(lastSessionAt)
    ? { period: 'last12Months', range }
    : { period: 'allTime', range: null };
}
