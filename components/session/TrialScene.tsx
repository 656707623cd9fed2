import type { ReactElement } from 'react';

import { SceneView } from '@/components/scene/SceneView';
import { useSessionEvents } from '@/lib/hooks/session/use-session-events';
import { useAppSelector } from '@/lib/hooks/use-store';
import { getTrialContent } from '@/lib/store/session/session-catalog';
import { selectSession, sessionEvents } from '@/lib/store/session/session-slice';

type Props = { exerciseId: string; isAnswerMarked: boolean };

/** Reads outlines and highlights from the store, so that they do not wait for a deferred render. */
export function TrialScene({ exerciseId, isAnswerMarked }: Props): ReactElement {
  const sendEvent = useSessionEvents();
  const taps = useAppSelector((state) => selectSession(state)?.turn.taps);
  const cue = useAppSelector((state) => selectSession(state)?.turn.highlightCue);
  const isCurrent = useAppSelector((state) => selectSession(state)?.turn.exerciseId === exerciseId);
  const { exercise, scene } = getTrialContent(exerciseId);

  // Item ids repeat across scenes, so a queued touch on the previous scene would score this trial.
  function handleItemPress(itemId: string): void {
    if (isCurrent) sendEvent(sessionEvents.itemTapped(itemId));
  }

  return (
    <SceneView
      scene={scene}
      selectedItemIds={taps ?? []}
      showsOrder={exercise.orderMatters}
      highlight={cue ? { key: `${cue.wordIndex}`, itemIds: cue.itemIds } : null}
      revealedItemIds={isAnswerMarked ? exercise.expectedTaps : []}
      onItemPress={handleItemPress}
    />
  );
}
