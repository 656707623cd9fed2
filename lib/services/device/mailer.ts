import { composeAsync, isAvailableAsync } from 'expo-mail-composer';

import type { Mailer } from '../mailer';
import { getFile } from './file-store';

export const mailer: Mailer = {
  isAvailable: () => isAvailableAsync(),
  async composeMail({ subject, body, attachments }) {
    await composeAsync({
      subject,
      body,
      attachments: attachments.map((location) => getFile(location).uri),
    });
  },
};
