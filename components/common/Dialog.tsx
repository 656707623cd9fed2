import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '@/constants/colors';
import { spacing } from '@/constants/spacing';

import { AppText } from './AppText';
import { Card } from './Card';
import { DoubleTapGuard } from './DoubleTapGuard';

type Props = {
  title: string;
  message?: string;
  /** Buttons, the main one first. They stay visible while the content scrolls. */
  actions: ReactNode;
  /** Called for Android's back button and VoiceOver's escape gesture. */
  onDismiss: () => void;
  /** Pass false when `children` is a list that scrolls by itself. */
  isScrollable?: boolean;
  /** Places the dialog at the top, since Android may not report a keyboard that opens in a modal. */
  hasTextField?: boolean;
  children?: ReactNode;
};

/** Shown while mounted. iOS presents one modal at a time, so mount one dialog at a time. */
export function Dialog({
  title,
  message,
  actions,
  onDismiss,
  isScrollable = true,
  hasTextField = false,
  children,
}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const verticalPadding = Math.max(insets.top, insets.bottom) + spacing.lg;
  // The title scrolls too, since a long name in large text can take all the room above the buttons.
  const content = (
    <>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      {message !== undefined && <AppText>{message}</AppText>}
      {children}
    </>
  );
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onDismiss}
    >
      <View
        // The gesture travels up the native views, and flattening would move the card out of this one.
        collapsable={false}
        onAccessibilityEscape={onDismiss}
        style={[styles.scrim, { paddingVertical: verticalPadding }]}
      >
        <KeyboardAvoidingView
          behavior="padding"
          enabled={hasTextField}
          style={[styles.cardArea, !hasTextField && styles.centered]}
        >
          <Card style={styles.card}>
            {isScrollable ? (
              <ScrollView
                focusable
                persistentScrollbar
                alwaysBounceVertical={false}
                contentContainerStyle={styles.content}
              >
                {content}
              </ScrollView>
            ) : (
              content
            )}
            <View style={styles.actions}>{actions}</View>
          </Card>
        </KeyboardAvoidingView>
        <DoubleTapGuard key={title} />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, paddingHorizontal: spacing.lg, backgroundColor: colors.scrim },
  cardArea: { flex: 1, alignItems: 'center' },
  centered: { justifyContent: 'center' },
  card: { width: '100%', maxWidth: 440, flexShrink: 1 },
  content: { gap: spacing.md },
  actions: { gap: spacing.sm, paddingTop: spacing.xs },
});
