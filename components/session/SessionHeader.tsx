import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { commonStyles } from '@/components/common/common-styles';
import { spacing } from '@/constants/spacing';
import { countTokens } from '@/lib/domain/session/rewards';
import { getPlan, getTrials, type SessionState } from '@/lib/domain/session/session-state';
import { useSessionEvents } from '@/lib/hooks/session/use-session-events';
import { useStudentName } from '@/lib/hooks/session/use-student-name';
import { sessionEvents } from '@/lib/store/session/session-slice';

import { FixedText } from './FixedText';
import { RewardTokens } from './RewardTokens';
import { ToolButton } from './ToolButton';

type Props = { state: SessionState };

/** Returns the student's own position, such as "3 of 10". A placement has no fixed length. */
function formatTrialProgress(state: SessionState): string {
  const { studentId } = state.turn;
  const { mode, exerciseIds } = getPlan(state, studentId);
  const finishedCount = getTrials(state, studentId).length;
  const trialNumber = state.phase === 'feedback' ? finishedCount : finishedCount + 1;
  return mode === 'placement' ? `Trial ${trialNumber}` : `${trialNumber} of ${exerciseIds.length}`;
}

export function SessionHeader({ state }: Props): ReactElement {
  const sendEvent = useSessionEvents();
  const { studentId } = state.turn;
  const studentName = useStudentName(studentId);
  const { rewardInterval } = state.activeSession.session;

  return (
    <View style={styles.header}>
      <View style={commonStyles.fill}>
        <FixedText role="heading" variant="heading" numberOfLines={1}>
          {studentName}
        </FixedText>
        <FixedText variant="caption" color="mutedText">
          {formatTrialProgress(state)}
        </FixedText>
      </View>
      {rewardInterval !== null && (
        <RewardTokens earnedCount={countTokens(state, studentId)} totalCount={rewardInterval} />
      )}
      <ToolButton
        icon="stop"
        label="Stop"
        onPress={() => sendEvent(sessionEvents.dialogOpened('stop'))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    height: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.sm,
  },
});
