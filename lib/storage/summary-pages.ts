import { summarizeSession } from '@/lib/domain/progress/session-summary';

import type { HistoryPage } from './history-pages';
import type { SummaryRow } from './record-schemas';
import { getSummariesKey, listPageIndexes } from './storage-keys';
import type { ValueStore } from './value-store';

/** About 450 KB. A page with fewer rows, even none, is the student's last page. */
const ROWS_PER_PAGE = 1000;

export function summarizeHistoryPage({ records, pageIndex }: HistoryPage): SummaryRow[] {
  return records.map((record) => ({
    summary: summarizeSession(record),
    historyPageIndex: pageIndex,
  }));
}

/** Returns null when a page is absent or unreadable. */
export async function readSummaryPages(
  store: ValueStore,
  studentId: string,
): Promise<SummaryRow[] | null> {
  const rows: SummaryRow[] = [];
  for (let pageIndex = 0; ; pageIndex += 1) {
    const { value: pageRows } = await store.peekValue(getSummariesKey(studentId, pageIndex));
    if (!pageRows) return null;
    rows.push(...pageRows);
    if (pageRows.length < ROWS_PER_PAGE) return rows;
  }
}

export async function writeSummaryPages(
  store: ValueStore,
  studentId: string,
  rows: SummaryRow[],
): Promise<void> {
  const pageCount = Math.floor(rows.length / ROWS_PER_PAGE) + 1;
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
    const pageRows = rows.slice(pageIndex * ROWS_PER_PAGE, (pageIndex + 1) * ROWS_PER_PAGE);
    await store.writeValue(getSummariesKey(studentId, pageIndex), pageRows);
  }
  for (const pageIndex of listPageIndexes(await store.listKeyNames(), 'summaries', studentId)) {
    if (pageIndex >= pageCount) await store.removeValue(getSummariesKey(studentId, pageIndex).name);
  }
}
