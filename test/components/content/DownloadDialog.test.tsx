import { screen } from '@testing-library/react-native';

import { FAKE_RESPONSE_DELAY_MS, type FakeContentMode } from '@/dev/stand-ins/fake-content-source';
import { isNoiseAudioKey } from '@/lib/domain/noise/noise-level';
import { REQUEST_TIMEOUT_MS } from '@/lib/store/content/request-timeout';
import { openTab, pressButton, startSessionFor } from '@/test/support/app-actions';
import { waitForAbort } from '@/test/support/content-fixtures';
import { createStudent } from '@/test/support/factories';
import { advanceTime, relaunchApp, renderApp } from '@/test/support/render-app';

/** The manifest, two rounds of speech clips, and the loop. */
const DOWNLOAD_DURATION_MS = 4 * FAKE_RESPONSE_DELAY_MS;

function renderAppWithSam(settings = {}) {
  return renderApp({ students: [createStudent({ name: 'Sam' })], settings });
}

async function startSessionInMode(mode: FakeContentMode) {
  const { services, user } = await renderAppWithSam();
  services.contentSource.mode = mode;
  await startSessionFor(user, ['Sam']);
  return { services, user };
}

it('shows the progress of a slow download', async () => {
  await startSessionInMode('delay');
  await advanceTime(2.5 * FAKE_RESPONSE_DELAY_MS);

  expect(screen.getByText(/^8 of \d+ clips$/)).toBeOnTheScreen();
});

it('starts the session when the download completes', async () => {
  const { services } = await startSessionInMode('delay');
  await advanceTime(DOWNLOAD_DURATION_MS);
  await screen.findByRole('button', { name: 'Replay' });

  expect(services.audioPlayer.speeches).toHaveLength(1);
});

it('stops requesting clips after Cancel', async () => {
  const { services, user } = await startSessionInMode('delay');
  const getAudio = jest.spyOn(services.contentSource, 'getAudio');

  await pressButton(user, 'Cancel');
  await advanceTime(DOWNLOAD_DURATION_MS);

  expect(getAudio).not.toHaveBeenCalled();
});

it('makes no request for a session whose audio is cached', async () => {
  const { services, user } = await renderAppWithSam();
  await openTab(user, 'Settings');
  await pressButton(user, 'Download all');
  await relaunchApp(services);
  const getManifest = jest.spyOn(services.contentSource, 'getManifest');

  await startSessionFor(user, ['Sam']);

  expect(await screen.findByRole('button', { name: 'Replay' })).toBeOnTheScreen();
  expect(getManifest).not.toHaveBeenCalled();
});

it.each([
  ['failure', /could not reach the audio server/],
  ['bad-checksum', /arrived damaged/],
] as const)('explains a failure in mode %s', async (mode, cause) => {
  await startSessionInMode(mode);

  expect(screen.getByRole('alert')).toHaveTextContent('Download failed, try again');
  expect(screen.getByText(cause)).toBeOnTheScreen();
});

it('starts the session after a successful Try again', async () => {
  const { services, user } = await startSessionInMode('failure');
  services.contentSource.mode = 'ok';

  await pressButton(user, 'Try again');

  expect(await screen.findByRole('button', { name: 'Replay' })).toBeOnTheScreen();
});

it('can run with spoken directions off after a failure', async () => {
  const { services, user } = await startSessionInMode('failure');

  await pressButton(user, 'Run with spoken directions off');

  expect(await screen.findByTestId('scene')).toBeOnTheScreen();
  expect(services.audioPlayer.speeches).toEqual([]);
});

it('can run with speech and without noise when only the loop failed', async () => {
  const { services, user } = await renderAppWithSam({ noiseLevel: 40 });
  const { getAudio } = services.contentSource;
  services.contentSource.getAudio = (clip, signal, onProgress) =>
    isNoiseAudioKey(clip.audioKey) ? waitForAbort(signal) : getAudio(clip, signal, onProgress);
  await startSessionFor(user, ['Sam']);
  await advanceTime(3 * REQUEST_TIMEOUT_MS);

  await pressButton(user, 'Run without noise');
  await screen.findByRole('button', { name: 'Replay' });

  expect(services.audioPlayer).toMatchObject({ speeches: [{ isOpen: true }], noises: [] });
});
