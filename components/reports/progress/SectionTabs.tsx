import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { commonStyles } from '@/components/common/common-styles';
import { Tab } from '@/components/common/Tab';
import { colors } from '@/constants/colors';
import { radii, spacing } from '@/constants/spacing';
import { MAX_FIXED_FONT_SCALE } from '@/constants/typography';

const SECTIONS = ['Overview', 'Goals', 'Sessions'] as const;

export type SectionName = (typeof SECTIONS)[number];

type Props = { value: SectionName; onChange: (section: SectionName) => void };

export function SectionTabs({ value, onChange }: Props): ReactElement {
  return (
    <View style={commonStyles.centeredColumn}>
      <View collapsable={false} role="tablist" style={styles.tabList}>
        {SECTIONS.map((section, index) => (
          <Tab
            key={section}
            label={section}
            index={index}
            tabCount={SECTIONS.length}
            isSelected={section === value}
            onPress={() => onChange(section)}
            style={[styles.tab, section === value && styles.selectedTab]}
          >
            <AppText
              variant="label"
              color={section === value ? 'onPrimary' : 'primary'}
              maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
            >
              {section}
            </AppText>
          </Tab>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tabList: {
    flexDirection: 'row',
    marginBottom: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  selectedTab: { backgroundColor: colors.primary },
});
