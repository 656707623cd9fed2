import { type ReactElement, type ReactNode, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { commonStyles } from '@/components/common/common-styles';
import { FieldLabel } from '@/components/common/FieldLabel';
import { SearchField } from '@/components/common/SearchField';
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
      keyboardDismissMode="on-drag"
      contentContainerStyle={commonStyles.scrollContent}
      ListHeaderComponent={
        <View style={styles.header}>
          {isSearchable && (
            <SearchField label="Search students" value={query} onChange={setQuery} />
          )}
          {query === '' && header}
        </View>
      }
      ListEmptyComponent={
        // Short enough to fit between the search field and the keyboard.
        <FieldLabel
          label="No match"
          description="Check the spelling, or clear the search."
          style={[commonStyles.card, styles.emptyCard]}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  emptyCard: { gap: 0 },
});
