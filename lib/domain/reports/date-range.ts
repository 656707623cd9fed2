import dayjs from 'dayjs';

import type { Student } from '../records/student';
import { formatDate } from '../text/format-date';

/** Local calendar dates as YYYY-MM-DD, both included. */
export type DateRange = { startDate: string; endDate: string };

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

export function getLocalDate(time: string | Date | dayjs.Dayjs): string {
  return dayjs(time).format('YYYY-MM-DD');
}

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

/** Returns the dates that `sessions` span. They must be oldest first, and at least one. */
export function getSessionsRange(sessions: { startedAt: string }[]): DateRange {
  return {
    startDate: getLocalDate(sessions[0].startedAt),
    endDate: getLocalDate(sessions[sessions.length - 1].startedAt),
  };
}

/** Moves the other end too when `date` would pass it. */
export function setRangeDate(range: DateRange, field: keyof DateRange, date: string): DateRange {
  const changedRange = { ...range, [field]: date };
  return changedRange.startDate <= changedRange.endDate
    ? changedRange
    : { startDate: date, endDate: date };
}

export function getDayStartMs(date: string): number {
  return dayjs(date).valueOf();
}

export function getDayEndMs(date: string): number {
  return dayjs(date).endOf('day').valueOf();
}

/** A session belongs to the local day on which it started. A null `range` accepts every session. */
export function createRangeFilter(
  range: DateRange | null,
): (session: { startedAt: string }) => boolean {
  if (!range) return () => true;
  const startMs = getDayStartMs(range.startDate);
  const endMs = getDayEndMs(range.endDate);
  return ({ startedAt }) => Date.parse(startedAt) >= startMs && Date.parse(startedAt) <= endMs;
}

export function formatDateRange({ startDate, endDate }: DateRange): string {
  return startDate === endDate
    ? formatDate(startDate)
    : `${formatDate(startDate)} to ${formatDate(endDate)}`;
}
