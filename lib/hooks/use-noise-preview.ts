import { useEffect, useState } from 'react';

import { getNoiseAudioKey, getNoiseGain } from '@/lib/domain/noise/noise-level';
import type { NoiseType } from '@/lib/domain/records/settings';
import { getClipLocation } from '@/lib/store/content/clip-location';
import { selectCachedClip } from '@/lib/store/content/content-slice';

import { useServices } from './use-services';
import { useAppSelector } from './use-store';
import { useToast } from './use-toast';

const PREVIEW_DURATION_MS = 3000;
/** Used while `noiseLevel` is 0, at which a preview would be silent. */
const AUDIBLE_NOISE_LEVEL = 50;

/** Returns a function that plays a few seconds of the noise, if its loop is downloaded. */
export function useNoisePreview(noiseType: NoiseType, noiseLevel: number): () => void {
  const { audioPlayer, crashReporter } = useServices();
  const showToast = useToast();
  const clip = useAppSelector((state) => selectCachedClip(state, getNoiseAudioKey(noiseType)));
  const [preview, setPreview] = useState<{ gain: number } | null>(null);

  useEffect(() => {
    if (!preview || !clip) return;
    const timer = setTimeout(() => setPreview(null), PREVIEW_DURATION_MS);
    const playback = audioPlayer.playNoise({
      location: getClipLocation(clip),
      gain: preview.gain,
      onEnd: (outcome) => {
        if (outcome !== 'failed') return;
        showToast('Could not play audio');
        crashReporter.reportPlaybackFailure(clip.audioKey);
      },
    });
    return () => {
      clearTimeout(timer);
      playback.stop();
    };
  }, [preview, clip, audioPlayer, crashReporter, showToast]);

  return () => setPreview({ gain: getNoiseGain(noiseLevel || AUDIBLE_NOISE_LEVEL) });
}
