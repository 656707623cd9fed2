import { type ReactElement, type ReactNode, useRef } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  type ScrollViewInstance,
  StyleSheet,
  View,
} from 'react-native';
import { type Edge, SafeAreaView, useSafeAreaFrame } from 'react-native-safe-area-context';

import { colors } from '@/constants/colors';
import { spacing } from '@/constants/spacing';

import { commonStyles } from './common-styles';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

/** The tab bar already covers the bottom inset. */
const TAB_EDGES: Edge[] = ['top', 'left', 'right'];

type Props = ScreenHeaderProps & {
  isTab?: boolean;
  /** Pass false when `children` is a list that scrolls by itself. */
  isScrollable?: boolean;
  /** Keeps the end of `children` in view when the keyboard opens or the content grows. */
  isAnchoredToEnd?: boolean;
  /** Stays visible below the content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
};

export function Screen({
  isTab = false,
  isScrollable = true,
  isAnchoredToEnd = false,
  footer,
  children,
  ...headerProps
}: Props): ReactElement {
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  // Greater than 0 while an alert banner is above the screen.
  const screenTop = useSafeAreaFrame().y;

  function handleResize(): void {
    if (isAnchoredToEnd) scrollViewRef.current?.scrollToEnd();
  }

  return (
    <SafeAreaView edges={isTab ? TAB_EDGES : undefined} style={styles.screen}>
      {/* Android draws edge to edge and no longer resizes the window, so both platforms need padding. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={screenTop}
        style={commonStyles.fill}
      >
        <ScreenHeader {...headerProps} />
        {isScrollable ? (
          <ScrollView
            ref={scrollViewRef}
            // Lets a hardware keyboard scroll a screen that has no controls.
            focusable
            keyboardShouldPersistTaps="handled"
            onLayout={handleResize}
            onContentSizeChange={handleResize}
            contentContainerStyle={commonStyles.scrollContent}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={commonStyles.fill}>{children}</View>
        )}
        {footer && <View style={[commonStyles.centeredColumn, styles.footer]}>{footer}</View>}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  footer: { gap: spacing.sm, paddingVertical: spacing.md },
});
