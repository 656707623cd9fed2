import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { commonStyles } from '@/components/common/common-styles';
import { Icon } from '@/components/common/Icon';
import { colors } from '@/constants/colors';
import { radii, spacing } from '@/constants/spacing';

import { StarBurst } from '../StarBurst';

type Props = {
  level: number;
  /** Equals `level` at the top of a category. */
  nextLevel: number;
};

export function LevelPassBanner({ level, nextLevel }: Props): ReactElement {
  return (
    <LinearGradient
      colors={[colors.primary, colors.text]}
      style={[commonStyles.row, styles.banner]}
    >
      <Icon name="trophy" color="reward" size={44} />
      <View style={commonStyles.fill}>
        <AppText variant="heading" color="onPrimary">
          {`Level ${level} passed!`}
        </AppText>
        <AppText color="onPrimary">
          {nextLevel > level ? `Level ${nextLevel} is next.` : 'That is the top level.'}
        </AppText>
      </View>
      <StarBurst isActive />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  banner: { padding: spacing.lg, overflow: 'hidden', borderRadius: radii.field },
});
