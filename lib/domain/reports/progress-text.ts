import compact from 'lodash/compact';
import findLast from 'lodash/findLast';
import lowerFirst from 'lodash/lowerFirst';

import { MARKER_KEY } from './chart';
import { formatDateRange } from './date-range';
import { formatNumberRange, formatSupportsClause, formatUnassisted } from './format-conditions';
import { listPatternSentences } from './format-errors';
import { formatGoal, formatGoalResult, formatGoalStatus } from './format-goal';
import type { GoalProgress } from './goal-progress';
import type { CategoryReport, ProgressReport, Totals } from './progress-report';
import { CATEGORIES } from '../catalog/categories';
import { formatCounts, formatPercent, formatScore, getScoredCount } from '../scoring/result-counts';
import { formatSupports } from '../scoring/supports';
import { formatCount } from '../text/format-count';

export const SNR_CHART_NOTE = `Where adaptive noise ended in each session. Lower is harder: at 0 dB the noise is as loud as the speech. ${MARKER_KEY}`;

/** Returns a factual paragraph for an IEP. It states counts and draws no conclusion. */
export function createProgressParagraph(report: ProgressReport, studentLabel: string): string {
  const { range, totals } = report;
  const period = `${range.startDate === range.endDate ? 'On' : 'From'} ${formatDateRange(range)}`;
  const sessions = formatCount(totals.sessionCount, 'practice session');
  const resultSentences =
    getScoredCount(totals.counts) === 0
      ? [`${period}, ${studentLabel} had ${sessions} and no scored trials.`]
      : [
          `${period}, ${studentLabel} followed spoken directions with ${formatPercent(totals.counts)} accuracy (${formatCounts(totals.counts)}) in ${sessions}.`,
          describeSupports(totals),
          `${formatUnassisted(totals)}.`,
          ...report.categories.map(describeCategory),
        ];
  const goalSentences = report.goals?.map(describeGoal) ?? ['The goals could not be read.'];
  return compact([...resultSentences, ...goalSentences, describeUnreadableSessions(report)]).join(
    ' ',
  );
}

function describeCategory({ categoryId, levels, totals, errorPatterns }: CategoryReport): string {
  const levelRange = formatNumberRange(levels[0].level, levels[levels.length - 1].level);
  const noun = levels.length === 1 ? 'level' : 'levels';
  const pass = findLast(levels, 'pass')?.pass;
  const passClause = pass
    ? `, and the highest level passed was ${pass.level} ${formatSupportsClause(pass)}`
    : '';
  return [
    `At ${CATEGORIES[categoryId].title} ${noun} ${levelRange}, accuracy was ${formatScore(totals.counts)}${passClause}.`,
    ...listPatternSentences(errorPatterns).map((sentence) => `In this category, ${sentence}`),
  ].join(' ');
}

function describeGoal(progress: GoalProgress): string {
  const { goal, baseline, current } = progress;
  return compact<string>([
    `The goal “${formatGoal(goal)}” was ${lowerFirst(formatGoalStatus(progress))}.`,
    baseline && `Its baseline was ${formatGoalResult(baseline)}.`,
    current && current !== baseline && `Its latest result was ${formatGoalResult(current)}.`,
  ]).join(' ');
}

export function describeSupports({ supports }: Totals): string | null {
  return supports.length > 0 ? `Supports used: ${formatSupports(supports).toLowerCase()}.` : null;
}

export function describeUnreadableSessions({ unreadableSummaries }: ProgressReport): string | null {
  if (unreadableSummaries.length === 0) return null;
  const sessions = formatCount(unreadableSummaries.length, 'session');
  return `The trials of ${sessions} could not be read. Saved scores still count in totals, charts and goals, but those trials are missing from concepts, noise, error patterns and the CSV.`;
}

export function describePlacementSessions({ placementCount }: ProgressReport): string | null {
  if (placementCount === 0) return null;
  return `${formatCount(placementCount, 'starting point')} from “Find my level” not counted.`;
}
