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

export function DateRangeDialog({ initialValue, onApply, onCancel }: Props): ReactElement {
  const [selection, setSelection] = useState(initialValue);
  const [openField, setOpenField] = useState<keyof DateRange | null>(null);
  const customRange = selection.period === 'custom' ? selection.range : null;

  function selectPeriod(period: Period): void {
    const periodSelection = { period, range: getPeriodRange(period, getLocalDate(new Date())) };
    if (period !== 'custom') onApply(periodSelection);
    else setSelection({ period, range: selection.range ?? periodSelection.range });
  }

  return (
    <Dialog
      title="Date range"
      onDismiss={onCancel}
      actions={
        <>
          {customRange && <Button label="Apply" onPress={() => onApply(selection)} />}
          <Button label="Cancel" variant="plain" onPress={onCancel} />
        </>
      }
    >
      <ChipGroup
        label="Period"
        options={PERIODS}
        getOptionLabel={(period) => PERIOD_LABELS[period]}
        value={selection.period}
        onChange={selectPeriod}
      />
      {customRange &&
        DATE_FIELDS.map(({ field, label }) => (
          <DateField
            key={field}
            label={label}
            value={customRange[field]}
            isOpen={field === openField}
            onOpenChange={(isOpen) => setOpenField(isOpen ? field : null)}
            onChange={(date) =>
              setSelection({ period: 'custom', range: setRangeDate(customRange, field, date) })
            }
          />
        ))}
    </Dialog>
  );
}
