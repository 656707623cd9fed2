import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from './Chip';
import { commonStyles } from './common-styles';
import { FieldLabel } from './FieldLabel';

type Props<Value> = {
  label: string;
  description?: string;
  options: readonly Value[];
  getOptionLabel: (option: Value) => string;
  value: Value;
  /** Also called when the selected chip is pressed again. */
  onChange: (value: Value) => void;
};

export function ChipGroup<Value extends string | number>({
  label,
  description,
  options,
  getOptionLabel,
  value,
  onChange,
}: Props<Value>): ReactElement {
  return (
    <View style={commonStyles.field}>
      <FieldLabel label={label} description={description} />
      <View role="radiogroup" aria-label={label} style={commonStyles.wrappingRow}>
        {options.map((option) => (
          <Chip
            key={option}
            label={getOptionLabel(option)}
            isSelected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </View>
    </View>
  );
}
