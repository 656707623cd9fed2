import { type AudioMode, type AudioSource, setAudioModeAsync } from 'expo-audio';
import noop from 'lodash/noop';

import type { AudioPlayer } from '../audio-player';
import type { FileLocation, FileStore } from '../file-store';
import { startPlayback } from './playback';

/** iOS resets each field that is omitted, and its default for `playsInSilentMode` is false. */
const AUDIO_MODE: AudioMode = {
  playsInSilentMode: true,
  // Releasing the last player gives up audio focus. Under 'doNotMix', another app's music would then
  // resume between two directions.
  interruptionMode: 'doNotMixPersistent',
  allowsRecording: false,
  shouldPlayInBackground: false,
  shouldRouteThroughEarpiece: false,
};

const MAX_SOUND_EFFECT_DURATION_MS = 5000;

export function createDeviceAudioPlayer(fileStore: FileStore): AudioPlayer {
  let isModeSet = false;

  async function setAudioMode(): Promise<void> {
    await setAudioModeAsync(AUDIO_MODE);
    isModeSet = true;
  }

  async function resolveSource(location: FileLocation): Promise<AudioSource> {
    // Without the mode, a muted iPhone would play the whole direction inaudibly.
    if (!isModeSet) await setAudioMode();
    return { uri: await fileStore.getUri(location) };
  }

  setAudioMode().catch(noop);
  return {
    playSpeech: ({ location, durationMs, onStart, onEnd }) =>
      startPlayback({ source: resolveSource(location), durationMs, onStart, onEnd }),
    playNoise: ({ location, gain, onEnd }) =>
      startPlayback({
        source: resolveSource(location),
        durationMs: null,
        gain,
        onEnd: (outcome) => onEnd(outcome === 'failed' ? 'failed' : 'interrupted'),
      }),
    playSoundEffect: (assetId) =>
      startPlayback({ source: Promise.resolve(assetId), durationMs: MAX_SOUND_EFFECT_DURATION_MS }),
  };
}
