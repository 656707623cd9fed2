import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { commonStyles } from '@/components/common/common-styles';
import { ProgressBar } from '@/components/common/ProgressBar';

type Props = { label: string; fraction: number };

export function TaskProgress({ label, fraction }: Props): ReactElement {
  // Years of records take longer than the screen's timeout, and a locked screen suspends the app.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return (
    <View style={commonStyles.field}>
      <ProgressBar label={label} fraction={fraction} />
      <AppText aria-hidden variant="caption" color="mutedText">
        {Math.round(100 * fraction)}% done
      </AppText>
    </View>
  );
}
