import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { commonStyles } from '@/components/common/common-styles';
import { Mascot } from '@/components/common/Mascot';
import { useIsTablet } from '@/lib/hooks/use-is-tablet';

/** The child's part of the summary. It praises the effort, whatever the score. */
export function SummaryPraise(): ReactElement {
  const isTablet = useIsTablet();
  return (
    <View style={commonStyles.row}>
      <Mascot pose="celebrating" size={isTablet ? 140 : 72} />
      <AppText variant={isTablet ? 'display' : 'heading'} style={commonStyles.fill}>
        Good listening today!
      </AppText>
    </View>
  );
}
