import type { ReactElement } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { commonStyles } from '@/components/common/common-styles';
import { FieldLabel } from '@/components/common/FieldLabel';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { colors } from '@/constants/colors';
import { radii, spacing } from '@/constants/spacing';
import type { PassedLevel } from '@/lib/domain/records/progress';
import { formatSupports } from '@/lib/domain/scoring/supports';

type Props = {
  level: number;
  title: string;
  example: string;
  pass: PassedLevel | undefined;
  isSelected: boolean;
  onLayout?: (event: LayoutChangeEvent) => void;
  onPress: () => void;
};

export function LevelOption({
  level,
  title,
  example,
  pass,
  isSelected,
  onLayout,
  onPress,
}: Props): ReactElement {
  const passText = pass && `Passed · ${formatSupports(pass.supports)}`;
  return (
    <Touchable
      role="radio"
      aria-label={[`Level ${level}`, title, passText].filter(Boolean).join(', ')}
      aria-checked={isSelected}
      accessibilityHint={example}
      onLayout={onLayout}
      onPress={onPress}
      style={[commonStyles.row, styles.option, isSelected && styles.selectedOption]}
    >
      <AppText variant="heading" color="primary" isCentered style={styles.number}>
        {level}
      </AppText>
      <View style={commonStyles.fill}>
        <FieldLabel label={title} description={`“${example}”`} />
        {passText && (
          <AppText variant="caption" color="success">
            {passText}
          </AppText>
        )}
      </View>
      {pass && <Icon name="checkmark-circle" color="success" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    padding: spacing.sm,
    borderWidth: 2,
    borderColor: colors.divider,
    borderRadius: radii.field,
  },
  selectedOption: { borderColor: colors.primary, backgroundColor: colors.surfaceTint },
  number: { minWidth: 24 },
});
