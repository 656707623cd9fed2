import which from 'which';

export const PHONE_OPTIONS = { viewport: { width: 390, height: 844 }, hasTouch: true };

export function getLaunchOptions() {
  return {
    executablePath: process.env.CHROMIUM_PATH || which.sync('chromium'),
    // A phone app needs no gesture before it plays audio.
    args: ['--autoplay-policy=no-user-gesture-required'],
  };
}
