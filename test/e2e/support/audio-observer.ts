import type { Page } from '@playwright/test';

/**
 * Returns a list that gains an entry whenever a downloaded clip plays to its end, across reloads. Call it
 * before the first navigation.
 */
export async function observeSpeech(page: Page) {
  const playedClips: { durationMs: number }[] = [];
  await page.exposeFunction('recordPlayedClip', (durationMs) => playedClips.push({ durationMs }));
  await page.addInitScript(() => {
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      // A bundled sound effect has an http: URL, and a loop never ends.
      if (this.src.startsWith('blob:')) {
        this.addEventListener('ended', () => window.recordPlayedClip(this.duration * 1000));
      }
      return play.call(this);
    };
  });
  return playedClips;
}
