import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import Star from '@/assets/games/star.svg';
import { AppText } from '@/components/common/AppText';
import { spacing } from '@/constants/spacing';
import { MAX_FIXED_FONT_SCALE, typography } from '@/constants/typography';
import { formatCount } from '@/lib/domain/text/format-count';

type Props = { score: number; variant: 'title' | 'display' };

export function GameScore({ score, variant }: Props): ReactElement {
  const starSize = typography[variant].fontSize;
  return (
    <View accessible role="img" aria-label={formatCount(score, 'star')} style={styles.score}>
      <Star width={starSize} height={starSize} />
      <AppText variant={variant} maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
        {score}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  score: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
