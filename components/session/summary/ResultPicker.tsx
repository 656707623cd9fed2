import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/common/Icon';
import { RadioGroup } from '@/components/common/RadioGroup';
import { Touchable } from '@/components/common/Touchable';
import { type ColorName, colors } from '@/constants/colors';
import { radii } from '@/constants/spacing';
import { TRIAL_RESULTS, type TrialResult } from '@/lib/domain/records/trial';
import { RESULT_LABELS } from '@/lib/domain/reports/format-trial';

const RESULT_OPTIONS: Record<TrialResult, { icon: IconName; color: ColorName }> = {
  correct: { icon: 'checkmark-sharp', color: 'success' },
  incorrect: { icon: 'close-sharp', color: 'error' },
  skipped: { icon: 'play-skip-forward', color: 'mutedText' },
};

type Props = {
  /** The accessible name of the group, such as "Trial 3". */
  label: string;
  value: TrialResult;
  onChange: (value: TrialResult) => void;
};

export function ResultPicker({ label, value, onChange }: Props): ReactElement {
  return (
    <RadioGroup label={label} style={styles.options}>
      {TRIAL_RESULTS.map((result) => {
        const { icon, color } = RESULT_OPTIONS[result];
        const isSelected = result === value;
        return (
          <Touchable
            key={result}
            role="radio"
            aria-label={`${label}: ${RESULT_LABELS[result]}`}
            aria-checked={isSelected}
            onPress={() => onChange(result)}
            style={[styles.option, isSelected && { backgroundColor: colors[color] }]}
          >
            <Icon name={icon} color={isSelected ? 'onPrimary' : 'mutedText'} size={20} />
          </Touchable>
        );
      })}
    </RadioGroup>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', borderRadius: radii.field, backgroundColor: colors.surfaceTint },
  option: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.field },
});
