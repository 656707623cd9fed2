import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { commonStyles } from '@/components/common/common-styles';
import { Dialog } from '@/components/common/Dialog';
import { Mascot } from '@/components/common/Mascot';
import { isNoiseAudioKey } from '@/lib/domain/noise/noise-level';
import { useDownload } from '@/lib/hooks/use-download';
import { useIsTextLarge } from '@/lib/hooks/use-is-text-large';
import { useAppSelector } from '@/lib/hooks/use-store';
import { selectCachedClip } from '@/lib/store/content/content-slice';
import { downloadMissingAudio } from '@/lib/store/content/download-thunks';

import { DownloadErrorNotice } from './DownloadErrorNotice';
import { DownloadProgressView } from './DownloadProgressView';

type Props = {
  audioKeys: string[];
  onComplete: () => void;
  onCancel: () => void;
  /** Offered after a failure. When `isSpeechMissing` is false, only the noise loop is missing. */
  onRunWithoutAudio?: (missingAudio: { isSpeechMissing: boolean }) => void;
};

/** Downloads the missing clips of `audioKeys` as soon as it is mounted. */
export function DownloadDialog({
  audioKeys,
  onComplete,
  onCancel,
  onRunWithoutAudio,
}: Props): ReactElement {
  const download = useDownload({
    createThunk: (options) => downloadMissingAudio(audioKeys, options),
    startsOnMount: true,
    onComplete,
  });
  const isSpeechMissing = useAppSelector((state) =>
    audioKeys.some((audioKey) => !isNoiseAudioKey(audioKey) && !selectCachedClip(state, audioKey)),
  );
  const isTextLarge = useIsTextLarge();
  const { errorCode } = download;

  return (
    <Dialog
      title={errorCode ? 'Audio is missing' : 'Downloading audio'}
      onDismiss={onCancel}
      actions={
        <>
          {errorCode && <Button label="Try again" onPress={download.start} />}
          {errorCode && onRunWithoutAudio && (
            <Button
              label={isSpeechMissing ? 'Run with spoken directions off' : 'Run without noise'}
              variant="secondary"
              onPress={() => onRunWithoutAudio({ isSpeechMissing })}
            />
          )}
          <Button label="Cancel" variant={errorCode ? 'plain' : 'secondary'} onPress={onCancel} />
        </>
      }
    >
      {errorCode ? (
        <DownloadErrorNotice errorCode={errorCode} />
      ) : (
        <>
          <View style={commonStyles.row}>
            {!isTextLarge && <Mascot pose="listening" size={72} />}
            <AppText style={commonStyles.fill}>
              Each clip is downloaded only once. After that, it plays without the internet.
            </AppText>
          </View>
          <DownloadProgressView progress={download.progress} />
        </>
      )}
    </Dialog>
  );
}
