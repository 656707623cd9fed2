import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/common/Button';
import { DownloadDialog } from '@/components/content/DownloadDialog';
import { MAX_FIXED_FONT_SCALE } from '@/constants/typography';
import { disableSpokenDirections, type SessionSetup } from '@/lib/domain/plans/session-setup';
import { getShareWarning } from '@/lib/domain/plans/trial-shares';
import type { ActiveSession } from '@/lib/domain/records/session';
import { useServices } from '@/lib/hooks/use-services';
import { useAppDispatch } from '@/lib/hooks/use-store';
import { useToast } from '@/lib/hooks/use-toast';
import { findMissingAudio } from '@/lib/store/content/content-thunks';
import { listSessionAudioKeys } from '@/lib/store/session/session-audio-keys';
import {
  planSession,
  type ProgressByStudentId,
  startPlannedSession,
} from '@/lib/store/setup/setup-thunks';

type PendingDownload = { activeSession: ActiveSession; audioKeys: string[] };

type Props = { setup: SessionSetup; progress: ProgressByStudentId; onStarted: () => void };

/** Plans the session, downloads the audio that it lacks, and starts it. */
export function StartSessionButton({ setup, progress, onStarted }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { crashReporter } = useServices();
  const showToast = useToast();
  const [isStarting, setIsStarting] = useState(false);
  const [download, setDownload] = useState<PendingDownload | null>(null);

  function startSession(activeSession: ActiveSession): void {
    setDownload(null);
    dispatch(startPlannedSession(activeSession));
    onStarted();
  }

  function startWithAvailableAudio(activeSession: ActiveSession, isSpeechMissing: boolean): void {
    const { session } = activeSession;
    startSession({
      ...activeSession,
      session: isSpeechMissing ? disableSpokenDirections(session) : session,
    });
  }

  async function prepareSession(): Promise<void> {
    setIsStarting(true);
    const activeSession = dispatch(planSession(setup, progress));
    const audioKeys = await dispatch(findMissingAudio(listSessionAudioKeys(activeSession)));
    // The operator can go back while the files are being checked.
    if (!navigation.isFocused()) return;
    if (audioKeys.length === 0) startSession(activeSession);
    else setDownload({ activeSession, audioKeys });
  }

  function cancelStart(): void {
    setDownload(null);
    setIsStarting(false);
  }

  function handleFailure(error: unknown): void {
    crashReporter.reportError(error);
    showToast('Could not start the session. Try again.');
    cancelStart();
  }

  return (
    <>
      <Button
        label="Start"
        aria-label="Start session"
        icon="play"
        disabled={getShareWarning(setup)?.blocksStart}
        isBusy={isStarting}
        maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
        onPress={() => prepareSession().catch(handleFailure)}
      />
      {download && (
        <DownloadDialog
          audioKeys={download.audioKeys}
          onComplete={() => startSession(download.activeSession)}
          onRunWithoutAudio={({ isSpeechMissing }) =>
            startWithAvailableAudio(download.activeSession, isSpeechMissing)
          }
          onCancel={cancelStart}
        />
      )}
    </>
  );
}
