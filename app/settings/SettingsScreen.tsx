import type { ReactElement } from 'react';

import { Card } from '@/components/common/Card';
import { LinkRow } from '@/components/common/LinkRow';
import { Screen } from '@/components/common/Screen';
import { BackupSection } from '@/components/settings/BackupSection';
import { ContentSection } from '@/components/settings/ContentSection';
import { NoiseSection } from '@/components/settings/NoiseSection';
import { RewardSection } from '@/components/settings/RewardSection';
import { SessionSection } from '@/components/settings/SessionSection';
import { SoundSection } from '@/components/settings/SoundSection';

import type { TabScreenProps } from '../navigation/routes';

export function SettingsScreen({ navigation }: TabScreenProps<'Settings'>): ReactElement {
  return (
    <Screen isTab title="Settings">
      <SessionSection />
      <SoundSection />
      <NoiseSection />
      <RewardSection />
      <ContentSection />
      <BackupSection />
      <Card>
        <LinkRow
          label="About Fennlo"
          description="Version, privacy and credits"
          onPress={() => navigation.navigate('About')}
        />
      </Card>
    </Screen>
  );
}
