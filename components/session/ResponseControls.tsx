import type { ReactElement, ReactNode } from 'react';

import { commonStyles } from '@/components/common/common-styles';
import { IconButton } from '@/components/common/IconButton';
import type { SessionState } from '@/lib/domain/session/session-state';
import { useSessionEvents } from '@/lib/hooks/session/use-session-events';
import { sessionEvents } from '@/lib/store/session/session-slice';
import { REPLAYABLE_PHASES } from '@/lib/store/session/trial-events';

import { BarButton } from './BarButton';
import { ToolButton } from './ToolButton';

type Props = { state: SessionState; answerControl: ReactNode };

export function ResponseControls({ state, answerControl }: Props): ReactElement {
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
        <>
          {answerControl}
          <IconButton
            label="Mark correct"
            icon="checkmark-sharp"
            variant="success"
            disabled={!isAnswering}
            onPress={() => sendEvent(sessionEvents.trialMarked('correct'))}
            style={commonStyles.fill}
          />
          <IconButton
            label="Mark incorrect"
            icon="close-sharp"
            variant="danger"
            disabled={!isAnswering}
            onPress={() => sendEvent(sessionEvents.trialMarked('incorrect'))}
            style={commonStyles.fill}
          />
        </>
      )}
    </>
  );
}
