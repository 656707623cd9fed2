import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { colors } from '@/constants/colors';
import { radii, spacing } from '@/constants/spacing';

const BADGE_SIZE = 28;

type Props = {
  variant: 'selection' | 'answer';
  /** The one-based tap order, or null where order does not matter. */
  orderNumber: number | null;
  isDimmed?: boolean;
  isDashed?: boolean;
};

/** An outline around a picture. The variants differ in icon and badge corner as well as color. */
export function ItemMark({
  variant,
  orderNumber,
  isDimmed = false,
  isDashed = false,
}: Props): ReactElement {
  const isAnswer = variant === 'answer';

  return (
    <View style={[styles.mark, isDimmed && styles.dimmed]}>
      <View style={[styles.outline, isAnswer && styles.answerOutline, isDashed && styles.dashed]} />
      {(isAnswer || orderNumber !== null) && (
        <View style={[styles.badge, isAnswer ? styles.answerBadge : styles.selectionBadge]}>
          {isAnswer && <Icon name="checkmark-sharp" size={18} color="onPrimary" />}
          {orderNumber !== null && (
            <AppText variant="heading" color="onPrimary" allowFontScaling={false}>
              {orderNumber}
            </AppText>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { position: 'absolute', top: 0, bottom: -2, left: -3, right: -3 },
  dimmed: { opacity: 0.45 },
  outline: { flex: 1, borderColor: colors.primary, borderRadius: radii.card, borderWidth: 5 },
  answerOutline: { borderColor: colors.success },
  dashed: { borderStyle: 'dashed', borderWidth: 4 },
  badge: {
    position: 'absolute',
    top: -2,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: BADGE_SIZE,
    height: BADGE_SIZE,
    paddingHorizontal: 5,
    borderRadius: BADGE_SIZE / 2,
  },
  selectionBadge: { left: -spacing.sm, backgroundColor: colors.primary },
  answerBadge: { right: -spacing.sm, backgroundColor: colors.success },
});
