import { useState } from 'react';

import { getStudentLabel, type ReportExport } from '@/lib/domain/reports/export/report-export';
import {
  type ExportChannel,
  type ExportOutcome,
  exportReport,
} from '@/lib/store/reports/export-thunks';

import { useSettings } from './use-settings';
import { useAppDispatch } from './use-store';

type ReportExporter = {
  pendingChannel: ExportChannel | null;
  outcome: ExportOutcome | null;
  startExport: (channel: ExportChannel) => Promise<void>;
};

export function useReportExport(
  studentName: string,
  createExport: (studentLabel: string) => ReportExport,
): ReportExporter {
  const dispatch = useAppDispatch();
  const [{ initialsInExports }] = useSettings();
  const [pendingChannel, setPendingChannel] = useState<ExportChannel | null>(null);
  const [outcome, setOutcome] = useState<ExportOutcome | null>(null);

  async function startExport(channel: ExportChannel): Promise<void> {
    const studentLabel = getStudentLabel(studentName, initialsInExports);
    setPendingChannel(channel);
    setOutcome(await dispatch(exportReport(() => createExport(studentLabel), channel)));
    setPendingChannel(null);
  }

  return { pendingChannel, outcome, startExport };
}
