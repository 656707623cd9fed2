import dayjs from 'dayjs';
import { createElement } from 'react';

import type { DatePickerProps } from '@/lib/services/date-picker';

/** A text field that takes YYYY-MM-DD. It names the host type, so that Node tests can import it. */
export function FakeDatePicker({ label, onSelect }: DatePickerProps) {
  return createElement('TextInput', {
    'aria-label': label,
    onChangeText: (text: string) => onSelect(dayjs(text).toDate()),
  });
}
