import { createDeviceAudioPlayer } from '@/lib/services/device/audio-player';
import { IDLE_PLAYER_TIMEOUT_MS } from '@/lib/services/device/dispose-player';
import { END_MS, MIDPOINT_MS, playNoise, playSpeech } from '@/test/support/device-audio-actions';
import {
  listAudiblePlayers,
  listOpenPlayers,
  pauseFromSystem,
  phone,
  resetPhone,
  SOURCE_DURATION_MS,
} from '@/test/support/expo-mocks/expo-audio';
import { createFakeFileStore } from '@/test/support/fake-file-store';

jest.mock('expo-audio', () => jest.requireActual('@/test/support/expo-mocks/expo-audio'));

beforeEach(() => {
  jest.useFakeTimers();
  resetPhone();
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
