import type { FileLocation } from './file-store';

export type MailDraft = { subject: string; body: string; attachments: FileLocation[] };

export type Mailer = {
  isAvailable(): Promise<boolean>;
  /** Opens the device's composer. Android cannot tell whether the draft was sent, so there is no result. */
  composeMail(draft: MailDraft): Promise<void>;
};
