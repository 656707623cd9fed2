import type { ReactElement } from 'react';

import { Stepper } from '@/components/common/Stepper';
import { SwitchRow } from '@/components/common/SwitchRow';
import { DEFAULT_REWARD_INTERVAL, REWARD_INTERVAL_RANGE } from '@/lib/domain/records/settings';

type Props = { value: number | null; onChange: (value: number | null) => void };

export function RewardIntervalField({ value, onChange }: Props): ReactElement {
  return (
    <>
      <SwitchRow
        label="Reward games"
        value={value !== null}
        onChange={(isEnabled) => onChange(isEnabled ? DEFAULT_REWARD_INTERVAL : null)}
      />
      {value !== null && (
        <Stepper
          label="Reward interval"
          description="Trials to earn a game"
          value={value}
          {...REWARD_INTERVAL_RANGE}
          onChange={onChange}
        />
      )}
    </>
  );
}
