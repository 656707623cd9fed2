import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Switch, View } from 'react-native';

import { colors } from '@/constants/colors';
import { MIN_TOUCH_SIZE } from '@/constants/spacing';

import { commonStyles } from './common-styles';
import { FieldLabel } from './FieldLabel';

type Props = {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
};

export function SwitchRow({ label, description, value, onChange }: Props): ReactElement {
  return (
    <View style={commonStyles.row}>
      {/* The label enlarges the switch's touch target. Screen readers operate the switch itself. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!value)}
        style={styles.label}
      >
        <FieldLabel label={label} description={description} />
      </Pressable>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        trackColor={{ false: colors.outline, true: colors.primary }}
        thumbColor={colors.surfaceTint}
        ios_backgroundColor={colors.outline}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
