import type { Mailer } from '@/lib/services/mailer';

import { createDownloadLink } from './download-link';

function createTextElement(tagName: 'h3' | 'p' | 'button', textContent: string): HTMLElement {
  return Object.assign(document.createElement(tagName), { textContent });
}

/** Shows the draft in a dialog, with a download link for each attachment. */
export const browserMailer: Mailer = {
  isAvailable: async () => true,
  async composeMail({ subject, body, attachments }) {
    const links = await Promise.all(attachments.map(createDownloadLink));
    const closeButton = createTextElement('button', 'Close draft');
    const dialog = document.createElement('dialog');
    dialog.ariaLabel = 'Mail draft';
    dialog.style.cssText = 'display: grid; gap: 8px; font: 14px sans-serif; white-space: pre-wrap';
    dialog.append(
      createTextElement('h3', subject),
      createTextElement('p', body),
      ...links,
      closeButton,
    );
    closeButton.addEventListener('click', () => dialog.close());

    document.body.append(dialog);
    dialog.showModal();
    await new Promise((resolve) => dialog.addEventListener('close', resolve));
    dialog.remove();
  },
};
