import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { spacing } from '@/constants/spacing';
import { MAX_FIXED_FONT_SCALE } from '@/constants/typography';

type Props = Omit<ComponentProps<typeof Button>, 'style'>;

/** A button that shares the bottom bar's width. */
export function BarButton({ variant = 'secondary', ...buttonProps }: Props): ReactElement {
  return (
    <Button
      {...buttonProps}
      variant={variant}
      maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, gap: spacing.xs, paddingHorizontal: spacing.sm },
});
