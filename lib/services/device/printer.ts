import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { PAGE_MARGIN_POINTS } from '@/constants/print';

import type { Printer } from '../printer';
import { deleteIfPresent, moveToLocation } from './file-store';

const IOS_MARGINS = {
  top: PAGE_MARGIN_POINTS,
  right: PAGE_MARGIN_POINTS,
  bottom: PAGE_MARGIN_POINTS,
  left: PAGE_MARGIN_POINTS,
};

export const printer: Printer = {
  async printToPdf(html, destination) {
    const { uri } = await printToFileAsync({ html, margins: IOS_MARGINS });
    try {
      await moveToLocation(new File(uri), destination);
    } finally {
      deleteIfPresent(new File(uri));
    }
  },
};
