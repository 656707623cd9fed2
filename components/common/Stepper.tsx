import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/spacing';

import { AppText } from './AppText';
import { ControlRow } from './ControlRow';
import { FieldLabel } from './FieldLabel';
import { IconButton } from './IconButton';

type Props = {
  label: string;
  description?: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
};

export function Stepper({
  label,
  description,
  value,
  min,
  max,
  step = 1,
  onChange,
}: Props): ReactElement {
  // A screen reader speaks the new value of the button that was pressed.
  const accessibilityValue = { text: String(value) };
  return (
    <ControlRow label={<FieldLabel label={label} description={description} />}>
      <View style={styles.controls}>
        <IconButton
          icon="remove"
          label={`Decrease ${label}`}
          variant="secondary"
          accessibilityValue={accessibilityValue}
          disabled={value <= min}
          onPress={() => onChange(Math.max(value - step, min))}
        />
        <AppText variant="heading" isCentered style={styles.value}>
          {value}
        </AppText>
        <IconButton
          icon="add"
          label={`Increase ${label}`}
          variant="secondary"
          accessibilityValue={accessibilityValue}
          disabled={value >= max}
          onPress={() => onChange(Math.min(value + step, max))}
        />
      </View>
    </ControlRow>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center' },
  value: { minWidth: 44, paddingHorizontal: spacing.xs },
});
