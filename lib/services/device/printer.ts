import { printToFileAsync } from 'expo-print';

import { PAGE_MARGIN_POINTS } from '@/constants/print';

import type { Printer } from '../printer';
import { importFile } from './file-store';

const IOS_MARGINS = {
  top: PAGE_MARGIN_POINTS,
  right: PAGE_MARGIN_POINTS,
  bottom: PAGE_MARGIN_POINTS,
  left: PAGE_MARGIN_POINTS,
};

export const printer: Printer = {
  async printToPdf(html, destination) {
    const { uri } = await printToFileAsync({ html, margins: IOS_MARGINS });
    await importFile(uri, destination);
  },
};
