import type { FileLocation } from './file-store';

export type Printer = {
  /** Writes `html` as a US Letter PDF to `destination`, and leaves no other copy. */
  printToPdf(html: string, destination: FileLocation): Promise<void>;
};
