import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { FAKE_RESPONSE_DELAY_MS, getFakeManifest } from '@/dev/stand-ins/fake-content-source';
import { openTab, pressButton, startSessionFor } from '@/test/support/app-actions';
import { createStudent } from '@/test/support/factories';
import { createFakeServices } from '@/test/support/fake-services';
import { advanceTime, relaunchApp, renderApp } from '@/test/support/render-app';

/** The clips of Basic level 1 and the loops. */
const { clips } = getFakeManifest();
const CLIPS = [...clips.slice(0, 30), ...clips.slice(-4)];

async function openSettings() {
  const services = createFakeServices();
  const getManifest = jest
    .spyOn(services.contentSource, 'getManifest')
    .mockResolvedValue({ contentVersion: 'version-1', clips: CLIPS });
  const { user } = await renderApp({ services, students: [createStudent({ name: 'Sam' })] });
  await openTab(user, 'Settings');
  return { services, user, getManifest };
}

async function startSlowDownload() {
  const { services, user } = await openSettings();
  services.contentSource.mode = 'delay';
  await pressButton(user, 'Download all');
  await advanceTime(1.5 * FAKE_RESPONSE_DELAY_MS);
  return { services, user };
}

it('shows the size of the download before it starts', async () => {
  await openSettings();

  expect(screen.getByText('34 clips (88 KB) to download')).toBeOnTheScreen();
});

it('shows the size of a completed download', async () => {
  const { user } = await openSettings();
  await pressButton(user, 'Download all');

  expect(screen.getByText('34 clips (88 KB) saved')).toBeOnTheScreen();
});

it('announces a completed download to a screen reader', async () => {
  const { user } = await openSettings();
  await pressButton(user, 'Download all');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'All audio downloaded',
  );
});

it('shows the progress of a download', async () => {
  await startSlowDownload();

  expect(screen.getByRole('progressbar', { name: 'Audio download' })).toHaveAccessibilityValue({
    now: 24,
  });
});

it('keeps the clips that arrived before Cancel', async () => {
  const { user } = await startSlowDownload();
  await pressButton(user, 'Cancel');
  await advanceTime(5 * FAKE_RESPONSE_DELAY_MS);

  expect(screen.getByText('8 clips (22 KB) saved')).toBeOnTheScreen();
});

it('shows no error after Cancel', async () => {
  const { user } = await startSlowDownload();
  await pressButton(user, 'Cancel');

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

it('continues to download after the operator leaves Settings and starts a session', async () => {
  const { services, user } = await startSlowDownload();
  await openTab(user, 'Students');
  await startSessionFor(user, ['Sam']);
  await advanceTime(3 * FAKE_RESPONSE_DELAY_MS);
  await screen.findByRole('button', { name: 'Replay' });
  expect(services.fileStore.files.size).toBeLessThan(CLIPS.length);

  await advanceTime(6 * FAKE_RESPONSE_DELAY_MS);

  expect(services.fileStore.files.size).toBe(CLIPS.length);
});

it('explains a full disk', async () => {
  const { services, user } = await openSettings();
  services.fileStore.isDiskFull = true;
  await pressButton(user, 'Download all');

  expect(screen.getByRole('alert')).toHaveTextContent('Download failed, try again');
  expect(screen.getByText(/Free up some storage space/)).toBeOnTheScreen();
});

it('shows a completed download without a network', async () => {
  const { services, user, getManifest } = await openSettings();
  await pressButton(user, 'Download all');
  getManifest.mockRestore();
  services.contentSource.mode = 'failure';

  await relaunchApp(services);
  await openTab(user, 'Settings');

  expect(screen.getByText('All audio downloaded')).toBeOnTheScreen();
});

it('finds a new content version when Settings opens again', async () => {
  const { user, getManifest } = await openSettings();
  await pressButton(user, 'Download all');
  await openTab(user, 'Students');
  getManifest.mockResolvedValue({ contentVersion: 'version-2', clips: [...CLIPS, clips[30]] });

  await openTab(user, 'Settings');

  expect(screen.getByText('Audio update available')).toBeOnTheScreen();
});

it('removes the downloads after a confirmation', async () => {
  const { user } = await openSettings();
  await pressButton(user, 'Download all');

  await pressButton(user, 'Remove downloads');
  await pressButton(user, 'Remove');

  expect(screen.getByText('No audio downloaded')).toBeOnTheScreen();
});

it('keeps the downloads when the removal is canceled', async () => {
  const { services, user } = await openSettings();
  await pressButton(user, 'Download all');

  await pressButton(user, 'Remove downloads');
  await pressButton(user, 'Cancel');

  expect(services.fileStore.files.size).toBe(CLIPS.length);
});
