import compact from 'lodash/compact';

import type { Trial } from '../../records/trial';
import { formatScore } from '../../scoring/result-counts';
import { formatUnassisted } from '../format-conditions';
import { describeErrorPatterns, listErrorNotes } from '../format-errors';
import { formatTaps, formatTrialConditions, formatTrialResult } from '../format-trial';
import { PLACEMENT_NOTE, type SessionReport } from '../session-report';

/** Returns the plain-text summary that is the body of a session's e-mail. */
export function createSessionText(report: SessionReport, studentLabel: string): string {
  const { summary, errorPatterns } = report;
  const sections = compact([
    [
      `Student: ${studentLabel}`,
      `Percent correct: ${formatScore(summary.counts)}`,
      formatUnassisted(summary),
    ],
    summary.mode === 'placement' && [PLACEMENT_NOTE],
    report.fields.map(({ label, value }) => `${label}: ${value}`),
    errorPatterns.missCount > 0 && [
      describeErrorPatterns(errorPatterns),
      ...listErrorNotes(errorPatterns),
    ],
    report.record.trials.map(formatTrial),
  ]);
  return sections.map((lines) => lines.join('\n')).join('\n\n');
}

function formatTrial(trial: Trial, index: number): string {
  const facts = [formatTrialResult(trial), formatTaps(trial), formatTrialConditions(trial)];
  return `${index + 1}. ${trial.text}\n   ${compact(facts).join(' · ')}`;
}
