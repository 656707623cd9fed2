import compact from 'lodash/compact';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { commonStyles } from '@/components/common/common-styles';
import { FieldLabel } from '@/components/common/FieldLabel';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { spacing } from '@/constants/spacing';
import { formatDateRange } from '@/lib/domain/reports/date-range';
import { PERIOD_LABELS, type RangeSelection } from '@/lib/domain/reports/periods';

import { DateRangeDialog } from './DateRangeDialog';

type Props = { value: RangeSelection; onChange: (selection: RangeSelection) => void };

export function DateRangeField({ value, onChange }: Props): ReactElement {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const label = PERIOD_LABELS[value.period];
  const description = value.range ? formatDateRange(value.range) : undefined;
  return (
    <>
      <Touchable
        aria-label={`Date range: ${compact([label, description]).join(', ')}`}
        onPress={() => setIsDialogOpen(true)}
        style={[commonStyles.card, commonStyles.row, styles.field]}
      >
        <Icon name="calendar-outline" />
        <FieldLabel label={label} description={description} style={commonStyles.fill} />
        <Icon name="chevron-down" />
      </Touchable>
      {isDialogOpen && (
        <DateRangeDialog
          initialValue={value}
          onApply={(selection) => {
            setIsDialogOpen(false);
            onChange(selection);
          }}
          onCancel={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: { paddingVertical: spacing.sm },
});
