import type { ReactElement } from 'react';

import { Notice } from '@/components/common/Notice';
import type { DownloadErrorCode } from '@/lib/services/download-error';

const CAUSES: Record<DownloadErrorCode, string> = {
  unreachable: 'Fennlo could not reach the audio server. Check your internet connection.',
  timeout: 'The connection is too slow. Move closer to the Wi-Fi or use another network.',
  httpError: 'The audio server is not available right now, or this network blocks it.',
  captivePortal: 'This Wi-Fi network needs you to sign in. Open your browser and sign in first.',
  malformedManifest:
    'The server sent an audio list that Fennlo cannot read. Check for an app update.',
  unsafeAudioKey: 'The server’s audio list has an unsafe file name, so nothing was downloaded.',
  clipNotPublished:
    'The server does not have this audio yet. Check for an app update or try later.',
  checksumMismatch: 'A clip arrived damaged twice. Another network may work better.',
  storageError: 'The audio could not be saved. Free up some storage space on this device.',
};

type Props = { errorCode: DownloadErrorCode };

export function DownloadErrorNotice({ errorCode }: Props): ReactElement {
  return <Notice tone="error" message="Download failed, try again" detail={CAUSES[errorCode]} />;
}
