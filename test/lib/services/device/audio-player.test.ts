import { createDeviceAudioPlayer } from '@/lib/services/device/audio-player';
import { IDLE_PLAYER_TIMEOUT_MS } from '@/lib/services/device/dispose-player';
import { FINISH_TIMEOUT_MARGIN_MS, START_TIMEOUT_MS } from '@/lib/services/device/playback';
import {
  listAudiblePlayers,
  listOpenPlayers,
  LOAD_TIME_MS,
  pauseFromSystem,
  phone,
  resetPhone,
  resumeFromSystem,
  SESSION_DEACTIVATION_DELAY_MS,
  SOURCE_DURATION_MS,
} from '@/test/support/expo-mocks/expo-audio';
import { createFakeFileStore } from '@/test/support/fake-file-store';

jest.mock('expo-audio', () => jest.requireActual('@/test/support/expo-mocks/expo-audio'));

const LOCATION = { directory: 'document', path: 'audio/clip.m4a' } as const;
const MIDPOINT_MS = SOURCE_DURATION_MS / 2;
const END_MS = LOAD_TIME_MS + SOURCE_DURATION_MS;

function playSpeech(fileStore = createFakeFileStore()) {
  const listeners = { onStart: jest.fn(), onEnd: jest.fn() };
  const request = { location: LOCATION, durationMs: SOURCE_DURATION_MS, ...listeners };
  return { playback: createDeviceAudioPlayer(fileStore).playSpeech(request), ...listeners };
}

function playNoise(gain = 0.3) {
  const onEnd = jest.fn();
  const audioPlayer = createDeviceAudioPlayer(createFakeFileStore());
  return { playback: audioPlayer.playNoise({ location: LOCATION, gain, onEnd }), onEnd };
}

beforeEach(() => {
  jest.useFakeTimers();
  resetPhone();
});

describe('speech', () => {
  it('plays the file at its location', async () => {
    playSpeech();
    await jest.advanceTimersByTimeAsync(MIDPOINT_MS);

    expect(listAudiblePlayers()).toMatchObject([
      { source: { uri: 'file:///document/audio/clip.m4a' } },
    ]);
  });

  it('is audible while the ringer is silent', async () => {
    phone.isRingerSilent = true;
    playSpeech();
    await jest.advanceTimersByTimeAsync(MIDPOINT_MS);

    expect(listAudiblePlayers()).toHaveLength(1);
  });

  it('reports its start once, 50 ms into the clip', async () => {
    const { onStart } = playSpeech();
    await jest.advanceTimersByTimeAsync(END_MS);

    expect(onStart.mock.calls).toEqual([[50]]);
  });

  it('finishes once at the end of the clip', async () => {
    const { onEnd } = playSpeech();
    await jest.runAllTimersAsync();

    expect(onEnd.mock.calls).toEqual([['finished']]);
  });

  it('keeps the audio session active between directions', async () => {
    playSpeech();
    await jest.advanceTimersByTimeAsync(END_MS + SESSION_DEACTIVATION_DELAY_MS);

    expect(phone.sessionDeactivationCount).toBe(0);
  });

  it('has released its player when the next clip ends', async () => {
    playSpeech();
    await jest.advanceTimersByTimeAsync(END_MS);
    playSpeech();
    await jest.advanceTimersByTimeAsync(END_MS);

    expect(phone.players[0].isReleased).toBe(true);
  });

  it('releases its player when no clip follows', async () => {
    playSpeech();
    await jest.advanceTimersByTimeAsync(END_MS + IDLE_PLAYER_TIMEOUT_MS);

    expect(listOpenPlayers()).toEqual([]);
  });

  it("keeps another app's music paused between directions", async () => {
    playSpeech();
    await jest.advanceTimersByTimeAsync(END_MS);

    expect(phone.isOtherAppPlaying).toBe(false);
  });

  it('fails at once on the single error that loading reports', async () => {
    phone.isSourceCorrupt = true;
    const { onEnd } = playSpeech();
    await jest.advanceTimersByTimeAsync(0);

    expect(onEnd.mock.calls).toEqual([['failed']]);
  });

  it('fails when the file has no URI', async () => {
    const { onEnd } = playSpeech({ ...createFakeFileStore(), getUri: () => Promise.reject() });
    await jest.advanceTimersByTimeAsync(0);

    expect(onEnd.mock.calls).toEqual([['failed']]);
  });

  it('fails when the source never loads', async () => {
    const { onEnd } = playSpeech({ ...createFakeFileStore(), getUri: () => new Promise(() => {}) });
    await jest.advanceTimersByTimeAsync(START_TIMEOUT_MS);

    expect(onEnd.mock.calls).toEqual([['failed']]);
  });

  it('is interrupted when audio focus is refused', async () => {
    phone.isFocusRefused = true;
    const { onEnd } = playSpeech();
    await jest.advanceTimersByTimeAsync(START_TIMEOUT_MS);

    expect(onEnd.mock.calls).toEqual([['interrupted']]);
  });

  it('is interrupted as soon as the system pauses it', async () => {
    const { onEnd } = playSpeech();
    await jest.advanceTimersByTimeAsync(MIDPOINT_MS);
    pauseFromSystem();

    expect(onEnd.mock.calls).toEqual([['interrupted']]);
  });

  it('is interrupted by a timeout when a pause is not reported', async () => {
    const { onEnd } = playSpeech();
    await jest.advanceTimersByTimeAsync(MIDPOINT_MS);
    pauseFromSystem({ emitsStatus: false });
    await jest.advanceTimersByTimeAsync(SOURCE_DURATION_MS + FINISH_TIMEOUT_MARGIN_MS);

    expect(onEnd.mock.calls).toEqual([['interrupted']]);
  });

  it('does not resume in the middle of the sentence after an interruption', async () => {
    playSpeech();
    await jest.advanceTimersByTimeAsync(MIDPOINT_MS);
    pauseFromSystem();
    resumeFromSystem();

    expect(listAudiblePlayers()).toEqual([]);
  });
});

describe('stop', () => {
  it('silences the player at once', async () => {
    const { playback } = playSpeech();
    await jest.advanceTimersByTimeAsync(MIDPOINT_MS);
    playback.stop();

    expect(listAudiblePlayers()).toEqual([]);
  });

  it('prevents the call to onEnd', async () => {
    const { playback, onEnd } = playSpeech();
    await jest.advanceTimersByTimeAsync(MIDPOINT_MS);
    playback.stop();
    await jest.runAllTimersAsync();

    expect(onEnd).not.toHaveBeenCalled();
  });

  it('prevents playback when it is called before the source resolves', async () => {
    playSpeech().playback.stop();
    await jest.advanceTimersByTimeAsync(MIDPOINT_MS);

    expect(listAudiblePlayers()).toEqual([]);
  });

  it('can be called twice', () => {
    const { playback } = playSpeech();
    playback.stop();

    expect(playback.stop).not.toThrow();
  });
});

describe('noise', () => {
  it('loops at its gain', async () => {
    playNoise(0.3);
    await jest.advanceTimersByTimeAsync(20 * SOURCE_DURATION_MS);

    expect(listAudiblePlayers()).toMatchObject([{ gain: 0.3 }]);
  });

  it('continues after speech ends', async () => {
    playNoise();
    playSpeech();
    await jest.advanceTimersByTimeAsync(END_MS);

    expect(listAudiblePlayers()).toMatchObject([{ loop: true }]);
  });

  it('changes its gain at once', async () => {
    const { playback } = playNoise();
    await jest.advanceTimersByTimeAsync(MIDPOINT_MS);
    playback.setGain(0.6);

    expect(listAudiblePlayers()).toMatchObject([{ gain: 0.6 }]);
  });

  it('keeps a gain that was set before the source resolved', async () => {
    playNoise().playback.setGain(0.6);
    await jest.advanceTimersByTimeAsync(MIDPOINT_MS);

    expect(listAudiblePlayers()).toMatchObject([{ gain: 0.6 }]);
  });

  it('ignores a gain change after its release', () => {
    const { playback } = playNoise();
    playback.stop();

    expect(() => playback.setGain(0.6)).not.toThrow();
  });

  it('is interrupted when the system pauses it', async () => {
    const { onEnd } = playNoise();
    await jest.advanceTimersByTimeAsync(END_MS);
    pauseFromSystem();

    expect(onEnd.mock.calls).toEqual([['interrupted']]);
  });
});

describe('sound effect', () => {
  it('plays its asset', async () => {
    createDeviceAudioPlayer(createFakeFileStore()).playSoundEffect(7);
    await jest.advanceTimersByTimeAsync(MIDPOINT_MS);

    expect(listAudiblePlayers()).toMatchObject([{ source: 7 }]);
  });

  it('releases its player without a call to stop', async () => {
    createDeviceAudioPlayer(createFakeFileStore()).playSoundEffect(7);
    await jest.advanceTimersByTimeAsync(END_MS + IDLE_PLAYER_TIMEOUT_MS);

    expect(listOpenPlayers()).toEqual([]);
  });
});

it('has released every player after the directions and sounds of 500 trials', async () => {
  const audioPlayer = createDeviceAudioPlayer(createFakeFileStore());
  for (let trialIndex = 0; trialIndex < 500; trialIndex += 1) {
    playSpeech();
    audioPlayer.playSoundEffect(1);
    await jest.advanceTimersByTimeAsync(0);
    jest.advanceTimersByTime(END_MS);
  }
  jest.advanceTimersByTime(IDLE_PLAYER_TIMEOUT_MS);

  expect(phone.players.filter((player) => player.isReleased)).toHaveLength(1000);
  expect(listOpenPlayers()).toEqual([]);
});
