import { createDeviceAudioPlayer } from '@/lib/services/device/audio-player';
import { LOAD_TIME_MS, SOURCE_DURATION_MS } from '@/test/support/expo-mocks/expo-audio';
import { createFakeFileStore } from '@/test/support/fake-file-store';

const LOCATION = { directory: 'document', path: 'audio/clip.m4a' } as const;

export const MIDPOINT_MS = SOURCE_DURATION_MS / 2;
export const END_MS = LOAD_TIME_MS + SOURCE_DURATION_MS;

export function playSpeech(fileStore = createFakeFileStore()) {
  const listeners = { onStart: jest.fn(), onEnd: jest.fn() };
  const request = { location: LOCATION, durationMs: SOURCE_DURATION_MS, ...listeners };
  return { playback: createDeviceAudioPlayer(fileStore).playSpeech(request), ...listeners };
}

export function playNoise(gain = 0.3) {
  const onEnd = jest.fn();
  const audioPlayer = createDeviceAudioPlayer(createFakeFileStore());
  return { playback: audioPlayer.playNoise({ location: LOCATION, gain, onEnd }), onEnd };
}
