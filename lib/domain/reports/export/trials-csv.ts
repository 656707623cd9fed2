import dayjs from 'dayjs';
import Papa from 'papaparse';

import { CATEGORIES } from '../../catalog/categories';
import { getSnrDb, NOISE_TYPE_LABELS } from '../../noise/noise-level';
import type { SessionSummary } from '../../progress/session-summary';
import type { PlanMode, SessionRecord } from '../../records/session';
import type { Trial } from '../../records/trial';
import { countResults, getScoredCount, type ResultCounts } from '../../scoring/result-counts';
import { countUnassistedResults } from '../../scoring/supports';
import { getLocalDate } from '../date-range';
import { PLACEMENT_LABEL, UNREADABLE_LABEL } from '../format-conditions';
import { ERROR_KIND_LABELS, formatAttributes, UNCLASSIFIED_LABEL } from '../format-errors';
import { RESULT_LABELS } from '../format-trial';

type CsvValue = string | number | null;

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Papa Parse's default pattern misses a formula that contains a line break. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

const SESSION_COLUMNS: Record<string, (summary: SessionSummary) => CsvValue> = {
  Date: ({ startedAt }) => getLocalDate(startedAt),
  'Start time': ({ startedAt }) => dayjs(startedAt).format('HH:mm:ss'),
  'Session type': ({ mode }) => (mode === 'placement' ? PLACEMENT_LABEL : 'Practice'),
  Category: ({ categoryId }) => CATEGORIES[categoryId].title,
};

const TRIAL_COLUMNS: Record<string, (trial: Trial, record: SessionRecord) => CsvValue> = {
  Level: ({ level }) => level,
  Direction: ({ text }) => text,
  Tapped: ({ tappedLabels }) => tappedLabels.join('; '),
  Result: ({ result }) => RESULT_LABELS[result],
  Score: (trial, { plan }) => getScoreCell(countResults([trial]), plan.mode),
  'Unassisted score': (trial, { plan }) => getScoreCell(countUnassistedResults([trial]), plan.mode),
  'Error type': getErrorTypeCell,
  'Differed in': ({ errorClassification: error }) => error && formatAttributes(error.attributes),
  Concepts: ({ concepts }) => concepts.join('; '),
  'Scored by': ({ scoredBy }) => scoredBy,
  'Live voice': ({ readAloud }, { session }) =>
    formatBoolean(readAloud ?? !session.spokenDirections),
  Highlights: ({ highlighted }) => formatBoolean(highlighted),
  'Text shown': ({ textShown }) => formatBoolean(textShown),
  Replays: ({ replays }) => replays,
  'Noise type': ({ noiseLevel }, { session }) =>
    noiseLevel > 0 ? NOISE_TYPE_LABELS[session.noiseType] : 'Quiet',
  'Noise level': ({ noiseLevel }) => noiseLevel,
  'Nominal SNR (dB)': ({ noiseLevel }) => (noiseLevel > 0 ? getSnrDb(noiseLevel) : null),
  'Adaptive noise': ({ adaptiveNoise }) => formatBoolean(adaptiveNoise),
  'Wait before answering (s)': ({ responseDelaySeconds }) => responseDelaySeconds,
};

const HEADER = ['Student', ...Object.keys(SESSION_COLUMNS), 'Trial', ...Object.keys(TRIAL_COLUMNS)];

const UNREADABLE_CELLS = Object.keys(TRIAL_COLUMNS).map((column) =>
  column === 'Result' ? UNREADABLE_LABEL : null,
);

function formatBoolean(value: boolean): string {
  return value ? 'Yes' : 'No';
}

function getErrorTypeCell({ result, errorClassification }: Trial): CsvValue {
  if (result !== 'incorrect') return null;
  return errorClassification ? ERROR_KIND_LABELS[errorClassification.kind] : UNCLASSIFIED_LABEL;
}

/** 1, 0 or empty, so that a spreadsheet's AVERAGE of the column equals the report's total. */
function getScoreCell(counts: ResultCounts, mode: PlanMode): CsvValue {
  return mode === 'placement' || getScoredCount(counts) === 0 ? null : counts.correct;
}

/** Writes one row a trial, and one marked row for each of `summaries` that has no record. */
export function createTrialsCsv(
  { summaries, records }: { summaries: SessionSummary[]; records: SessionRecord[] },
  studentLabel: string,
): string {
  const recordsById = new Map(records.map((record) => [record.session.id, record]));
  const sessionColumns = Object.values(SESSION_COLUMNS);
  const trialColumns = Object.values(TRIAL_COLUMNS);
  const rows = summaries.flatMap((summary): CsvValue[][] => {
    const sessionCells = [studentLabel, ...sessionColumns.map((getCell) => getCell(summary))];
    const record = recordsById.get(summary.sessionId);
    if (!record) return [[...sessionCells, null, ...UNREADABLE_CELLS]];
    return record.trials.map((trial, index) => [
      ...sessionCells,
      index + 1,
      ...trialColumns.map((getCell) => getCell(trial, record)),
    ]);
  });
  return BYTE_ORDER_MARK + Papa.unparse([HEADER, ...rows], { escapeFormulae: FORMULA_PATTERN });
}
