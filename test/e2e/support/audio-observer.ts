import type { Page } from '@playwright/test';

/**
 * Returns a list that gains an entry whenever a downloaded clip plays to its end, across reloads. Call it
 * before the first navigation.
 */
export async function observeSpeech(page: Page) {
  const playedClips: { durationMs: number }[] = [];
  await page.exposeFunction('recordPlayedClip', (durationMs) => playedClips.push({ durationMs }));
  await page.addInitScript(() => {
    function recordIfEnded({ target: audio }) {
      // A bundled sound effect has an http: URL, and a loop never ends.
      if (!audio.ended || !audio.src.startsWith('blob:')) return;
      // A periodic `timeupdate` can still be queued when the clip ends, ahead of the final one.
      audio.removeEventListener('timeupdate', recordIfEnded, { capture: true });
      window.recordPlayedClip(audio.duration * 1000);
    }

    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      // The app unloads the element during its last `timeupdate`, so `ended` is never dispatched.
      this.addEventListener('timeupdate', recordIfEnded, { capture: true });
      return play.call(this);
    };
  });
  return playedClips;
}

/**
 * Returns a function that reads the gain of the noise loop, or 0 while none plays. Call it before the
 * first navigation.
 */
export async function observeNoise(page: Page) {
  await page.addInitScript(() => {
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      if (this.loop) window.noiseLoop = this;
      return play.call(this);
    };
  });
  return () =>
    page.evaluate(() => {
      const loop = window.noiseLoop;
      return loop?.currentTime > 0 && !loop.paused ? loop.volume : 0;
    });
}
