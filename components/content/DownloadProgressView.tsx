import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { commonStyles } from '@/components/common/common-styles';
import { ProgressBar } from '@/components/common/ProgressBar';
import { colors } from '@/constants/colors';
import { spacing } from '@/constants/spacing';
import { formatByteCount } from '@/lib/domain/text/format-byte-count';
import { formatCount } from '@/lib/domain/text/format-count';
import type { DownloadProgress } from '@/lib/store/content/download-clips';

type Props = { progress: DownloadProgress | null };

export function DownloadProgressView({ progress }: Props): ReactElement {
  // iOS drops the app's connections when the screen locks.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  const fraction = progress?.totalByteCount ? progress.byteCount / progress.totalByteCount : 0;
  return (
    <View style={commonStyles.field}>
      <ProgressBar label="Audio download" fraction={fraction} />
      <View style={[commonStyles.wrappingRow, styles.captionRow]}>
        {progress ? (
          <>
            <AppText variant="caption" color="mutedText">
              {progress.clipCount.toLocaleString('en-US')} of{' '}
              {formatCount(progress.totalClipCount, 'clip')}
            </AppText>
            <AppText variant="caption" color="mutedText">
              {formatByteCount(progress.byteCount)} of {formatByteCount(progress.totalByteCount)}
            </AppText>
          </>
        ) : (
          <>
            <AppText variant="caption" color="mutedText">
              Connecting…
            </AppText>
            <ActivityIndicator aria-hidden color={colors.primary} />
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  captionRow: { justifyContent: 'space-between', minHeight: spacing.xl },
});
