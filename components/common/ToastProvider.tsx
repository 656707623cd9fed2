import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '@/constants/colors';
import { radii, spacing } from '@/constants/spacing';
import { MAX_FIXED_FONT_SCALE } from '@/constants/typography';
import { ToastContext } from '@/lib/hooks/use-toast';

import { AppText } from './AppText';

const TOAST_DURATION_MS = 4000;
/** Clears the tab bar and a screen's footer buttons. */
const BOTTOM_OFFSET = 148;

type Props = { children: ReactNode };

export function ToastProvider({ children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  // An object, so that showing the same message again restarts the timer.
  const [toast, setToast] = useState<{ message: string } | null>(null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={(message) => setToast({ message })}>
      {children}
      {toast && (
        <View style={[styles.toast, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
          <AppText
            role="alert"
            color="onPrimary"
            isCentered
            maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          >
            {toast.message}
          </AppText>
        </View>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: '90%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
});
