import dayjs from 'dayjs';

/** Returns "Jan 8, 2027" in the device's time zone. */
export function formatDate(timestamp: string): string {
  return dayjs(timestamp).format('MMM D, YYYY');
}

/** Returns "Jan 8, 2027, 9:30 AM" in the device's time zone. */
export function formatDateTime(timestamp: string): string {
  return dayjs(timestamp).format('MMM D, YYYY, h:mm A');
}
