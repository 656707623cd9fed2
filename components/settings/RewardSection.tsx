import type { ReactElement } from 'react';

import { Card } from '@/components/common/Card';
import { ChipGroup } from '@/components/common/ChipGroup';
import { REWARD_GAME_CHOICES, type RewardGameChoice } from '@/lib/domain/records/settings';
import { useSettings } from '@/lib/hooks/use-settings';

import { RewardIntervalField } from './RewardIntervalField';

const GAME_CHOICE_LABELS: Record<RewardGameChoice, string> = {
  basketball: 'Basketball',
  catch: 'Catch',
  alternate: 'Alternate',
};

export function RewardSection(): ReactElement {
  const [settings, changeSettings] = useSettings();
  return (
    <Card title="Rewards">
      <RewardIntervalField
        value={settings.rewardInterval}
        onChange={(rewardInterval) => changeSettings({ rewardInterval })}
      />
      <ChipGroup
        label="Game"
        options={REWARD_GAME_CHOICES}
        getOptionLabel={(choice) => GAME_CHOICE_LABELS[choice]}
        value={settings.rewardGame}
        onChange={(rewardGame) => changeSettings({ rewardGame })}
      />
    </Card>
  );
}
