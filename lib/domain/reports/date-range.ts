import dayjs from 'dayjs';

import { formatDate } from '../text/format-date';

/** Local calendar dates as YYYY-MM-DD, both included. */
export type DateRange = { startDate: string; endDate: string };

export function getLocalDate(time: string | Date | dayjs.Dayjs): string {
  return dayjs(time).format('YYYY-MM-DD');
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
