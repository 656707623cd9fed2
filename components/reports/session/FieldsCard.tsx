import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { spacing } from '@/constants/spacing';
import type { ReportField } from '@/lib/domain/reports/session-report';

type Props = { fields: ReportField[] };

export function FieldsCard({ fields }: Props): ReactElement {
  return (
    <Card title="Details" style={styles.card}>
      {fields.map(({ label, value }) => (
        <View key={label} accessible style={styles.field}>
          <AppText color="mutedText">{label}</AppText>
          <AppText variant="label">{value}</AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  field: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
