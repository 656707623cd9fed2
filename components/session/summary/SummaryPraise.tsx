import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { commonStyles } from '@/components/common/common-styles';
import { Mascot } from '@/components/common/Mascot';

/** The child's part of the summary. It praises the effort, whatever the score. */
export function SummaryPraise(): ReactElement {
  return (
    <View style={commonStyles.row}>
      <Mascot pose="celebrating" size={72} />
      <AppText variant="heading" style={commonStyles.fill}>
        Good listening today!
      </AppText>
    </View>
  );
}
