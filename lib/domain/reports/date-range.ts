import dayjs from 'dayjs';

import { formatDate } from '../text/format-date';

/** Local calendar dates as YYYY-MM-DD, both included. Null stands for all time. */
export type DateRange = { startDate: string; endDate: string };

export const RANGE_PRESETS = ['allTime', 'last30Days', 'last90Days', 'schoolYear'] as const;

export type RangePreset = (typeof RANGE_PRESETS)[number];

/** August. */
const SCHOOL_YEAR_START_MONTH_INDEX = 7;

export function getLocalDate(time: string | Date | dayjs.Dayjs): string {
  return dayjs(time).format('YYYY-MM-DD');
}

export function getRecentRange(dayCount: number, today: string): DateRange {
  return { startDate: getLocalDate(dayjs(today).subtract(dayCount - 1, 'day')), endDate: today };
}

export function getPresetRange(preset: RangePreset, today: string): DateRange | null {
  switch (preset) {
    case 'allTime':
      return null;
    case 'last30Days':
      return getRecentRange(30, today);
    case 'last90Days':
      return getRecentRange(90, today);
    case 'schoolYear': {
      const start = dayjs(today).startOf('year').month(SCHOOL_YEAR_START_MONTH_INDEX);
      const startDate = getLocalDate(start.isAfter(today) ? start.subtract(1, 'year') : start);
      return { startDate, endDate: today };
    }
  }
}

/** Returns the first and the last millisecond of `range` in the device's time zone. */
export function getRangeBounds(range: DateRange | null): { startMs: number; endMs: number } {
  if (!range) return { startMs: -Infinity, endMs: Infinity };
  return {
    startMs: dayjs(range.startDate).valueOf(),
    endMs: dayjs(range.endDate).endOf('day').valueOf(),
  };
}

export function formatDateRange({ startDate, endDate }: DateRange): string {
  return startDate === endDate
    ? formatDate(startDate)
    : `${formatDate(startDate)} to ${formatDate(endDate)}`;
}
