import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { AppText } from './AppText';
import { commonStyles } from './common-styles';

type Props = { title?: string; style?: StyleProp<ViewStyle>; children: ReactNode };

export function Card({ title, style, children }: Props): ReactElement {
  return (
    <View style={[commonStyles.card, style]}>
      {title !== undefined && (
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}
