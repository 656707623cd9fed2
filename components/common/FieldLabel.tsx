import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { AppText } from './AppText';
import { Caption } from './Caption';

type Props = {
  label: string;
  description?: string;
  maxLabelFontScale?: number;
  style?: StyleProp<ViewStyle>;
};

export function FieldLabel({ label, description, maxLabelFontScale, style }: Props): ReactElement {
  return (
    <View style={style}>
      <AppText variant="label" maxFontSizeMultiplier={maxLabelFontScale}>
        {label}
      </AppText>
      <Caption text={description} />
    </View>
  );
}
