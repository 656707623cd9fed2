import times from 'lodash/times';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { colors } from '@/constants/colors';
import { radii, spacing } from '@/constants/spacing';

const TOKEN_SIZE = 18;
const MAX_TOKENS_PER_ROW = 5;

type Props = { earnedCount: number; totalCount: number };

/** Stars that fill toward the student's next game. */
export function RewardTokens({ earnedCount, totalCount }: Props): ReactElement {
  const columnCount = totalCount > MAX_TOKENS_PER_ROW ? Math.ceil(totalCount / 2) : totalCount;
  return (
    <View
      accessible
      role="img"
      aria-label={`${earnedCount} of ${totalCount} stars toward the next game`}
      style={styles.container}
    >
      <View style={[styles.tokens, { width: columnCount * TOKEN_SIZE }]}>
        {times(totalCount, (index) => (
          <View key={index} style={styles.token}>
            <Icon
              name={index < earnedCount ? 'star' : 'star-outline'}
              color={index < earnedCount ? 'reward' : 'accent'}
              size={TOKEN_SIZE - 1}
            />
          </View>
        ))}
      </View>
      <Icon name="basketball" color={earnedCount < totalCount ? 'accent' : 'reward'} size={20} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.text,
  },
  tokens: { flexDirection: 'row', flexWrap: 'wrap' },
  token: { width: TOKEN_SIZE, alignItems: 'center' },
});
