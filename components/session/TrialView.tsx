import { type ReactElement, useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { colors } from '@/constants/colors';
import { spacing } from '@/constants/spacing';
import type { SessionState } from '@/lib/domain/session/session-state';

import { AnswerButton, type AnswerDisplay } from './AnswerButton';
import { BottomBar } from './BottomBar';
import { OperatorRow } from './OperatorRow';
import { SceneFrame } from './SceneFrame';
import { SessionHeader } from './SessionHeader';

type Props = { latestState: SessionState };

export function TrialView({ latestState }: Props): ReactElement {
  // Rendering feedback or a new scene can outlast a frame, and must delay neither an outline nor speech.
  const state = useDeferredValue(latestState);
  const isStale =
    state.phase !== latestState.phase || state.turn.exerciseId !== latestState.turn.exerciseId;
  const [answerDisplay, setAnswerDisplay] = useState<AnswerDisplay>('hidden');
  const isAnswering = state.phase === 'answering';
  if (!isAnswering && answerDisplay !== 'hidden') setAnswerDisplay('hidden');

  return (
    <SafeAreaView style={styles.screen}>
      <SessionHeader state={state} />
      <OperatorRow state={state} />
      <SceneFrame state={state} answerDisplay={answerDisplay} />
      <BottomBar
        state={state}
        answerControl={
          <AnswerButton value={answerDisplay} disabled={!isAnswering} onChange={setAnswerDisplay} />
        }
      />
      {/* Absorbs touches, since each press restarts a deferred render and rapid taps would starve it. */}
      {isStale && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, paddingHorizontal: spacing.sm, backgroundColor: colors.background },
});
