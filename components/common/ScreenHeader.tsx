import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/constants/spacing';
import { MAX_FIXED_FONT_SCALE, MAX_LARGE_TITLE_LENGTH } from '@/constants/typography';
import { useIsTablet } from '@/lib/hooks/use-is-tablet';

import { AppText } from './AppText';
import { commonStyles } from './common-styles';
import { IconButton } from './IconButton';

export type ScreenHeaderProps = {
  title: string;
  onBack?: () => void;
  /** Shown at the right of the title. */
  headerAction?: ReactNode;
};

export function ScreenHeader({ title, onBack, headerAction }: ScreenHeaderProps): ReactElement {
  const isTablet = useIsTablet();
  return (
    <View style={[commonStyles.centeredColumn, commonStyles.row, styles.header]}>
      {onBack && (
        <IconButton
          icon="chevron-back"
          label="Back"
          variant="primary"
          onPress={onBack}
          style={styles.backChip}
        />
      )}
      <AppText
        role="heading"
        variant={isTablet || title.length <= MAX_LARGE_TITLE_LENGTH ? 'title' : 'heading'}
        color="primary"
        numberOfLines={3}
        maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      {headerAction}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 72, paddingVertical: spacing.md },
  title: { flex: 1, minWidth: 0 },
  backChip: { borderRadius: radii.card },
});
