import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { commonStyles } from '@/components/common/common-styles';
import { Icon } from '@/components/common/Icon';
import { colors } from '@/constants/colors';
import { spacing } from '@/constants/spacing';
import { MAX_FIXED_FONT_SCALE } from '@/constants/typography';
import { useAnnouncement } from '@/lib/hooks/use-announcement';

type Props = { message: string; onShowDetails: () => void };

export function AlertBanner({ message, onShowDetails }: Props): ReactElement {
  useAnnouncement(message);

  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.banner}>
      <View style={[commonStyles.centeredColumn, styles.row]}>
        <Icon name="alert-circle" color="error" />
        <AppText
          role="alert"
          variant="label"
          color="error"
          maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          style={commonStyles.fill}
        >
          {message}
        </AppText>
        <Button
          label="Details"
          variant="plain"
          maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          onPress={onShowDetails}
        />
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  banner: { backgroundColor: colors.errorTint },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingRight: 0 },
});
