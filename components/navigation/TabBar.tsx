import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon, type IconName } from '@/components/common/Icon';
import { Tab } from '@/components/common/Tab';
import { colors } from '@/constants/colors';
import { MAX_CONTENT_WIDTH, radii, spacing } from '@/constants/spacing';
import { MAX_FIXED_FONT_SCALE } from '@/constants/typography';

type Props = BottomTabBarProps & { icons: Record<string, IconName> };

export function TabBar({ state, navigation, insets, icons }: Props): ReactElement {
  return (
    <View collapsable={false} role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        return (
          <Tab
            key={route.key}
            label={route.name}
            index={index}
            tabCount={state.routes.length}
            isSelected={isSelected}
            onPress={() => navigation.navigate(route.name)}
            style={[styles.tab, { maxWidth: MAX_CONTENT_WIDTH / state.routes.length }]}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <Icon name={icons[route.name]} color={isSelected ? 'onPrimary' : 'primary'} />
            </View>
            <AppText
              variant="caption"
              color={isSelected ? 'text' : 'mutedText'}
              maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
            >
              {route.name}
            </AppText>
          </Tab>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    borderTopWidth: 2,
    borderTopColor: colors.primary,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  pill: {
    width: 60,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  selectedPill: { backgroundColor: colors.primary },
});
