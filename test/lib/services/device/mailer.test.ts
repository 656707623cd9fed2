import { composeAsync, isAvailableAsync } from 'expo-mail-composer';

import { mailer } from '@/lib/services/device/mailer';
import { Paths, setUpAppDirectories } from '@/test/support/expo-mocks/expo-file-system';

jest.mock('expo-mail-composer', () => ({
  isAvailableAsync: jest.fn(),
  // Android returns this status even for a discarded draft.
  composeAsync: jest.fn(async () => ({ status: 'sent' })),
}));
jest.mock('expo-file-system', () =>
  jest.requireActual('@/test/support/expo-mocks/expo-file-system'),
);

const DRAFT = {
  subject: 'Results',
  body: '80% (8 of 10)',
  attachments: [{ directory: 'cache', path: 'exports/Zoë B.csv' } as const],
};

setUpAppDirectories();

it('is unavailable without a mail account', async () => {
  jest.mocked(isAvailableAsync).mockResolvedValue(false);

  expect(await mailer.isAvailable()).toBe(false);
});

it('opens a plain-text draft with each attachment as a file URI', async () => {
  await mailer.composeMail(DRAFT);

  expect(composeAsync).toHaveBeenLastCalledWith({
    subject: 'Results',
    body: '80% (8 of 10)',
    attachments: [`${Paths.cache.uri}/exports/Zo%C3%AB%20B.csv`],
  });
});

it('never reports that a draft was sent', async () => {
  await expect(mailer.composeMail(DRAFT)).resolves.toBeUndefined();
});
