import dayjs from 'dayjs';
import type { ReactElement } from 'react';

import { MIN_TOUCH_SIZE } from '@/constants/spacing';
import { getLocalDate } from '@/lib/domain/reports/date-range';
import type { DatePickerProps } from '@/lib/services/date-picker';

export function BrowserDatePicker({ label, value, onSelect }: DatePickerProps): ReactElement {
  return (
    <input
      type="date"
      aria-label={label}
      defaultValue={getLocalDate(value)}
      onChange={({ target }) => target.value && onSelect(dayjs(target.value).toDate())}
      style={{ height: MIN_TOUCH_SIZE, font: '16px sans-serif' }}
    />
  );
}
