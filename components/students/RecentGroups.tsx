import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '@/components/common/Chip';
import { commonStyles } from '@/components/common/common-styles';
import { FieldLabel } from '@/components/common/FieldLabel';
import { spacing } from '@/constants/spacing';
import { isSameGroup } from '@/lib/domain/students/recent-groups';
import { formatGroupName } from '@/lib/domain/students/student-name';
import { useAppSelector } from '@/lib/hooks/use-store';
import { selectSettings } from '@/lib/store/settings/settings-slice';
import { selectStudentsById } from '@/lib/store/students/students-slice';

type Props = { selectedIds: string[]; onSelect: (studentIds: string[]) => void };

export function RecentGroups({ selectedIds, onSelect }: Props): ReactElement | null {
  const recentGroups = useAppSelector((state) => selectSettings(state).recentGroups);
  const studentsById = useAppSelector(selectStudentsById);
  const groups = recentGroups.filter((studentIds) => studentIds.every((id) => id in studentsById));
  if (groups.length === 0) return null;

  return (
    <View style={commonStyles.field}>
      <FieldLabel label="Recent groups" />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scrollView}
        contentContainerStyle={styles.chips}
      >
        {groups.map((studentIds, index) => {
          const isSelected = isSameGroup(studentIds, selectedIds);
          return (
            <Chip
              key={index}
              role="checkbox"
              icon="people"
              label={formatGroupName(studentIds.map((id) => studentsById[id].name))}
              isSelected={isSelected}
              onPress={() => onSelect(isSelected ? [] : studentIds)}
            />
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  // The chips scroll through the screen's padding, so that only its edge cuts them off.
  scrollView: { marginHorizontal: -spacing.lg },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
