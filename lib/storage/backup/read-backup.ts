import type { z } from 'zod/v3';

import type { Goal } from '@/lib/domain/records/progress';
import type { SessionRecord } from '@/lib/domain/records/session';
import type { PickedFile } from '@/lib/services/document-picker';

import { parseJson } from '../parse-json';
import type { StoredProfile } from '../student-records';
import { BackupError } from './backup-error';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  type BackupFooter,
  type BackupHeader,
  headerSchema,
  lineSchema,
  MAX_BACKUP_BYTES,
  signatureSchema,
} from './backup-format';
import { createLineReader, type Line, type ReadLine } from './line-reader';
import type { TaskMonitor } from './task-monitor';

/** In UTF-16 code units. A batch is held in memory, and rewrites its student's derived data. */
const MAX_BATCH_LENGTH = 5_000_000;

/** A student with some of their sessions. Their other sessions follow in further batches. */
export type StudentBatch = { student: StoredProfile; goals: Goal[]; records: SessionRecord[] };

type BatchHandler = (batch: StudentBatch) => Promise<void>;

function parseLine<Value>(schema: z.ZodType<Value>, line: Line): Value {
  const json = parseJson(line.text);
  if (json === undefined && !line.hasLineFeed) throw new BackupError('truncated');
  const parsed = schema.safeParse(json);
  if (parsed.success) return parsed.data;
  throw new BackupError('invalidLine', line.lineNumber, parsed.error.issues[0].path.join('.'));
}

function parseHeader(line: Line | null): BackupHeader {
  if (!line) throw new BackupError('empty');
  if (!line.text.includes(`"${BACKUP_FORMAT}"`)) throw new BackupError('foreign');
  if (line.text.includes('\r')) throw new BackupError('carriageReturns');
  const { data: signature } = signatureSchema.safeParse(parseJson(line.text));
  if (signature && signature.version > BACKUP_VERSION) throw new BackupError('newerVersion');
  return parseLine(headerSchema, line);
}

/** Reads up to and including the footer. */
async function readBatches(readLine: ReadLine, onBatch: BatchHandler): Promise<BackupFooter> {
  let batch: StudentBatch | undefined;
  let batchLength = 0;
  for (let recordCount = 0; ; recordCount += 1) {
    const line = await readLine();
    if (!line) throw new BackupError('truncated');
    const entry = parseLine(lineSchema, line);

    if (batch && (entry.type !== 'session' || batchLength > MAX_BATCH_LENGTH)) {
      await onBatch(batch);
      batch = { ...batch, records: [] };
      batchLength = 0;
    }
    if (entry.type === 'footer') {
      if (entry.recordCount !== recordCount) throw new BackupError('countMismatch');
      return entry;
    }
    if (entry.type === 'student') {
      batch = { student: entry.student, goals: entry.goals, records: [] };
    } else if (batch?.student.id === entry.record.plan.studentId) {
      batch.records.push(entry.record);
      batchLength += line.text.length;
    } else {
      throw new BackupError('invalidLine', line.lineNumber);
    }
  }
}

/** Validates the whole file, and passes its records to `onBatch` in file order as it goes. */
export async function readBackup(
  file: PickedFile,
  monitor: TaskMonitor,
  onBatch: BatchHandler,
): Promise<{ header: BackupHeader; footer: BackupFooter }> {
  if (file.byteCount > MAX_BACKUP_BYTES) throw new BackupError('fileTooLarge');
  const readLine = createLineReader(file, monitor);
  const header = parseHeader(await readLine());
  const footer = await readBatches(readLine, onBatch);
  const extraLine = await readLine();
  if (extraLine) throw new BackupError('invalidLine', extraLine.lineNumber);
  return { header, footer };
}
