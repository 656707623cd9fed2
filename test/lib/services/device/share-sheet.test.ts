import { shareAsync } from 'expo-sharing';

import { shareSheet } from '@/lib/services/device/share-sheet';
import { Paths, setUpAppDirectories } from '@/test/support/expo-mocks/expo-file-system';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () =>
  jest.requireActual('@/test/support/expo-mocks/expo-file-system'),
);

const LOCATION = { directory: 'cache', path: 'exports/results.csv' } as const;

setUpAppDirectories();

it('shares a file URI with its MIME type', async () => {
  await shareSheet.shareFile(LOCATION, 'text/csv');

  expect(shareAsync).toHaveBeenLastCalledWith(`${Paths.cache.uri}/exports/results.csv`, {
    mimeType: 'text/csv',
  });
});

it('rejects when Android is already showing a share sheet', async () => {
  jest.mocked(shareAsync).mockRejectedValueOnce(new Error('Another share request is in progress'));

  await expect(shareSheet.shareFile(LOCATION, 'text/csv')).rejects.toThrow('in progress');
});
