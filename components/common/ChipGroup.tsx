import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Chip } from './Chip';
import { commonStyles } from './common-styles';
import { FieldLabel } from './FieldLabel';
import { RadioGroup } from './RadioGroup';

/** At the default text size, this fits two chips in a row on a phone. */
const WIDE_CHIP_WIDTH = 140;

type Props<Value> = {
  label: string;
  description?: string;
  options: readonly Value[];
  getOptionLabel: (option: Value) => string;
  value: Value;
  /** Set when the options need more than one row, so that the rows are even. */
  hasWideChips?: boolean;
  /** Also called when the selected chip is pressed again. */
  onChange: (value: Value) => void;
};

export function ChipGroup<Value extends string | number>({
  label,
  description,
  options,
  getOptionLabel,
  value,
  hasWideChips = false,
  onChange,
}: Props<Value>): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={commonStyles.field}>
      <FieldLabel label={label} description={description} />
      <RadioGroup label={label} style={commonStyles.wrappingRow}>
        {options.map((option) => (
          <Chip
            key={option}
            label={getOptionLabel(option)}
            isSelected={option === value}
            onPress={() => onChange(option)}
            style={hasWideChips && { flexBasis: WIDE_CHIP_WIDTH * fontScale }}
          />
        ))}
      </RadioGroup>
    </View>
  );
}
