import { type ReactElement, type ReactNode, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { commonStyles } from '@/components/common/common-styles';
import { FieldLabel } from '@/components/common/FieldLabel';
import { TextField } from '@/components/common/TextField';
import { spacing } from '@/constants/spacing';
import type { Student } from '@/lib/domain/records/student';
import { filterByName } from '@/lib/domain/students/student-name';

const MIN_SEARCHABLE_COUNT = 8;

type Props = {
  students: Student[];
  header?: ReactNode;
  /** The number of rows that fill a phone's screen. The first render stops there. */
  initialRowCount: number;
  renderStudent: (student: Student) => ReactElement;
};

export function SearchableStudentList({
  students,
  header,
  initialRowCount,
  renderStudent,
}: Props): ReactElement {
  const [query, setQuery] = useState('');
  const isSearchable = students.length >= MIN_SEARCHABLE_COUNT || query !== '';
  return (
    <FlatList
      data={filterByName(students, query)}
      renderItem={({ item }) => renderStudent(item)}
      initialNumToRender={initialRowCount}
      maxToRenderPerBatch={initialRowCount}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={commonStyles.scrollContent}
      ListHeaderComponent={
        <View style={styles.header}>
          {isSearchable && (
            <TextField
              label="Search students"
              isLabelHidden
              placeholder="Search students"
              autoCorrect={false}
              clearButtonMode="while-editing"
              enterKeyHint="search"
              value={query}
              onChangeText={setQuery}
            />
          )}
          {query === '' && header}
        </View>
      }
      ListEmptyComponent={
        // Short enough to fit between the search field and the keyboard.
        <FieldLabel
          label="No match"
          description="Check the spelling, or clear the search."
          style={commonStyles.card}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
});
