import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/spacing';
import { useIsTablet } from '@/lib/hooks/use-is-tablet';
import { useIsTextLarge } from '@/lib/hooks/use-is-text-large';

import { AppText } from './AppText';
import { Mascot, type MascotPose } from './Mascot';

type Props = {
  pose?: MascotPose;
  title: string;
  message: string;
  /** Buttons that lead on from this state. */
  children?: ReactNode;
};

/** An empty or error state that fills its parent. */
export function MessageView({ pose = 'greeting', title, message, children }: Props): ReactElement {
  const isTablet = useIsTablet();
  const isTextLarge = useIsTextLarge();
  return (
    <View style={styles.container}>
      {!isTextLarge && <Mascot pose={pose} size={isTablet ? 240 : 150} />}
      <AppText role="heading" variant={isTablet ? 'title' : 'heading'} isCentered>
        {title}
      </AppText>
      <AppText color="mutedText" isCentered style={styles.message}>
        {message}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.lg,
  },
  message: { maxWidth: 520 },
});
