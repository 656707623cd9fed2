import type { FileLocation } from './file-store';

/** `interrupted` is a pause that the system caused, such as a call or unplugged headphones. */
export type PlaybackOutcome = 'finished' | 'interrupted' | 'failed';

type Playback = {
  /** Stops the sound permanently. No listener is called afterwards. Safe to call twice. */
  stop(): void;
};

export type NoisePlayback = Playback & { setGain(gain: number): void };

type SpeechRequest = {
  location: FileLocation;
  durationMs: number;
  /** Called once, just after the clip becomes audible, with the playback position at that moment. */
  onStart(positionMs: number): void;
  /** Called once, after the sound has stopped. */
  onEnd(outcome: PlaybackOutcome): void;
};

type NoiseRequest = {
  location: FileLocation;
  /** From 0 to 1. */
  gain: number;
  /** Called once, if the loop stops by itself. */
  onEnd(outcome: Exclude<PlaybackOutcome, 'finished'>): void;
};

/** Speech, noise and sound effects overlap; none pauses another. */
export type AudioPlayer = {
  playSpeech(request: SpeechRequest): Playback;
  playNoise(request: NoiseRequest): NoisePlayback;
  /** Plays a bundled sound and releases its player at the end. */
  playSoundEffect(assetId: number): Playback;
};
