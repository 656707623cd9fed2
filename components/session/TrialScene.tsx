import union from 'lodash/union';
import without from 'lodash/without';
import { type ReactElement, useState } from 'react';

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
  const isAnswering = useAppSelector((state) => selectSession(state)?.phase === 'answering');
  const [pendingTaps, setPendingTaps] = useState<string[]>([]);
  const { exercise, scene } = getTrialContent(exerciseId);

  function handleItemPress(itemId: string): void {
    // Item ids repeat across scenes, so a queued touch on the previous scene would score this trial.
    if (!isCurrent) return;
    const tapEvent = sessionEvents.itemTapped(itemId);
    if (!isAnswering) return sendEvent(tapEvent);

    // The outline is drawn first. Scoring and storing the trial follow in the next task.
    setPendingTaps((itemIds) => [...itemIds, itemId]);
    setTimeout(() => {
      sendEvent(tapEvent);
      setPendingTaps((itemIds) => without(itemIds, itemId));
    }, 0);
  }

  return (
    <SceneView
      scene={scene}
      selectedItemIds={union(taps, pendingTaps)}
      showsOrder={exercise.orderMatters}
      highlight={cue ? { key: `${cue.wordIndex}`, itemIds: cue.itemIds } : null}
      revealedItemIds={isAnswerMarked ? exercise.expectedTaps : []}
      onItemPress={handleItemPress}
    />
  );
}
