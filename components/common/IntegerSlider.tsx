import Slider from '@react-native-community/slider';
import clamp from 'lodash/clamp';
import type { ReactElement } from 'react';
import {
  type AccessibilityActionEvent,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

import { colors } from '@/constants/colors';
import { MIN_TOUCH_SIZE, opacities } from '@/constants/spacing';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const ACCESSIBILITY_STEP = 5;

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
  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    if (!disabled) onChange(clamp(value + direction * ACCESSIBILITY_STEP, min, max));
  }

  // VoiceOver cannot adjust the native slider, so this View is the accessible control.
  return (
    <View
      accessible
      // iOS maps role="slider" to no trait.
      accessibilityRole="adjustable"
      aria-label={label}
      aria-disabled={disabled}
      aria-valuemin={min}
      aria-valuemax={max}
      aria-valuenow={value}
      // Without this, the value is spoken as a percentage.
      aria-valuetext={String(value)}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      style={style}
    >
      <View aria-hidden>
        <Slider
          testID={`slider-${label}`}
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
          style={[styles.slider, disabled && styles.disabled]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: MIN_TOUCH_SIZE },
  disabled: { opacity: opacities.disabled },
});
