import { type ReactElement, useState } from 'react';

import { Button } from '@/components/common/Button';
import { Dialog } from '@/components/common/Dialog';
import { canResumeAdaptiveNoise } from '@/lib/domain/session/session-noise';
import {
  isGroupSession,
  isSummaryShown,
  listTrials,
  type SessionState,
} from '@/lib/domain/session/session-state';
import { formatCount } from '@/lib/domain/text/format-count';
import { useSessionEvents } from '@/lib/hooks/session/use-session-events';
import { useSessionExit } from '@/lib/hooks/session/use-session-exit';
import { sessionEvents } from '@/lib/store/session/session-slice';

import { DiscardDialog } from './DiscardDialog';

type Props = { state: SessionState };

function getTitle(state: SessionState, hasTrials: boolean): string {
  if (!hasTrials) return 'Stop this session?';
  return state.phase === 'finished' ? 'Save this session?' : 'Save the partial session?';
}

/** Asks what to do with the session when the operator presses Stop or goes back. */
export function StopDialog({ state }: Props): ReactElement {
  const sendEvent = useSessionEvents();
  const { saveAndClose, discardAndClose } = useSessionExit();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const trialCount = listTrials(state).length;
  const hasTrials = trialCount > 0;
  const isOnSummary = isSummaryShown(state);
  const closeDialog = (): void => sendEvent(sessionEvents.dialogClosed());

  if (isConfirmingDiscard) {
    return (
      <DiscardDialog
        trialCount={trialCount}
        onConfirm={discardAndClose}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    );
  }

  return (
    <Dialog
      title={getTitle(state, hasTrials)}
      message={
        hasTrials
          ? `${formatCount(trialCount, 'trial is', 'trials are')} finished.`
          : 'No trial is finished, so there is nothing to save.'
      }
      onDismiss={closeDialog}
      actions={
        <>
          {hasTrials && isOnSummary && <Button label="Save session" onPress={saveAndClose} />}
          {hasTrials && !isOnSummary && (
            <Button
              label="Review and save"
              onPress={() => sendEvent(sessionEvents.reviewOpened())}
            />
          )}
          <Button
            label={isOnSummary ? 'Cancel' : 'Keep going'}
            variant={hasTrials ? 'secondary' : 'primary'}
            onPress={closeDialog}
          />
          {canResumeAdaptiveNoise(state) && !isOnSummary && (
            <Button
              label="Resume adaptive noise"
              variant="secondary"
              onPress={() => sendEvent(sessionEvents.adaptiveNoiseResumed())}
            />
          )}
          {isGroupSession(state) && !isOnSummary && (
            <Button
              label="A student left"
              variant="secondary"
              onPress={() => sendEvent(sessionEvents.dialogOpened('roster'))}
            />
          )}
          <Button
            label={hasTrials ? 'Discard' : 'End session'}
            variant="plainDanger"
            onPress={hasTrials ? () => setIsConfirmingDiscard(true) : discardAndClose}
          />
        </>
      }
    />
  );
}
