import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { commonStyles } from '@/components/common/common-styles';
import { Icon, type IconName } from '@/components/common/Icon';
import { colors } from '@/constants/colors';
import { radii, spacing } from '@/constants/spacing';
import { formatByteCount } from '@/lib/domain/text/format-byte-count';
import { formatCount } from '@/lib/domain/text/format-count';
import type { ClipTotals, PackState, PackStatus } from '@/lib/store/content/pack-status';

const STATE_DISPLAYS: Record<PackState, { title: string; icon: IconName }> = {
  empty: { title: 'No audio downloaded', icon: 'cloud-outline' },
  partial: { title: 'Some audio downloaded', icon: 'pie-chart-outline' },
  outdated: { title: 'Audio update available', icon: 'sync' },
  complete: { title: 'All audio downloaded', icon: 'checkmark' },
};

function formatTotals({ clipCount, byteCount }: ClipTotals): string {
  return `${formatCount(clipCount, 'clip')} (${formatByteCount(byteCount)})`;
}

type Props = { status: PackStatus };

export function PackStatusRow({ status: { state, cached, pending } }: Props): ReactElement {
  const { title, icon } = STATE_DISPLAYS[state];
  const isComplete = state === 'complete';
  return (
    <View style={commonStyles.row}>
      <View style={[styles.badge, isComplete && styles.completeBadge]}>
        <Icon name={icon} color={isComplete ? 'success' : 'primary'} />
      </View>
      <View style={commonStyles.fill}>
        <AppText variant="label" aria-live="polite">
          {title}
        </AppText>
        {cached.clipCount > 0 && (
          <AppText variant="caption" color="mutedText">
            {formatTotals(cached)} saved
          </AppText>
        )}
        {pending.clipCount > 0 && (
          <AppText variant="caption" color="mutedText">
            {formatTotals(pending)} to download
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { padding: spacing.md, borderRadius: radii.pill, backgroundColor: colors.surfaceTint },
  completeBadge: { backgroundColor: colors.successTint },
});
