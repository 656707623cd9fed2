import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { ScrollView, type ScrollViewInstance, StyleSheet } from 'react-native';

import { colors } from '@/constants/colors';
import { spacing } from '@/constants/spacing';

/** The two heights are rounded to pixels separately, so equal ones can differ by less than this. */
const ROUNDING_TOLERANCE = 1;

type Props = { children: ReactNode };

/** Draws a bottom border while `children` overflow, since text cut between two lines looks complete. */
export function DialogScrollView({ children }: Props): ReactElement {
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = contentHeight > viewportHeight + ROUNDING_TOLERANCE;

  useEffect(() => {
    // `persistentScrollbar` works only on Android.
    if (isOverflowing) scrollViewRef.current?.flashScrollIndicators();
  }, [isOverflowing]);

  return (
    <ScrollView
      ref={scrollViewRef}
      // Lets a hardware keyboard scroll content that has no controls.
      focusable={isOverflowing || undefined}
      persistentScrollbar
      alwaysBounceVertical={false}
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
      onContentSizeChange={(_width, height) => setContentHeight(height)}
      style={[styles.scrollView, isOverflowing && styles.overflowing]}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Spans the card's padding, so that the scroll bar is beside the content and not over it.
  scrollView: { marginHorizontal: -spacing.lg, borderBottomWidth: 1, borderColor: colors.surface },
  overflowing: { borderColor: colors.accent },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
