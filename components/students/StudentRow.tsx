import { Checkbox } from 'expo-checkbox';
import { selectionAsync } from 'expo-haptics';
import noop from 'lodash/noop';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import { Touchable } from '@/components/common/Touchable';
import { colors } from '@/constants/colors';
import { radii, spacing } from '@/constants/spacing';
import type { Student } from '@/lib/domain/records/student';
import { describeStudent } from '@/lib/domain/students/describe-student';

import { StudentHeading } from './StudentHeading';
import { SwipeActions } from './SwipeActions';

const CHECKBOX_SIZE = 22;
const ACCESSIBILITY_ACTIONS = [
  { name: 'edit', label: 'Edit' },
  { name: 'delete', label: 'Delete' },
];

export type StudentRowActions = Record<
  'onToggle' | 'onOpenMenu' | 'onEdit' | 'onDelete',
  (student: Student) => void
>;

type Props = StudentRowActions & { student: Student; isSelected: boolean };

export function StudentRow({
  student,
  isSelected,
  onToggle,
  onOpenMenu,
  onEdit,
  onDelete,
}: Props): ReactElement {
  const description = describeStudent(student, new Date().getFullYear());
  return (
    <SwipeActions onEdit={() => onEdit(student)} onDelete={() => onDelete(student)}>
      <View style={styles.row}>
        <Touchable
          role="checkbox"
          aria-label={student.name}
          aria-checked={isSelected}
          accessibilityHint={description}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) => {
            if (nativeEvent.actionName === 'edit') onEdit(student);
            if (nativeEvent.actionName === 'delete') onDelete(student);
          }}
          onPress={() => {
            selectionAsync().catch(noop);
            onToggle(student);
          }}
          onLongPress={() => onOpenMenu(student)}
          style={styles.selectionArea}
        >
          <StudentHeading name={student.name} caption={description} />
        </Touchable>
        {/* Checkbox is a control too, so it is drawn over the row's control and not nested in it. */}
        <Checkbox
          aria-hidden
          focusable={false}
          value={isSelected}
          color={colors.primary}
          style={styles.checkbox}
        />
        <IconButton
          icon="ellipsis-vertical"
          label={`Options for ${student.name}`}
          onPress={() => onOpenMenu(student)}
        />
        {isSelected && <View style={styles.selectionOutline} />}
      </View>
    </SwipeActions>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', backgroundColor: colors.surface },
  selectionArea: {
    flex: 1,
    paddingVertical: spacing.md,
    paddingStart: CHECKBOX_SIZE + 2 * spacing.md,
  },
  checkbox: {
    position: 'absolute',
    start: spacing.md,
    width: CHECKBOX_SIZE,
    height: CHECKBOX_SIZE,
    pointerEvents: 'none',
  },
  selectionOutline: {
    position: 'absolute',
    inset: 0,
    borderWidth: 2,
    borderColor: colors.primary,
    borderRadius: radii.card,
    pointerEvents: 'none',
  },
});
