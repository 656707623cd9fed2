import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '@/constants/spacing';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

type Props = { label: string; value: string; onChange: (value: string) => void };

export function SearchField({ label, value, onChange }: Props): ReactElement {
  return (
    <View style={styles.container}>
      <TextField
        label={label}
        isLabelHidden
        placeholder={label}
        autoCorrect={false}
        enterKeyHint="search"
        value={value}
        onChangeText={onChange}
        style={styles.input}
      />
      <View style={styles.icon}>
        <Icon name="search" color="mutedText" size={20} />
      </View>
      {/* TextInput's `clearButtonMode` works only on iOS. */}
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          onPress={() => onChange('')}
          style={styles.clearButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  input: { paddingHorizontal: MIN_TOUCH_SIZE },
  icon: { position: 'absolute', start: spacing.lg, pointerEvents: 'none' },
  clearButton: { position: 'absolute', end: 0 },
});
