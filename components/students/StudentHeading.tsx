import type { ReactElement } from 'react';
import { type StyleProp, useWindowDimensions, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Avatar } from '@/components/common/Avatar';
import { Caption } from '@/components/common/Caption';
import { commonStyles } from '@/components/common/common-styles';

/** With larger text, the name needs the avatar's width. */
const MAX_AVATAR_FONT_SCALE = 1.4;

type Props = { name: string; caption: string; style?: StyleProp<ViewStyle> };

export function StudentHeading({ name, caption, style }: Props): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={[commonStyles.row, style]}>
      {fontScale <= MAX_AVATAR_FONT_SCALE && <Avatar name={name} />}
      <View style={commonStyles.fill}>
        <AppText variant="heading">{name}</AppText>
        <Caption text={caption} />
      </View>
    </View>
  );
}
