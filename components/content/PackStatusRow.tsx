import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { commonStyles } from '@/components/common/common-styles';
import type { IconName } from '@/components/common/Icon';
import { StatusBadge } from '@/components/common/StatusBadge';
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
  return (
    <View style={commonStyles.row}>
      <StatusBadge icon={icon} isComplete={state === 'complete'} />
      <View style={commonStyles.fill}>
        <AppText variant="label">{title}</AppText>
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
