import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SceneView } from '@/components/scene/SceneView';
import { colors } from '@/constants/colors';
import { radii, spacing } from '@/constants/spacing';
import {
  getCoverKind,
  getFeedbackTrial,
  isTextShown,
  type SessionState,
} from '@/lib/domain/session/session-state';
import { useSessionEvents } from '@/lib/hooks/session/use-session-events';
import { getTrialContent } from '@/lib/store/session/session-catalog';
import { sessionEvents } from '@/lib/store/session/session-slice';

import { FixedText } from './FixedText';
import { SceneCover } from './SceneCover';
import { StarBurst } from './StarBurst';
import { StatusBanner } from './StatusBanner';
import { getTrialStatus } from './trial-status';

const BORDER_WIDTH = 4;

type Props = { state: SessionState; isAnswerHeld: boolean };

/** The scene inside a frame whose color, word and fox tell the child what to do now. */
export function SceneFrame({ state, isAnswerHeld }: Props): ReactElement {
  const sendEvent = useSessionEvents();
  const { exerciseId, taps, highlightCue, earlyTapCount } = state.turn;
  const { exercise, scene } = getTrialContent(exerciseId);
  const status = getTrialStatus(state);
  const coverKind = getCoverKind(state);
  const result = getFeedbackTrial(state)?.result;
  const isAnswerShown = result === 'incorrect' || (isAnswerHeld && state.phase === 'answering');

  return (
    <View style={styles.container}>
      {/* A covered scene stays mounted, so that it is already drawn when the cover goes. */}
      <View
        aria-hidden={coverKind !== null}
        style={[styles.frame, { backgroundColor: colors[status.frameColor] }]}
      >
        {isTextShown(state) && (
          <FixedText variant="heading" color={status.contentColor} isCentered style={styles.text}>
            {exercise.text}
          </FixedText>
        )}
        <SceneView
          scene={scene}
          selectedItemIds={taps}
          showsOrder={exercise.orderMatters}
          highlight={
            highlightCue && { key: `${highlightCue.wordIndex}`, itemIds: highlightCue.itemIds }
          }
          revealedItemIds={isAnswerShown ? exercise.expectedTaps : []}
          onItemPress={(itemId) => sendEvent(sessionEvents.itemTapped(itemId))}
        />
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
  text: { paddingHorizontal: spacing.sm, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
