import noop from 'lodash/noop';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/common/Button';
import { Dialog } from '@/components/common/Dialog';
import { DownloadDialog } from '@/components/content/DownloadDialog';
import { isNoiseAudioKey } from '@/lib/domain/noise/noise-level';
import { isGroupSession, listTrials } from '@/lib/domain/session/session-state';
import { formatCount } from '@/lib/domain/text/format-count';
import { formatDateTime } from '@/lib/domain/text/format-date';
import { useSessionEvents } from '@/lib/hooks/session/use-session-events';
import { useSessionExit } from '@/lib/hooks/session/use-session-exit';
import { useStudentName } from '@/lib/hooks/session/use-student-name';
import { useAppDispatch } from '@/lib/hooks/use-store';
import { sessionEvents } from '@/lib/store/session/session-slice';
import { openSession, type UnfinishedSession } from '@/lib/store/session/session-thunks';

import { DiscardDialog } from './DiscardDialog';

type RecoveryStep = 'choosing' | 'downloading' | 'saving' | 'confirmingDiscard';

type Props = UnfinishedSession & {
  onResume: () => void;
  /** Called once the session is saved or discarded. */
  onClosed: () => void;
};

export function RecoveryDialog({
  storedSession,
  missingAudioKeys,
  onResume,
  onClosed,
}: Props): ReactElement {
  const dispatch = useAppDispatch();
  const sendEvent = useSessionEvents();
  const { saveAndClose, discardAndClose } = useSessionExit();
  const [step, setStep] = useState<RecoveryStep>('choosing');
  const { session, plans } = storedSession.activeSession;
  const firstStudentName = useStudentName(plans[0].studentId);
  const participants = isGroupSession(storedSession)
    ? `${firstStudentName} and ${formatCount(plans.length - 1, 'other')}`
    : firstStudentName;
  const trialCount = listTrials(storedSession).length;
  const isSaving = step === 'saving';

  function resumeSession({ isSpeechMissing = false } = {}): void {
    dispatch(openSession(storedSession, { isSpeechMissing }));
    onResume();
  }

  function handleResume(): void {
    // A session may have started without its noise loop, so only missing speech needs a download.
    if (missingAudioKeys.every(isNoiseAudioKey)) resumeSession();
    else setStep('downloading');
  }

  async function handleSave(): Promise<void> {
    setStep('saving');
    dispatch(openSession(storedSession));
    const hasPlacement = plans.some((plan) => plan.mode === 'placement');
    const isSaved = !hasPlacement && (await saveAndClose());
    if (isSaved) return onClosed();
    // The summary is where the operator accepts a starting level or retries a failed save.
    sendEvent(sessionEvents.reviewOpened());
    onResume();
  }

  function handleDiscard(): void {
    void discardAndClose();
    onClosed();
  }

  if (step === 'downloading') {
    return (
      <DownloadDialog
        audioKeys={missingAudioKeys}
        onComplete={() => resumeSession()}
        onRunWithoutAudio={resumeSession}
        onCancel={() => setStep('choosing')}
      />
    );
  }

  if (step === 'confirmingDiscard') {
    return (
      <DiscardDialog
        trialCount={trialCount}
        onConfirm={handleDiscard}
        onCancel={() => setStep('choosing')}
      />
    );
  }

  return (
    <Dialog
      title="Unfinished session"
      message={`${participants} finished ${formatCount(trialCount, 'trial')} in the session from ${formatDateTime(session.startedAt)}.`}
      // A new session would replace this one, so the back button does not dismiss the question.
      onDismiss={noop}
      actions={
        <>
          <Button label="Resume" disabled={isSaving} onPress={handleResume} />
          {trialCount > 0 && (
            <Button label="Save" variant="secondary" isBusy={isSaving} onPress={handleSave} />
          )}
          <Button
            label="Discard"
            variant="plainDanger"
            disabled={isSaving}
            onPress={trialCount > 0 ? () => setStep('confirmingDiscard') : handleDiscard}
          />
        </>
      }
    />
  );
}
