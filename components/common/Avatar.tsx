import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/colors';
import { getInitials } from '@/lib/domain/students/student-name';

import { AppText } from './AppText';

type Props = { name: string; size?: number };

export function Avatar({ name, size = 44 }: Props): ReactElement {
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, borderRadius: size / 2 }]}
    >
      <AppText
        variant="heading"
        color="onPrimary"
        allowFontScaling={false}
        style={{ fontSize: 0.4 * size, lineHeight: 0.55 * size }}
      >
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.primary },
});
