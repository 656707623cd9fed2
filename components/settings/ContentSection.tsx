import type { ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Caption } from '@/components/common/Caption';
import { Card } from '@/components/common/Card';
import { LoadingView } from '@/components/common/LoadingView';
import { DownloadErrorNotice } from '@/components/content/DownloadErrorNotice';
import { DownloadProgressView } from '@/components/content/DownloadProgressView';
import { PackStatusRow } from '@/components/content/PackStatusRow';
import { RemoveDownloadsButton } from '@/components/content/RemoveDownloadsButton';
import { useDownload } from '@/lib/hooks/use-download';
import { useAppSelector } from '@/lib/hooks/use-store';
import { useThunkQuery } from '@/lib/hooks/use-thunk-query';
import { selectCacheIndex, selectIsCacheIndexLoaded } from '@/lib/store/content/content-slice';
import { checkContent } from '@/lib/store/content/content-thunks';
import { downloadAllAudio } from '@/lib/store/content/download-thunks';
import { getPackStatus } from '@/lib/store/content/pack-status';
import { selectSettings } from '@/lib/store/settings/settings-slice';

const TITLE = 'Audio downloads';

/** A tab stays mounted after it loses focus, so Download all continues on every other screen. */
export function ContentSection(): ReactElement {
  const isCacheIndexLoaded = useAppSelector(selectIsCacheIndexLoaded);
  const cacheIndex = useAppSelector(selectCacheIndex);
  const downloadedAudio = useAppSelector((state) => selectSettings(state).downloadedAudio);
  const manifestQuery = useThunkQuery(checkContent);
  const download = useDownload({
    createThunk: downloadAllAudio,
    startsOnMount: false,
    onComplete() {
      AccessibilityInfo.announceForAccessibility('All audio downloaded');
      // The check deletes the clips that the download replaced.
      manifestQuery.reload();
    },
  });
  const manifest = manifestQuery.status === 'loaded' ? manifestQuery.data : null;
  const status = getPackStatus(cacheIndex, manifest, downloadedAudio);

  if (download.isRunning) {
    return (
      <Card title={TITLE}>
        <AppText color="mutedText">You can keep using Fennlo while the audio downloads.</AppText>
        <DownloadProgressView progress={download.progress} />
        <Button label="Cancel" variant="secondary" onPress={download.cancel} />
      </Card>
    );
  }

  return (
    <Card title={TITLE}>
      <AppText color="mutedText">
        {status.state === 'complete'
          ? 'Every level works without the internet.'
          : 'Each session downloads what it needs. Download all to use every level offline.'}
      </AppText>
      {isCacheIndexLoaded ? <PackStatusRow status={status} /> : <LoadingView />}
      {download.errorCode && <DownloadErrorNotice errorCode={download.errorCode} />}
      {!download.errorCode && manifestQuery.status === 'failed' && (
        <Caption text="Could not check for new audio. Fennlo tries again the next time you open Settings." />
      )}
      {status.state !== 'complete' && (
        <Button label="Download all" icon="download-outline" onPress={download.start} />
      )}
      {status.state !== 'empty' && <RemoveDownloadsButton />}
    </Card>
  );
}
