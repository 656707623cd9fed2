import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IntegerSlider } from '@/components/common/IntegerSlider';
import { spacing } from '@/constants/spacing';
import { formatNoiseSnr, MAX_NOISE_LEVEL } from '@/lib/domain/noise/noise-level';
import type { NoiseDisabledReason } from '@/lib/domain/session/session-noise';
import type { TrialNoise } from '@/lib/domain/session/session-state';

import { FixedText } from './FixedText';

const DISABLED_LABELS: Record<NoiseDisabledReason, string> = {
  missing: 'Noise is not downloaded',
  failed: 'Noise could not play',
  placement: 'No noise in Find my level',
};

type Props = TrialNoise & {
  disabledReason: NoiseDisabledReason | null;
  onChange: (noiseLevel: number) => void;
};

export function NoiseControl({
  noiseLevel,
  adaptiveNoise,
  disabledReason,
  onChange,
}: Props): ReactElement {
  return (
    <View style={styles.control}>
      <View style={styles.label}>
        {disabledReason ? (
          <FixedText variant="caption" color="mutedText">
            {DISABLED_LABELS[disabledReason]}
          </FixedText>
        ) : (
          <>
            <FixedText variant="caption">
              {`${adaptiveNoise ? 'Adaptive' : 'Noise'} ${noiseLevel}`}
            </FixedText>
            <FixedText variant="caption" color="mutedText">
              {formatNoiseSnr(noiseLevel)}
            </FixedText>
          </>
        )}
      </View>
      <IntegerSlider
        label="Noise level"
        value={noiseLevel}
        min={0}
        max={MAX_NOISE_LEVEL}
        disabled={disabledReason !== null}
        onChange={onChange}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingRight: spacing.sm },
  // A fixed width keeps the track still under a dragging finger while the label changes.
  label: { width: 104 },
  slider: { flex: 1, maxWidth: 360 },
});
