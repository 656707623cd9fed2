import { IDLE_PLAYER_TIMEOUT_MS } from '@/lib/services/device/dispose-player';
import { FINISH_TIMEOUT_MARGIN_MS, START_TIMEOUT_MS } from '@/lib/services/device/playback';
import { END_MS, MIDPOINT_MS, playSpeech } from '@/test/support/device-audio-actions';
import {
  listAudiblePlayers,
  listOpenPlayers,
  pauseFromSystem,
  phone,
  resetPhone,
  resumeFromSystem,
  SESSION_DEACTIVATION_DELAY_MS,
  SOURCE_DURATION_MS,
} from '@/test/support/expo-mocks/expo-audio';
import { createFakeFileStore } from '@/test/support/fake-file-store';

jest.mock('expo-audio', () => jest.requireActual('@/test/support/expo-mocks/expo-audio'));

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

  it('sets the audio mode again after a failure at launch', async () => {
    Object.assign(phone, { isRingerSilent: true, modeFailureCount: 1 });
    playSpeech();
    await jest.advanceTimersByTimeAsync(MIDPOINT_MS);

    expect(listAudiblePlayers()).toHaveLength(1);
  });

  it('fails when the audio mode cannot be set', async () => {
    phone.modeFailureCount = Infinity;
    const { onEnd } = playSpeech();
    await jest.runAllTimersAsync();

    expect(onEnd.mock.calls).toEqual([['failed']]);
  });

  it('fails when no player can be created', async () => {
    phone.failsPlayerCreation = true;
    const { onEnd } = playSpeech();
    await jest.runAllTimersAsync();

    expect(onEnd.mock.calls).toEqual([['failed']]);
  });

  it('reports its start once, 100 ms into the clip', async () => {
    const { onStart } = playSpeech();
    await jest.advanceTimersByTimeAsync(END_MS);

    expect(onStart.mock.calls).toEqual([[100]]);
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
