import type { AudioPlayer, PlaybackOutcome } from '@/lib/services/audio-player';
import type { FileLocation } from '@/lib/services/file-store';

import { type FakeFileStore, getFullPath } from './fake-file-store';

const SOUND_EFFECT_DURATION_MS = 500;

type FakePlayback = ReturnType<typeof createPlayback>;

function createPlayback(onEnd = (_outcome: PlaybackOutcome) => {}) {
  const timers: ReturnType<typeof setTimeout>[] = [];
  const playback = {
    isOpen: true,
    stop() {
      playback.isOpen = false;
      timers.forEach(clearTimeout);
    },
    /** Ends the playback as the device would. Wrap the call in `act`. */
    end(outcome: PlaybackOutcome) {
      if (!playback.isOpen) return;
      playback.stop();
      onEnd(outcome);
    },
    scheduleEvent(callback: () => void, delayMs: number) {
      timers.push(setTimeout(callback, delayMs));
    },
  };
  return playback;
}

/** A cached clip's path is `audio/{audioKey}.{hash}.{extension}`. */
function parseAudioKey({ path }: FileLocation) {
  return path.split(/[/.]/)[1];
}

/** Speech starts after a 0 ms timer and finishes after `durationMs`. An absent file fails. */
export function createFakeAudioPlayer(fileStore: FakeFileStore) {
  const speeches: (FakePlayback & { audioKey: string })[] = [];
  /** `gains` holds the initial gain and then each change. */
  const noises: (FakePlayback & { audioKey: string; gains: number[] })[] = [];
  const soundEffects: (FakePlayback & { assetId: number })[] = [];
  const hasFile = (location: FileLocation) => fileStore.files.has(getFullPath(location));

  const audioPlayer: AudioPlayer = {
    playSpeech({ location, durationMs, onStart, onEnd }) {
      const speech = Object.assign(createPlayback(onEnd), { audioKey: parseAudioKey(location) });
      speech.scheduleEvent(() => (hasFile(location) ? onStart(0) : speech.end('failed')), 0);
      speech.scheduleEvent(() => speech.end('finished'), durationMs);
      speeches.push(speech);
      return speech;
    },
    playNoise({ location, gain, onEnd }) {
      const gains = [gain];
      const noise = Object.assign(createPlayback(onEnd), {
        audioKey: parseAudioKey(location),
        gains,
        setGain: (nextGain: number) => gains.push(nextGain),
      });
      if (!hasFile(location)) noise.scheduleEvent(() => noise.end('failed'), 0);
      noises.push(noise);
      return noise;
    },
    playSoundEffect(assetId) {
      const soundEffect = Object.assign(createPlayback(), { assetId });
      soundEffect.scheduleEvent(soundEffect.stop, SOUND_EFFECT_DURATION_MS);
      soundEffects.push(soundEffect);
      return soundEffect;
    },
  };

  return Object.assign(audioPlayer, {
    speeches,
    noises,
    soundEffects,
    /** Returns the gain of the loop that is playing, or 0 when none is. */
    getNoiseGain: () => noises.find((noise) => noise.isOpen)?.gains.at(-1) ?? 0,
    countOpenPlayers: () =>
      [...speeches, ...noises, ...soundEffects].filter((playback) => playback.isOpen).length,
  });
}
