import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Avatar } from '@/components/common/Avatar';
import { commonStyles } from '@/components/common/common-styles';

type Props = { name: string; caption: string; style?: StyleProp<ViewStyle> };

export function StudentHeading({ name, caption, style }: Props): ReactElement {
  return (
    <View style={[commonStyles.row, style]}>
      <Avatar name={name} />
      <View style={commonStyles.fill}>
        <AppText variant="heading">{name}</AppText>
        <AppText variant="caption" color="mutedText">
          {caption}
        </AppText>
      </View>
    </View>
  );
}
