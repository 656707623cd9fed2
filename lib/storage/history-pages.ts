import { z } from 'zod/v3';

import type { SessionRecord } from '@/lib/domain/records/session';

import { sessionRecordSchema } from './record-schemas';
import { getHistoryKey, listPageIndexes } from './storage-keys';
import { isUnreadable, type ValueStore } from './value-store';

/** In UTF-16 code units: about 500 trials, and at most 900 KB as UTF-8. */
const MAX_PAGE_LENGTH = 300_000;

/** Finds the sessions of a page without the cost of validating their trials. */
const sessionIdsSchema = z.array(z.object({ session: z.object({ id: z.string() }) }));

export type HistoryPage = {
  pageIndex: number;
  records: SessionRecord[];
  /** True when the stored page holds, or may hold, records that are missing from `records`. */
  isCorrupt: boolean;
};

function listValidRecords(json: unknown): SessionRecord[] {
  if (!Array.isArray(json)) return [];
  return json.flatMap((entry) => sessionRecordSchema.safeParse(entry).data ?? []);
}

export async function readHistoryPage(
  store: ValueStore,
  studentId: string,
  pageIndex: number,
): Promise<HistoryPage> {
  const result = await store.readValue(getHistoryKey(studentId, pageIndex));
  const records = result.status === 'invalid' ? listValidRecords(result.json) : result.value;
  return { pageIndex, records: records ?? [], isCorrupt: isUnreadable(result) };
}

export async function listHistoryPageIndexes(
  store: ValueStore,
  studentId: string,
): Promise<number[]> {
  return listPageIndexes(await store.listKeyNames(), 'history', studentId);
}

/** Returns the pages that change when `records` follow `lastPage`. A corrupt page is not extended. */
function paginateRecords(lastPage: HistoryPage, records: SessionRecord[]): HistoryPage[] {
  const changedPages = new Set<HistoryPage>();
  let page = { ...lastPage, records: [...lastPage.records] };
  let pageLength = JSON.stringify(page.records).length;
  for (const record of records) {
    const recordLength = JSON.stringify([record]).length;
    const isFull = page.records.length > 0 && pageLength + recordLength > MAX_PAGE_LENGTH;
    if (isFull || page.isCorrupt) {
      page = { pageIndex: page.pageIndex + 1, records: [], isCorrupt: false };
      pageLength = 0;
    }
    page.records.push(record);
    pageLength += recordLength;
    changedPages.add(page);
  }
  return [...changedPages];
}

/** Returns the pages that it wrote. */
export async function appendToHistory(
  store: ValueStore,
  studentId: string,
  records: SessionRecord[],
): Promise<HistoryPage[]> {
  const pageIndexes = await listHistoryPageIndexes(store, studentId);
  const lastPage = await readHistoryPage(store, studentId, pageIndexes.at(-1) ?? 0);
  const pages = paginateRecords(lastPage, records);
  for (const page of pages) {
    await store.writeValue(getHistoryKey(studentId, page.pageIndex), page.records);
  }
  return pages;
}

export function omitSession(records: SessionRecord[], sessionId: string): SessionRecord[] {
  return records.filter((record) => record.session.id !== sessionId);
}

/** Writes nothing when the page lacks the session or is unreadable. */
export async function removeFromHistoryPage(
  store: ValueStore,
  studentId: string,
  pageIndex: number,
  sessionId: string,
): Promise<void> {
  const historyKey = getHistoryKey(studentId, pageIndex);
  const { value: entries } = await store.peekValue({ ...historyKey, schema: sessionIdsSchema });
  if (!entries?.some(({ session }) => session.id === sessionId)) return;
  const { value: records } = await store.readValue(historyKey);
  if (records) await store.writeValue(historyKey, omitSession(records, sessionId));
}
