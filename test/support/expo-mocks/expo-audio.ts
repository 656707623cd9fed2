/** expo-audio with the behavior of its Swift and Kotlin sources, driven by Jest's fake timers. */
import { Platform } from 'react-native';

export const LOAD_TIME_MS = 20;
export const SOURCE_DURATION_MS = 1000;
export const SESSION_DEACTIVATION_DELAY_MS = 100;

const IOS_DEFAULT_MODE = { playsInSilentMode: false, interruptionMode: 'mixWithOthers' };
const ANDROID_DEFAULT_MODE = { playsInSilentMode: true, interruptionMode: 'doNotMix' };
const DEFAULT_MODE = Platform.OS === 'ios' ? IOS_DEFAULT_MODE : ANDROID_DEFAULT_MODE;

function createPhone() {
  return {
    players: [] as MockPlayer[],
    mode: DEFAULT_MODE,
    isRingerSilent: false,
    isFocusRefused: false,
    isSourceCorrupt: false,
    /** The number of upcoming mode changes that fail. */
    modeFailureCount: 0,
    failsPlayerCreation: false,
    isOtherAppPlaying: true,
    sessionDeactivationCount: 0,
  };
}

export const phone = createPhone();

export function resetPhone() {
  Object.assign(phone, createPhone());
}

export function listOpenPlayers() {
  return phone.players.filter((player) => !player.isReleased);
}

export function listAudiblePlayers() {
  const isMuted = phone.isRingerSilent && !phone.mode.playsInSilentMode;
  return isMuted ? [] : phone.players.filter((player) => !player.paused && player.isLoaded);
}

/** As for a call, unplugged headphones or backgrounding. */
export function pauseFromSystem({ emitsStatus = true } = {}) {
  for (const player of listOpenPlayers()) {
    player.paused = true;
    if (emitsStatus) player.emitStatus();
  }
}

/** On iOS, `pause()` does not prevent this. */
export function resumeFromSystem() {
  for (const player of listOpenPlayers()) player.paused = false;
}

function deactivateUnusedSession() {
  if (listOpenPlayers().length === 0) phone.sessionDeactivationCount += 1;
}

class MockPlayer {
  source = null;
  loop = false;
  paused = true;
  isLoaded = false;
  isReleased = false;
  positionMs = 0;
  gain = 1;
  listeners = new Set<(status: object) => void>();

  constructor(
    source,
    public options,
  ) {
    if (source) this.replace(source);
  }

  set volume(gain: number) {
    this.throwIfReleased();
    this.gain = gain;
  }

  addListener(_eventName, listener) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  replace(source) {
    this.throwIfReleased();
    this.source = source;
    this.isLoaded = false;
    if (!source) return;
    if (phone.isSourceCorrupt) return this.emitStatus({ error: 'Cannot Open' });
    setTimeout(() => {
      this.isLoaded = this.source !== null;
      this.emitStatus();
      this.scheduleUpdate();
    }, LOAD_TIME_MS);
  }

  play() {
    this.throwIfReleased();
    if (phone.isFocusRefused) return;
    this.paused = false;
    phone.isOtherAppPlaying = phone.mode.interruptionMode === 'mixWithOthers';
  }

  pause() {
    this.throwIfReleased();
    this.paused = true;
  }

  /** Leaves `paused` unchanged, since Android stops the sound only later. */
  release() {
    this.isReleased = true;
    const isFocusTransient = phone.mode.interruptionMode !== 'doNotMixPersistent';
    if (isFocusTransient && listOpenPlayers().length === 0) phone.isOtherAppPlaying = true;
    if (Platform.OS === 'ios') setTimeout(deactivateUnusedSession, SESSION_DEACTIVATION_DELAY_MS);
  }

  emitStatus(overrides = {}) {
    const status = {
      isLoaded: this.isLoaded,
      playing: this.isLoaded && !this.paused,
      currentTime: this.positionMs / 1000,
      duration: SOURCE_DURATION_MS / 1000,
      didJustFinish: false,
      error: null,
      ...overrides,
    };
    this.listeners.forEach((listener) => listener(status));
  }

  private scheduleUpdate() {
    const { updateInterval = 500 } = this.options;
    setTimeout(() => {
      if (this.isReleased || !this.source) return;
      if (!this.paused) this.advancePosition(updateInterval);
      this.scheduleUpdate();
    }, updateInterval);
  }

  private advancePosition(elapsedMs: number) {
    this.positionMs += elapsedMs;
    if (this.positionMs < SOURCE_DURATION_MS) return this.emitStatus();
    if (this.loop) {
      this.positionMs = 0;
      return this.emitStatus({ playing: false });
    }
    this.paused = true;
    // The periodic time observer of AVPlayer also fires when playback stops.
    if (Platform.OS === 'ios') this.emitStatus();
    this.emitStatus({ didJustFinish: true });
  }

  private throwIfReleased() {
    if (this.isReleased) throw new Error('Cannot use shared object that was already released');
  }
}

export function createAudioPlayer(source = null, options = {}) {
  if (phone.failsPlayerCreation) throw new Error('The player could not be created');
  const player = new MockPlayer(source, options);
  phone.players.push(player);
  return player;
}

/** An omitted field returns to its default. */
export async function setAudioModeAsync(mode) {
  if (phone.modeFailureCount > 0) {
    phone.modeFailureCount -= 1;
    throw new Error('The category could not be set');
  }
  phone.mode = { ...DEFAULT_MODE, ...mode };
}
