import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/common/Card';
import { ChipGroup } from '@/components/common/ChipGroup';
import { FieldLabel } from '@/components/common/FieldLabel';
import { IntegerSlider } from '@/components/common/IntegerSlider';
import { DownloadDialog } from '@/components/content/DownloadDialog';
import {
  formatNoiseSnr,
  getNoiseAudioKey,
  MAX_NOISE_LEVEL,
  NOISE_TYPE_LABELS,
} from '@/lib/domain/noise/noise-level';
import { NOISE_TYPES, type NoiseType } from '@/lib/domain/records/settings';
import { useNoisePreview } from '@/lib/hooks/use-noise-preview';
import { useSettings } from '@/lib/hooks/use-settings';
import { useAppDispatch } from '@/lib/hooks/use-store';
import { findMissingAudio } from '@/lib/store/content/content-thunks';

export function NoiseSection(): ReactElement {
  const dispatch = useAppDispatch();
  const [{ noiseType, noiseLevel }, changeSettings] = useSettings();
  const [missingAudioKeys, setMissingAudioKeys] = useState<string[]>([]);
  const playPreview = useNoisePreview(noiseType, noiseLevel);

  async function changeNoiseType(selectedType: NoiseType): Promise<void> {
    changeSettings({ noiseType: selectedType });
    setMissingAudioKeys(await dispatch(findMissingAudio([getNoiseAudioKey(selectedType)])));
    playPreview();
  }

  return (
    <Card title="Background noise">
      <ChipGroup
        label="Noise type"
        options={NOISE_TYPES}
        getOptionLabel={(type) => NOISE_TYPE_LABELS[type]}
        value={noiseType}
        hasWideChips
        onChange={changeNoiseType}
      />
      <View>
        <FieldLabel
          label={`Default noise level: ${noiseLevel}`}
          description={`${formatNoiseSnr(noiseLevel)}. At ${MAX_NOISE_LEVEL} it is as loud as the voice.`}
        />
        <IntegerSlider
          label="Default noise level"
          value={noiseLevel}
          min={0}
          max={MAX_NOISE_LEVEL}
          onChange={(level) => changeSettings({ noiseLevel: level })}
        />
      </View>
      {missingAudioKeys.length > 0 && (
        <DownloadDialog
          audioKeys={missingAudioKeys}
          onComplete={() => {
            setMissingAudioKeys([]);
            playPreview();
          }}
          onCancel={() => setMissingAudioKeys([])}
        />
      )}
    </Card>
  );
}
