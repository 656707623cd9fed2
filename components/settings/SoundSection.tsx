import type { ReactElement } from 'react';

import { Card } from '@/components/common/Card';
import { ChipGroup } from '@/components/common/ChipGroup';
import {
  CORRECT_SOUNDS,
  type CorrectSound,
  INCORRECT_SOUNDS,
  type IncorrectSound,
} from '@/lib/domain/records/settings';
import { useSettings } from '@/lib/hooks/use-settings';
import { useSoundEffects } from '@/lib/hooks/use-sound-effects';

const SOUND_LABELS: Record<CorrectSound | IncorrectSound, string> = {
  chime: 'Chime',
  bell: 'Bell',
  cheer: 'Cheer',
  buzz: 'Buzz',
  boing: 'Boing',
  softTone: 'Soft tone',
  silent: 'Silent',
};

export function SoundSection(): ReactElement {
  const [settings, changeSettings] = useSettings();
  const playSound = useSoundEffects();
  return (
    <Card title="Sounds">
      <ChipGroup
        label="Correct sound"
        options={CORRECT_SOUNDS}
        getOptionLabel={(sound) => SOUND_LABELS[sound]}
        value={settings.correctSound}
        onChange={(correctSound) => {
          changeSettings({ correctSound });
          playSound(correctSound);
        }}
      />
      <ChipGroup
        label="Incorrect sound"
        options={INCORRECT_SOUNDS}
        getOptionLabel={(sound) => SOUND_LABELS[sound]}
        value={settings.incorrectSound}
        onChange={(incorrectSound) => {
          changeSettings({ incorrectSound });
          playSound(incorrectSound);
        }}
      />
    </Card>
  );
}
