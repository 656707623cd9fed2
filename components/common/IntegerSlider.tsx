import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { colors } from '@/constants/colors';
import { MIN_TOUCH_SIZE, opacities } from '@/constants/spacing';

type Props = {
  /** The accessible name. */
  label: string;
  value: number;
  min: number;
  max: number;
  disabled?: boolean;
  /** Called continuously while the thumb moves. */
  onChange: (value: number) => void;
  style?: StyleProp<ViewStyle>;
};

export function IntegerSlider({
  label,
  value,
  min,
  max,
  disabled = false,
  onChange,
  style,
}: Props): ReactElement {
  return (
    <Slider
      accessibilityLabel={label}
      aria-valuemin={min}
      aria-valuemax={max}
      aria-valuenow={value}
      value={value}
      minimumValue={min}
      maximumValue={max}
      step={1}
      tapToSeek
      disabled={disabled}
      onValueChange={onChange}
      minimumTrackTintColor={colors.primary}
      maximumTrackTintColor={colors.outline}
      thumbTintColor={colors.primary}
      style={[styles.slider, disabled && styles.disabled, style]}
    />
  );
}

const styles = StyleSheet.create({
  slider: { height: MIN_TOUCH_SIZE },
  disabled: { opacity: opacities.disabled },
});
