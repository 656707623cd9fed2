import type { FileLocation } from './file-store';

/** The printer applies this margin on iOS. On Android the HTML must set it in an `@page` rule. */
export const PAGE_MARGIN_POINTS = 36;

export type Printer = {
  /** Writes `html` as a US Letter PDF to `destination`, and leaves no other copy. */
  printToPdf(html: string, destination: FileLocation): Promise<void>;
};
