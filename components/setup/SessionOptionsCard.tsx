import { type ReactElement, useState } from 'react';

import { Card } from '@/components/common/Card';
import { ChipGroup } from '@/components/common/ChipGroup';
import { Divider } from '@/components/common/Divider';
import { LinkRow } from '@/components/common/LinkRow';
import { Notice } from '@/components/common/Notice';
import { SwitchRow } from '@/components/common/SwitchRow';
import { HighlightsSwitch } from '@/components/settings/HighlightsSwitch';
import { RewardIntervalField } from '@/components/settings/RewardIntervalField';
import { RESPONSE_DELAYS_SECONDS, type SessionOptions } from '@/lib/domain/records/session';

type Props = { options: SessionOptions; onChange: (options: SessionOptions) => void };

export function SessionOptionsCard({ options, onChange }: Props): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Card>
      <SwitchRow
        label="Randomize"
        value={options.randomized}
        onChange={(randomized) => onChange({ ...options, randomized })}
      />
      {options.spokenDirections ? (
        <HighlightsSwitch
          value={options.highlights}
          onChange={(highlights) => onChange({ ...options, highlights })}
        />
      ) : (
        <Notice message="Spoken directions are off in Settings, so you read each direction aloud. Highlights and waiting need the spoken ones." />
      )}
      <RewardIntervalField
        value={options.rewardInterval}
        onChange={(rewardInterval) => onChange({ ...options, rewardInterval })}
      />
      <Divider />
      <LinkRow
        label="More options"
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <SwitchRow
          label="Adaptive noise"
          description="Noise rises after a correct answer and falls after a miss."
          value={options.adaptiveNoise}
          onChange={(adaptiveNoise) => onChange({ ...options, adaptiveNoise })}
        />
      )}
      {isExpanded && options.spokenDirections && (
        <ChipGroup<number>
          label="Wait before answering"
          description="The pictures are covered while the child remembers the direction."
          options={RESPONSE_DELAYS_SECONDS}
          getOptionLabel={(seconds) => (seconds === 0 ? 'Off' : `${seconds} sec`)}
          value={options.responseDelaySeconds}
          onChange={(responseDelaySeconds) => onChange({ ...options, responseDelaySeconds })}
        />
      )}
    </Card>
  );
}
