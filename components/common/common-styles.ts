import { StyleSheet } from 'react-native';

import { colors } from '@/constants/colors';
import { MAX_CONTENT_WIDTH, radii, spacing } from '@/constants/spacing';

/** A right-to-left locale would otherwise swap `left` and `right` in a scene or a game. */
export const LEFT_TO_RIGHT = { direction: 'ltr' } as const;

const centeredColumn = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
  paddingHorizontal: spacing.lg,
} as const;

export const commonStyles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  /** A label with its control or its caption. */
  field: { gap: spacing.sm },
  card: {
    backgroundColor: colors.surface,
    borderRadius: radii.card,
    padding: spacing.lg,
    gap: spacing.md,
  },
  centeredColumn,
  /** The `contentContainerStyle` of a screen's ScrollView or FlatList. */
  scrollContent: { ...centeredColumn, flexGrow: 1, gap: spacing.md, paddingBottom: spacing.lg },
  /** The `contentContainerStyle` of a list in a Dialog. */
  dialogListContent: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
