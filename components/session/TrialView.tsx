import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { colors } from '@/constants/colors';
import { spacing } from '@/constants/spacing';
import type { SessionState } from '@/lib/domain/session/session-state';

import { AnswerButton, type AnswerDisplay } from './AnswerButton';
import { BottomBar } from './BottomBar';
import { OperatorRow } from './OperatorRow';
import { SceneFrame } from './SceneFrame';
import { SessionHeader } from './SessionHeader';

type Props = { state: SessionState };

export function TrialView({ state }: Props): ReactElement {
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
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, paddingHorizontal: spacing.sm, backgroundColor: colors.background },
});
