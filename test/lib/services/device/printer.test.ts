import { printToFileAsync } from 'expo-print';

import { getFile } from '@/lib/services/device/file-store';
import { printer } from '@/lib/services/device/printer';
import { File, Paths, setUpAppDirectories } from '@/test/support/expo-mocks/expo-file-system';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-file-system', () =>
  jest.requireActual('@/test/support/expo-mocks/expo-file-system'),
);

const HTML = '<h1>Sam</h1>';
const DESTINATION = { directory: 'cache', path: 'exports/report.pdf' } as const;

/** expo-print chooses its own output path. */
function getPrintOutput() {
  return new File(Paths.cache, 'generated.pdf');
}

setUpAppDirectories();

beforeEach(() => {
  jest.mocked(printToFileAsync).mockImplementation(async ({ html }) => {
    await getPrintOutput().write(html);
    return { uri: getPrintOutput().uri, numberOfPages: 1 };
  });
});

it('writes the printed document to the destination', async () => {
  await printer.printToPdf(HTML, DESTINATION);

  expect(await getFile(DESTINATION).text()).toBe(HTML);
});

it('leaves no other copy', async () => {
  await printer.printToPdf(HTML, DESTINATION);

  expect(getPrintOutput().exists).toBe(false);
});

it('leaves no copy when the move fails', async () => {
  jest.spyOn(File.prototype, 'move').mockRejectedValueOnce(new Error('ENOSPC'));

  await expect(printer.printToPdf(HTML, DESTINATION)).rejects.toThrow('ENOSPC');
  expect(getPrintOutput().exists).toBe(false);
});
