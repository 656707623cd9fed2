import compact from 'lodash/compact';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { commonStyles } from '@/components/common/common-styles';
import { Icon, type IconName } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { type ColorName, colors } from '@/constants/colors';
import { radii, spacing } from '@/constants/spacing';
import { type Trial, TRIAL_RESULTS, type TrialResult } from '@/lib/domain/records/trial';
import {
  formatTaps,
  formatTrialConditions,
  RESULT_LABELS,
} from '@/lib/domain/reports/format-trial';
import { useSessionEvents } from '@/lib/hooks/session/use-session-events';
import { sessionEvents } from '@/lib/store/session/session-slice';

const RESULT_OPTIONS: Record<TrialResult, { icon: IconName; color: ColorName }> = {
  correct: { icon: 'checkmark-sharp', color: 'success' },
  incorrect: { icon: 'close-sharp', color: 'error' },
  skipped: { icon: 'play-skip-forward', color: 'mutedText' },
};

type Props = { trial: Trial; trialIndex: number };

export function TrialCorrectionRow({ trial, trialIndex }: Props): ReactElement {
  const sendEvent = useSessionEvents();
  const { studentId } = trial;

  return (
    <View style={[commonStyles.wrappingRow, styles.row]}>
      <View style={styles.description}>
        <AppText>{`${trialIndex + 1}. ${trial.text}`}</AppText>
        <AppText variant="caption" color="mutedText">
          {compact([formatTaps(trial), formatTrialConditions(trial)]).join(' · ')}
        </AppText>
      </View>
      <View role="radiogroup" aria-label={`Trial ${trialIndex + 1}`} style={styles.options}>
        {TRIAL_RESULTS.map((result) => {
          const { icon, color } = RESULT_OPTIONS[result];
          const isSelected = result === trial.result;
          return (
            <Touchable
              key={result}
              role="radio"
              aria-label={`Trial ${trialIndex + 1}: ${RESULT_LABELS[result]}`}
              aria-checked={isSelected}
              onPress={() =>
                sendEvent(sessionEvents.resultCorrected({ studentId, trialIndex, result }))
              }
              style={[styles.option, isSelected && { backgroundColor: colors[color] }]}
            >
              <Icon name={icon} color={isSelected ? 'onPrimary' : 'mutedText'} size={20} />
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: colors.divider },
  description: { flexGrow: 1, flexBasis: 140 },
  options: { flexDirection: 'row', borderRadius: radii.field, backgroundColor: colors.surfaceTint },
  option: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.field },
});
