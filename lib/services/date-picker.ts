import type { ComponentType } from 'react';

export type DatePickerProps = {
  /** The accessible name. */
  label: string;
  value: Date;
  onSelect: (date: Date) => void;
  /** Called when a picker that is a dialog closes, with or without a selection. */
  onClose: () => void;
};

/** Shown while mounted: a dialog on Android, and a calendar in place on iOS. */
export type DatePicker = ComponentType<DatePickerProps>;
