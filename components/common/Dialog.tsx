import clamp from 'lodash/clamp';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '@/constants/colors';
import { MAX_CONTENT_WIDTH, spacing } from '@/constants/spacing';
import { MAX_FIXED_FONT_SCALE } from '@/constants/typography';

import { AppText } from './AppText';
import { Card } from './Card';
import { DialogScrollView } from './DialogScrollView';
import { DoubleTapGuard } from './DoubleTapGuard';

/** At the default text size. */
const MAX_WIDTH = 440;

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
  const { fontScale } = useWindowDimensions();
  const maxWidth = clamp(MAX_WIDTH * fontScale, MAX_WIDTH, MAX_CONTENT_WIDTH);

  useEffect(() => {
    // The keyboard of the screen underneath could cover the buttons.
    if (!hasTextField) Keyboard.dismiss();
  }, [hasTextField]);

  // Larger text would push a text field under the keyboard.
  const maxFontScale = hasTextField ? MAX_FIXED_FONT_SCALE : undefined;
  const header = (
    <>
      <AppText role="heading" variant="heading" maxFontSizeMultiplier={maxFontScale}>
        {title}
      </AppText>
      {message !== undefined && <AppText maxFontSizeMultiplier={maxFontScale}>{message}</AppText>}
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
          <Card style={[styles.card, { maxWidth }]}>
            {isScrollable ? (
              // The title scrolls too, since a long name in large text can fill the card.
              <DialogScrollView>
                {header}
                {children}
              </DialogScrollView>
            ) : (
              <>
                {header}
                <View style={styles.list}>{children}</View>
              </>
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
  card: { width: '100%', flexShrink: 1, boxShadow: `0 8px 24px ${colors.scrim}` },
  list: {
    flexShrink: 1,
    marginHorizontal: -spacing.lg,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.accent,
  },
  actions: { gap: spacing.sm },
});
