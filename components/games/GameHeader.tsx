import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button } from '@/components/common/Button';
import { commonStyles } from '@/components/common/common-styles';
import { colors } from '@/constants/colors';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/constants/spacing';
import { MAX_FIXED_FONT_SCALE } from '@/constants/typography';
import type { GameState } from '@/lib/domain/games/game-state';

import { GameScore } from './GameScore';
import { GameTimer } from './GameTimer';

export const GAME_HEADER_HEIGHT = 64;

type Props<State> = { state: SharedValue<State>; score: number; onEndPress: () => void };

export function GameHeader<State extends GameState>({
  state,
  score,
  onEndPress,
}: Props<State>): ReactElement {
  return (
    <SafeAreaView edges={['top', 'left', 'right']}>
      <View style={[commonStyles.centeredColumn, styles.header]}>
        <View testID="game-score" style={styles.score}>
          <GameScore score={score} variant="title" />
        </View>
        <GameTimer state={state} />
        <Button
          label="End game"
          variant="secondary"
          maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          onPress={onEndPress}
        />
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  header: {
    height: GAME_HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  score: {
    // Fits two digits, so the timer does not shift at a score of 10.
    width: 92,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
});
