import type { ReactElement } from 'react';

import { Card } from '@/components/common/Card';
import { SwitchRow } from '@/components/common/SwitchRow';
import { useSettings } from '@/lib/hooks/use-settings';

import { HighlightsSwitch } from './HighlightsSwitch';

export function SessionSection(): ReactElement {
  const [settings, changeSettings] = useSettings();
  return (
    <Card title="Sessions">
      <SwitchRow
        label="Spoken directions"
        description="Turn off to read each direction aloud yourself."
        value={settings.spokenDirections}
        onChange={(spokenDirections) => changeSettings({ spokenDirections })}
      />
      <SwitchRow
        label="Auto-scoring"
        description="Turn off to score each answer yourself."
        value={settings.autoScore}
        onChange={(autoScore) => changeSettings({ autoScore })}
      />
      <SwitchRow
        label="Randomize"
        description="Shuffle the directions of a level."
        value={settings.randomize}
        onChange={(randomize) => changeSettings({ randomize })}
      />
      <HighlightsSwitch
        value={settings.highlights}
        onChange={(highlights) => changeSettings({ highlights })}
      />
    </Card>
  );
}
