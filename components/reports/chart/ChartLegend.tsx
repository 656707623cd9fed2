import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { spacing } from '@/constants/spacing';
import { CATEGORIES } from '@/lib/domain/catalog/categories';
import { type ChartPoint, listChartCategories } from '@/lib/domain/reports/chart';

import { ChartMarker } from './ChartMarker';

type Props = { points: ChartPoint[] };

export function ChartLegend({ points }: Props): ReactElement {
  return (
    <View aria-hidden style={styles.legend}>
      {listChartCategories(points).map((categoryId) => (
        <View key={categoryId} style={styles.entry}>
          <View style={styles.marker}>
            <ChartMarker categoryId={categoryId} />
          </View>
          <AppText variant="caption" color="mutedText" style={styles.title}>
            {CATEGORIES[categoryId].title}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  entry: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center' },
  marker: { transform: [{ scale: 0.6 }] },
  title: { flexShrink: 1 },
});
