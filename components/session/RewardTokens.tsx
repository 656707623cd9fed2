import times from 'lodash/times';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { colors } from '@/constants/colors';
import { radii, spacing } from '@/constants/spacing';
import { useIsTablet } from '@/lib/hooks/use-is-tablet';

const PHONE_LAYOUT = { tokenSize: 18, maxColumnCount: 5 };
const TABLET_LAYOUT = { tokenSize: 30, maxColumnCount: 10 };

type Props = { earnedCount: number; totalCount: number };

/** Stars that fill toward the student's next game. */
export function RewardTokens({ earnedCount, totalCount }: Props): ReactElement {
  const { tokenSize, maxColumnCount } = useIsTablet() ? TABLET_LAYOUT : PHONE_LAYOUT;
  const columnCount = totalCount > maxColumnCount ? Math.ceil(totalCount / 2) : totalCount;
  return (
    <View
      accessible
      role="img"
      aria-label={`${earnedCount} of ${totalCount} stars toward the next game`}
      style={styles.container}
    >
      <View style={[styles.tokens, { width: columnCount * tokenSize }]}>
        {times(totalCount, (index) => (
          <View key={index} style={[styles.token, { width: tokenSize }]}>
            <Icon
              name={index < earnedCount ? 'star' : 'star-outline'}
              color={index < earnedCount ? 'reward' : 'accent'}
              size={tokenSize - 1}
            />
          </View>
        ))}
      </View>
      <Icon
        name="basketball"
        color={earnedCount < totalCount ? 'accent' : 'reward'}
        size={tokenSize + 2}
      />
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
  token: { alignItems: 'center' },
});
