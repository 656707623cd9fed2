import compact from 'lodash/compact';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Caption } from '@/components/common/Caption';
import { commonStyles } from '@/components/common/common-styles';
import { Icon, type IconName } from '@/components/common/Icon';
import { type ColorName, colors } from '@/constants/colors';
import { spacing } from '@/constants/spacing';
import type { Trial, TrialResult } from '@/lib/domain/records/trial';
import {
  formatTaps,
  formatTrialConditions,
  formatTrialResult,
} from '@/lib/domain/reports/format-trial';

const RESULT_STYLES: Record<TrialResult, { icon: IconName; color: ColorName }> = {
  correct: { icon: 'checkmark-circle', color: 'success' },
  incorrect: { icon: 'close-circle', color: 'error' },
  skipped: { icon: 'remove-circle-outline', color: 'mutedText' },
};

type Props = { trial: Trial; trialNumber: number; showsLevel: boolean };

export function TrialRow({ trial, trialNumber, showsLevel }: Props): ReactElement {
  const { icon, color } = RESULT_STYLES[trial.result];
  const conditions = compact([showsLevel && `Level ${trial.level}`, formatTrialConditions(trial)]);
  return (
    <View accessible style={styles.row}>
      <Icon name={icon} color={color} allowFontScaling />
      <View style={commonStyles.fill}>
        <AppText variant="label">{`${trialNumber}. ${trial.text}`}</AppText>
        <AppText variant="caption" color={color}>
          {formatTrialResult(trial)}
        </AppText>
        <AppText variant="caption">{formatTaps(trial)}</AppText>
        <Caption text={conditions.join(' · ')} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
});
