import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '@/constants/spacing';
import { getCurrentNoise, getNoiseDisabledReason } from '@/lib/domain/session/session-noise';
import { isInterrupted, type SessionState } from '@/lib/domain/session/session-state';
import { useSessionEvents } from '@/lib/hooks/session/use-session-events';
import { sessionEvents } from '@/lib/store/session/session-slice';

import { NoiseControl } from './NoiseControl';
import { ToolButton } from './ToolButton';

type Props = { state: SessionState };

export function OperatorRow({ state }: Props): ReactElement {
  const sendEvent = useSessionEvents();

  return (
    <View style={styles.row}>
      <NoiseControl
        {...getCurrentNoise(state)}
        disabledReason={getNoiseDisabledReason(state)}
        onChange={(noiseLevel) => sendEvent(sessionEvents.noiseSliderMoved(noiseLevel))}
      />
      {state.isSpeechEnabled && (
        <ToolButton
          icon="chatbox-ellipses"
          label="Text"
          aria-label={state.isTextEnabled ? 'Hide text' : 'Show text'}
          isActive={state.isTextEnabled}
          onPress={() => sendEvent(sessionEvents.textToggled())}
        />
      )}
      <ToolButton
        icon="play-skip-forward"
        label="Skip"
        disabled={state.phase === 'feedback' || isInterrupted(state)}
        onPress={() => sendEvent(sessionEvents.trialSkipped())}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    height: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.sm,
  },
});
