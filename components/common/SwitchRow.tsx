import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { colors } from '@/constants/colors';
import { radii, spacing } from '@/constants/spacing';

import { commonStyles } from './common-styles';
import { FieldLabel } from './FieldLabel';
import { Touchable } from './Touchable';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRACK_BORDER_WIDTH = 2;
const INACTIVE_THUMB_SCALE = 0.7;

type Props = {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
};

/** The whole row is the control, since the system's switch is smaller than the minimum touch size. */
export function SwitchRow({ label, description, value, onChange }: Props): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      onPress={() => onChange(!value)}
      style={commonStyles.row}
    >
      <FieldLabel label={label} description={description} style={commonStyles.fill} />
      <View style={[styles.track, value && styles.activeTrack]}>
        <Animated.View
          style={[
            styles.thumb,
            value && styles.activeThumb,
            {
              transform: [
                { translateX: value ? THUMB_TRAVEL : 0 },
                { scale: value ? 1 : INACTIVE_THUMB_SCALE },
              ],
              transitionProperty: 'transform',
              transitionDuration: 120,
            },
          ]}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * spacing.xs,
    padding: spacing.xs - TRACK_BORDER_WIDTH,
    borderWidth: TRACK_BORDER_WIDTH,
    borderColor: colors.outline,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceTint,
  },
  activeTrack: { borderColor: colors.primary, backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  activeThumb: { backgroundColor: colors.surface },
});
