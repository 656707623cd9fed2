import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/spacing';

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
  return (
    <View style={styles.container}>
      <Mascot pose={pose} size={150} />
      <AppText role="heading" variant="heading" isCentered>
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
    padding: spacing.lg,
  },
  message: { maxWidth: 400 },
});
