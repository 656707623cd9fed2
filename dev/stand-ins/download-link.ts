import type { FileLocation } from '@/lib/services/file-store';

import { getFileName, readBlob } from './browser-file-store';

export async function createDownloadLink(location: FileLocation): Promise<HTMLAnchorElement> {
  const blob = await readBlob(location);
  // The printer's stand-in stores HTML under a PDF's name.
  const fileName = getFileName(location.path) + (blob.type === 'text/html' ? '.html' : '');
  return Object.assign(document.createElement('a'), {
    href: URL.createObjectURL(blob),
    download: fileName,
    textContent: fileName,
  });
}
