import type { ComponentProps, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { colors } from '@/constants/colors';

import { commonStyles } from './common-styles';
import { MessageView } from './MessageView';

type Props = Omit<ComponentProps<typeof MessageView>, 'pose'>;

/** A screen for a failure that leaves no navigator to show it in. */
export function FullScreenMessage(props: Props): ReactElement {
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={commonStyles.scrollContent}>
        <MessageView pose="listening" {...props} />
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
});
