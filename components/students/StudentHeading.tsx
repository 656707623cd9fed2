import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Avatar } from '@/components/common/Avatar';
import { Caption } from '@/components/common/Caption';
import { commonStyles } from '@/components/common/common-styles';
import { useIsTextLarge } from '@/lib/hooks/use-is-text-large';

type Props = { name: string; caption: string; style?: StyleProp<ViewStyle> };

export function StudentHeading({ name, caption, style }: Props): ReactElement {
  const isTextLarge = useIsTextLarge();
  return (
    <View style={[commonStyles.row, style]}>
      {!isTextLarge && <Avatar name={name} />}
      <View style={commonStyles.fill}>
        <AppText variant="heading">{name}</AppText>
        <Caption text={caption} />
      </View>
    </View>
  );
}
