import { type ReactElement, useState } from 'react';

import { Button } from '@/components/common/Button';
import { ChipGroup } from '@/components/common/ChipGroup';
import { Dialog } from '@/components/common/Dialog';
import { type DateRange, getLocalDate, setRangeDate } from '@/lib/domain/reports/date-range';
import {
  getPeriodRange,
  type Period,
  PERIOD_LABELS,
  PERIODS,
  type RangeSelection,
} from '@/lib/domain/reports/periods';

import { DateField } from '../DateField';

const DATE_FIELDS = [
  { field: 'startDate', label: 'First day' },
  { field: 'endDate', label: 'Last day' },
] as const;

type Props = {
  initialValue: RangeSelection;
  onApply: (selection: RangeSelection) => void;
  onCancel: () => void;
};

/** The custom dates replace the periods, so that the calendar of iOS opens in view on a small phone. */
export function DateRangeDialog({ initialValue, onApply, onCancel }: Props): ReactElement {
  const [customRange, setCustomRange] = useState<DateRange | null>(null);
  const [openField, setOpenField] = useState<keyof DateRange | null>(null);
  const cancelButton = <Button label="Cancel" variant="plain" onPress={onCancel} />;

  function selectPeriod(period: Period): void {
    const range = getPeriodRange(period, getLocalDate(new Date()));
    if (period === 'custom') setCustomRange(initialValue.range ?? range);
    else onApply({ period, range });
  }

  if (!customRange) {
    return (
      <Dialog title="Date range" onDismiss={onCancel} actions={cancelButton}>
        <ChipGroup
          label="Period"
          options={PERIODS}
          getOptionLabel={(period) => PERIOD_LABELS[period]}
          value={initialValue.period}
          hasWideChips
          onChange={selectPeriod}
        />
      </Dialog>
    );
  }

  return (
    <Dialog
      title={PERIOD_LABELS.custom}
      onDismiss={onCancel}
      actions={
        <>
          <Button label="Apply" onPress={() => onApply({ period: 'custom', range: customRange })} />
          {cancelButton}
        </>
      }
    >
      {DATE_FIELDS.map(({ field, label }) => (
        <DateField
          key={field}
          label={label}
          value={customRange[field]}
          isOpen={field === openField}
          onOpenChange={(isOpen) => setOpenField(isOpen ? field : null)}
          onChange={(date) => setCustomRange(setRangeDate(customRange, field, date))}
        />
      ))}
    </Dialog>
  );
}
