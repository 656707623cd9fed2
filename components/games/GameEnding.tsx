import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { AppText } from '@/components/common/AppText';
import { commonStyles } from '@/components/common/common-styles';
import { Mascot } from '@/components/common/Mascot';
import { spacing } from '@/constants/spacing';
import { MAX_FIXED_FONT_SCALE } from '@/constants/typography';
import { getFirstName } from '@/lib/domain/students/student-name';
import { useIsTablet } from '@/lib/hooks/use-is-tablet';

import { GameScore } from './GameScore';

const FADE_IN = FadeIn.duration(500);

type Props = { studentName: string; score: number };

/** Every game ends in praise, and a score of 0 is not shown. */
export function GameEnding({ studentName, score }: Props): ReactElement {
  const isTablet = useIsTablet();
  return (
    <Animated.View entering={FADE_IN} style={[StyleSheet.absoluteFill, styles.ending]}>
      <View style={[commonStyles.card, styles.card]}>
        <Mascot pose="celebrating" size={isTablet ? 300 : 180} />
        <AppText
          role="heading"
          variant={isTablet ? 'display' : 'title'}
          isCentered
          maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          style={styles.praise}
        >
          Great job, {getFirstName(studentName)}!
        </AppText>
        {score > 0 && <GameScore score={score} variant="display" />}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  ending: { alignItems: 'center', justifyContent: 'center', padding: spacing.xxl },
  card: { width: '100%', maxWidth: 520, alignItems: 'center', padding: spacing.xl },
  praise: { alignSelf: 'stretch' },
});
