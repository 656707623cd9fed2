import type { ExportFormat, ReportExport } from '@/lib/domain/reports/export/report-export';
import type { FileLocation } from '@/lib/services/file-store';
import type { Services } from '@/lib/services/services';
import { deleteExportFiles, getExportLocation } from '@/lib/storage/export-files';

import type { AppThunk } from '../store';

export type ExportChannel = 'mail' | 'shareSheet';

/** `opened` says nothing about sending, which neither the composer nor the share sheet confirms. */
export type ExportOutcome = 'opened' | 'mailUnavailable' | 'failed';

const MIME_TYPES: Record<ExportFormat, string> = { pdf: 'application/pdf', csv: 'text/csv' };

/** Calls `createExport` after an await, so that the busy state renders before a large export is built. */
export function exportReport(
  createExport: () => ReportExport,
  channel: ExportChannel,
): AppThunk<Promise<ExportOutcome>> {
  return async (_dispatch, _getState, services) => {
    const { mailer, shareSheet, fileStore, crashReporter } = services;
    try {
      if (channel === 'mail' && !(await mailer.isAvailable())) return 'mailUnavailable';
      await deleteExportFiles(fileStore);
      const reportExport = createExport();
      const { subject, body, format } = reportExport;
      const location = await writeExportFile(reportExport, services);
      if (channel === 'mail') await mailer.composeMail({ subject, body, attachments: [location] });
      else await shareSheet.shareFile(location, MIME_TYPES[format]);
      return 'opened';
    } catch (error) {
      crashReporter.reportError(error);
      return 'failed';
    }
  };
}

/** The file stays until the next export or launch, since an Android mail app reads it later. */
async function writeExportFile(
  { fileName, format, content }: ReportExport,
  { fileStore, printer }: Services,
): Promise<FileLocation> {
  const location = getExportLocation(fileName);
  if (format === 'pdf') await printer.printToPdf(content, location);
  else await fileStore.writeFile(location, content);
  return location;
}
