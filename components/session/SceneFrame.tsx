import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/colors';
import { radii, spacing } from '@/constants/spacing';
import {
  getCoverKind,
  getFeedbackTrial,
  isTextShown,
  type SessionState,
} from '@/lib/domain/session/session-state';
import { formatAnswer } from '@/lib/domain/session/trial-record';
import { useAnnouncement } from '@/lib/hooks/use-announcement';
import { useIsTablet } from '@/lib/hooks/use-is-tablet';
import { getTrialContent } from '@/lib/store/session/session-catalog';

import type { AnswerDisplay } from './AnswerButton';
import { FixedText } from './FixedText';
import { SceneCover } from './SceneCover';
import { StarBurst } from './StarBurst';
import { StatusBanner } from './StatusBanner';
import { getTrialStatus } from './trial-status';
import { TrialScene } from './TrialScene';

const BORDER_WIDTH = 4;

type Props = { state: SessionState; answerDisplay: AnswerDisplay };

/** The scene inside a frame whose color, word and fox tell the child what to do now. */
export function SceneFrame({ state, answerDisplay }: Props): ReactElement {
  const { exerciseId, earlyTapCount } = state.turn;
  const { exercise, scene } = getTrialContent(exerciseId);
  const status = getTrialStatus(state);
  const coverKind = getCoverKind(state);
  const result = getFeedbackTrial(state)?.result;
  const isAnswerMarked = result === 'incorrect' || answerDisplay === 'marks';
  const answerText =
    answerDisplay === 'text' ? `Answer: ${formatAnswer({ exercise, scene })}` : undefined;
  useAnnouncement(answerText);
  const isTablet = useIsTablet();
  const textProps = { color: status.contentColor, isCentered: true, style: styles.text };

  return (
    <View style={styles.container}>
      {/* A covered scene stays mounted, so that it is already drawn when the cover goes. */}
      <View
        aria-hidden={coverKind !== null}
        style={[
          styles.frame,
          { backgroundColor: colors[status.frameColor] },
          coverKind && styles.covered,
        ]}
      >
        {isTextShown(state) && (
          <FixedText variant={isTablet ? 'title' : 'heading'} {...textProps}>
            {exercise.text}
          </FixedText>
        )}
        {answerText !== undefined && (
          <FixedText role="alert" variant={isTablet ? 'heading' : 'body'} {...textProps}>
            {answerText}
          </FixedText>
        )}
        <TrialScene exerciseId={exerciseId} isAnswerMarked={isAnswerMarked} />
        <StatusBanner
          status={status}
          emphasisCount={earlyTapCount + (result === 'correct' ? 1 : 0)}
        />
      </View>
      <StarBurst isActive={result === 'correct'} />
      {coverKind && <SceneCover kind={coverKind} state={state} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    marginTop: spacing.xs,
    overflow: 'hidden',
    borderRadius: radii.card + BORDER_WIDTH,
  },
  frame: { flex: 1, paddingHorizontal: BORDER_WIDTH, paddingTop: BORDER_WIDTH },
  covered: { opacity: 0 },
  text: { paddingHorizontal: spacing.sm, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
