import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { colors } from '@/constants/colors';

import type { DatePickerProps } from '../date-picker';

export function DeviceDatePicker({
  label,
  value,
  onSelect,
  onClose,
}: DatePickerProps): ReactElement {
  if (Platform.OS === 'ios') {
    // The calendar also reports a change of month, so it stays open after a selection.
    return (
      <DateTimePicker
        accessibilityLabel={label}
        display="inline"
        themeVariant="light"
        accentColor={colors.primary}
        value={value}
        onValueChange={(_event, date) => onSelect(date)}
      />
    );
  }
  return (
    <DateTimePicker
      value={value}
      onValueChange={(_event, date) => {
        onClose();
        onSelect(date);
      }}
      onDismiss={onClose}
    />
  );
}
