import type { ReactElement } from 'react';

import { SceneView } from '@/components/scene/SceneView';
import { isSessionPaused, type SessionState } from '@/lib/domain/session/session-state';
import { useSessionEvents } from '@/lib/hooks/session/use-session-events';
import { useAppSelector } from '@/lib/hooks/use-store';
import { getTrialContent } from '@/lib/store/session/session-catalog';
import { selectSession, sessionEvents } from '@/lib/store/session/session-slice';

type Props = { exerciseId: string; isAnswerMarked: boolean };

function isCountingTaps(session: SessionState | null): boolean {
  return session?.phase === 'answering' && !isSessionPaused(session);
}

/** Reads outlines and highlights from the store, so that they do not wait for a deferred render. */
export function TrialScene({ exerciseId, isAnswerMarked }: Props): ReactElement {
  const sendEvent = useSessionEvents();
  const taps = useAppSelector((state) => selectSession(state)?.turn.taps);
  const cue = useAppSelector((state) => selectSession(state)?.turn.highlightCue);
  const isCurrent = useAppSelector((state) => selectSession(state)?.turn.exerciseId === exerciseId);
  const countsTaps = useAppSelector((state) => isCountingTaps(selectSession(state)));
  const { exercise, scene } = getTrialContent(exerciseId);

  function handleItemPress(itemId: string): void {
    // Item ids repeat across scenes, so a queued touch on the previous scene would score this trial.
    if (!isCurrent) return;
    const tapEvent = sessionEvents.itemTapped(itemId);
    // Scoring and storing the trial wait for the next task, so that the outline is drawn first.
    if (countsTaps) setTimeout(() => sendEvent(tapEvent), 0);
    else sendEvent(tapEvent);
  }

  return (
    <SceneView
      scene={scene}
      selectedItemIds={taps ?? []}
      isSelectionEnabled={isCurrent && countsTaps}
      showsOrder={exercise.orderMatters}
      highlight={cue ? { key: `${cue.wordIndex}`, itemIds: cue.itemIds } : null}
      revealedItemIds={isAnswerMarked ? exercise.expectedTaps : []}
      onItemPress={handleItemPress}
    />
  );
}
