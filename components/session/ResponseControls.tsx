import type { ReactElement } from 'react';

import type { SessionState } from '@/lib/domain/session/session-state';
import { useSessionEvents } from '@/lib/hooks/session/use-session-events';
import { sessionEvents } from '@/lib/store/session/session-slice';
import { REPLAYABLE_PHASES } from '@/lib/store/session/trial-events';

import { BarButton } from './BarButton';
import { ManualScoreControls } from './ManualScoreControls';
import { ToolButton } from './ToolButton';

type Props = { state: SessionState; onAnswerHeldChange: (isHeld: boolean) => void };

export function ResponseControls({ state, onAnswerHeldChange }: Props): ReactElement {
  const sendEvent = useSessionEvents();
  const { autoScore } = state.activeSession.session;
  const isAnswering = state.phase === 'answering';
  const hasTaps = isAnswering && state.turn.taps.length > 0;
  // Manual scoring has five controls, which fit a small phone only in the compact form.
  const SecondaryButton = autoScore ? BarButton : ToolButton;

  return (
    <>
      {!state.turn.isLiveVoice && (
        <SecondaryButton
          label="Replay"
          icon="volume-high"
          disabled={!REPLAYABLE_PHASES.includes(state.phase)}
          onPress={() => sendEvent(sessionEvents.replayPressed())}
        />
      )}
      <SecondaryButton
        label="Clear"
        icon="arrow-undo"
        disabled={!hasTaps}
        onPress={() => sendEvent(sessionEvents.clearPressed())}
      />
      {autoScore ? (
        <BarButton
          label="Done"
          icon="checkmark"
          variant="primary"
          disabled={!hasTaps}
          onPress={() => sendEvent(sessionEvents.donePressed())}
        />
      ) : (
        <ManualScoreControls
          exerciseId={state.turn.exerciseId}
          disabled={!isAnswering}
          onAnswerHeldChange={onAnswerHeldChange}
        />
      )}
    </>
  );
}
