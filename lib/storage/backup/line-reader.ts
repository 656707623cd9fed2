import type { PickedFile } from '@/lib/services/document-picker';

import { BackupError } from './backup-error';
import { MAX_LINE_BYTES } from './backup-format';
import { reportProgress, type TaskMonitor } from './task-monitor';

const CHUNK_BYTES = 256 * 1024;
/** In UTF-8 this byte is never part of another character, so lines can be split before decoding. */
const LINE_FEED = 0x0a;

export type Line = { text: string; lineNumber: number; hasLineFeed: boolean };

/** Returns the next line that is not blank, or null at the end of the file. */
export type ReadLine = () => Promise<Line | null>;

/** Holds at most one line and one chunk in memory. */
export function createLineReader(file: PickedFile, monitor: TaskMonitor): ReadLine {
  // The decoder drops a byte order mark.
  const decoder = new TextDecoder('utf-8', { fatal: true });
  let buffer = new Uint8Array(0);
  let offset = 0;
  let isAtEnd = false;
  let lineNumber = 0;

  async function readChunk(): Promise<void> {
    reportProgress(monitor, offset / Math.max(file.byteCount, 1));
    const chunk = await file.readBytes(offset, CHUNK_BYTES);
    const extendedBuffer = new Uint8Array(buffer.length + chunk.length);
    extendedBuffer.set(buffer);
    extendedBuffer.set(chunk, buffer.length);
    buffer = extendedBuffer;
    offset += chunk.length;
    isAtEnd = chunk.length < CHUNK_BYTES;
  }

  function decodeLine(bytes: Uint8Array, hasLineFeed: boolean): string {
    try {
      // `stream` tolerates a last line that was cut within a character, which is a truncation.
      return decoder.decode(bytes, { stream: !hasLineFeed });
    } catch {
      throw new BackupError('notUtf8', lineNumber);
    }
  }

  return async () => {
    while (buffer.length > 0 || !isAtEnd) {
      const lineFeedIndex = buffer.indexOf(LINE_FEED);
      const hasLineFeed = lineFeedIndex !== -1;
      const lineLength = hasLineFeed ? lineFeedIndex : buffer.length;
      if (lineLength > MAX_LINE_BYTES) throw new BackupError('lineTooLong', lineNumber + 1);
      if (!hasLineFeed && !isAtEnd) {
        await readChunk();
        continue;
      }
      lineNumber += 1;
      const text = decodeLine(buffer.subarray(0, lineLength), hasLineFeed).trim();
      buffer = buffer.subarray(lineLength + 1);
      if (text !== '') return { text, lineNumber, hasLineFeed };
    }
    return null;
  };
}
