import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Caption } from '@/components/common/Caption';
import { commonStyles } from '@/components/common/common-styles';
import { colors } from '@/constants/colors';
import { radii, spacing } from '@/constants/spacing';
import { formatCount } from '@/lib/domain/text/format-count';

/** Each count by the singular noun of what it counts, in display order. */
type Props = { counts: Record<string, number> };

export function RecordCounts({ counts }: Props): ReactElement {
  return (
    <View style={commonStyles.wrappingRow}>
      {Object.entries(counts).map(([singularNoun, count]) => {
        const label = formatCount(count, singularNoun);
        const [formattedCount, noun] = label.split(' ');
        return (
          <View key={singularNoun} accessible role="group" aria-label={label} style={styles.tile}>
            <AppText variant="heading" color="primary">
              {formattedCount}
            </AppText>
            <Caption text={noun} />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
    backgroundColor: colors.surfaceTint,
  },
});
