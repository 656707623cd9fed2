import compact from 'lodash/compact';
import kebabCase from 'lodash/kebabCase';

import { getInitials } from '../../students/student-name';
import { type DateRange, formatDateRange, getSessionsRange } from '../date-range';
import type { ProgressReport } from '../progress-report';
import { createProgressParagraph } from '../progress-text';
import type { SessionReport } from '../session-report';
import { createProgressHtml } from './progress-html';
import { createSessionText } from './session-text';
import { createTrialsCsv } from './trials-csv';

export const EXPORT_FORMATS = ['pdf', 'csv'] as const;

export type ExportFormat = (typeof EXPORT_FORMATS)[number];

/** Everything that leaves the device. The `content` of a PDF is the HTML to print. */
export type ReportExport = {
  subject: string;
  body: string;
  fileName: string;
  format: ExportFormat;
  content: string;
};

/** Returns the name, or initials such as "S.L.". An export learns nothing else about the student. */
export function getStudentLabel(name: string, usesInitials: boolean): string {
  return usesInitials ? Array.from(getInitials(name), (initial) => `${initial}.`).join('') : name;
}

export function createSessionExport(report: SessionReport, studentLabel: string): ReportExport {
  const range = getSessionsRange([report.summary]);
  return {
    subject: `Fennlo session: ${studentLabel}, ${formatDateRange(range)}`,
    body: createSessionText(report, studentLabel),
    fileName: createFileName(studentLabel, range, 'csv'),
    format: 'csv',
    content: createTrialsCsv(
      { summaries: [report.summary], records: [report.record] },
      studentLabel,
    ),
  };
}

export function createProgressExport(
  report: ProgressReport,
  studentLabel: string,
  format: ExportFormat,
): ReportExport {
  const createContent = format === 'pdf' ? createProgressHtml : createTrialsCsv;
  return {
    subject: `Fennlo progress report: ${studentLabel}, ${formatDateRange(report.range)}`,
    body: createProgressParagraph(report, studentLabel),
    fileName: createFileName(studentLabel, report.range, format),
    format,
    content: createContent(report, studentLabel),
  };
}

/** `kebabCase` drops all ASCII punctuation, and with it every character that a path reserves. */
function createFileName(
  studentLabel: string,
  { startDate, endDate }: DateRange,
  format: ExportFormat,
): string {
  const dates = startDate === endDate ? startDate : `${startDate}-to-${endDate}`;
  return `${compact(['fennlo', kebabCase(studentLabel), dates]).join('-')}.${format}`;
}
