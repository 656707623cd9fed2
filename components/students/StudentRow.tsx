import { Checkbox } from 'expo-checkbox';
import { selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { commonStyles } from '@/components/common/common-styles';
import { IconButton } from '@/components/common/IconButton';
import { Touchable } from '@/components/common/Touchable';
import { colors } from '@/constants/colors';
import { spacing } from '@/constants/spacing';
import type { Student } from '@/lib/domain/records/student';
import { describeStudent } from '@/lib/domain/students/describe-student';

import { StudentHeading } from './StudentHeading';
import { SwipeActions } from './SwipeActions';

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
            void selectionAsync();
            onToggle(student);
          }}
          onLongPress={() => onOpenMenu(student)}
          style={[commonStyles.row, styles.selectionArea]}
        >
          <Checkbox aria-hidden value={isSelected} color={colors.primary} style={styles.checkbox} />
          <StudentHeading name={student.name} caption={description} style={commonStyles.fill} />
        </Touchable>
        <IconButton
          icon="ellipsis-vertical"
          label={`Options for ${student.name}`}
          onPress={() => onOpenMenu(student)}
        />
      </View>
    </SwipeActions>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', backgroundColor: colors.surface },
  selectionArea: { flex: 1, paddingVertical: spacing.md, paddingLeft: spacing.md },
  checkbox: { width: 22, height: 22, pointerEvents: 'none' },
});
