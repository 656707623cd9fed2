import dayjs from 'dayjs';
import type { ReactElement } from 'react';

import { LinkRow } from '@/components/common/LinkRow';
import { getLocalDate } from '@/lib/domain/reports/date-range';
import { formatDate } from '@/lib/domain/text/format-date';
import { useServices } from '@/lib/hooks/use-services';

type Props = {
  label: string;
  description?: string;
  /** A local date as YYYY-MM-DD. */
  value: string;
  isOpen: boolean;
  onOpenChange: (isOpen: boolean) => void;
  onChange: (date: string) => void;
};

export function DateField({
  label,
  description,
  value,
  isOpen,
  onOpenChange,
  onChange,
}: Props): ReactElement {
  const { DatePicker } = useServices();
  return (
    <>
      <LinkRow
        label={`${label}: ${formatDate(value)}`}
        description={description}
        isExpanded={isOpen}
        onPress={() => onOpenChange(!isOpen)}
      />
      {isOpen && (
        <DatePicker
          label={label}
          value={dayjs(value).toDate()}
          onSelect={(date) => onChange(getLocalDate(date))}
          onClose={() => onOpenChange(false)}
        />
      )}
    </>
  );
}
