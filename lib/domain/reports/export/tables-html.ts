import { colors } from '@/constants/colors';

import type { SessionSummary } from '../../progress/session-summary';
import { formatScore } from '../../scoring/result-counts';
import { formatDate } from '../../text/format-date';
import type { Bar } from '../bars';
import { formatSessionConditions, formatSessionTitle } from '../format-conditions';
import { describeExclusions, formatGoal, formatGoalStatus } from '../format-goal';
import type { GoalResult } from '../goal-progress';
import type { GoalReport } from '../progress-report';
import { html, type Html } from './html';

export function renderBars(bars: Bar[]): Html {
  const rows = bars.map(
    ({ label, description, fraction, value, detail }) =>
      html`<tr>
        <th scope="row">${label} <span class="note">${description}</span></th>
        <td>
          <svg class="bar" aria-hidden="true">
            <rect width="100%" height="8" rx="4" fill="${colors.background}" />
            <rect width="${100 * fraction}%" height="8" rx="4" fill="${colors.primary}" />
          </svg>
        </td>
        <td class="score"><strong>${value}</strong> (${detail})</td>
      </tr>`,
  );
  return html`<table class="bars">
    ${rows}
  </table>`;
}

export function renderGoalsTable(goals: GoalReport[]): Html {
  const rows = goals.map(
    ({ goal, progress }) =>
      html`<tr>
        <th scope="row">
          ${formatGoal(goal)}
          <p class="note">${describeExclusions(goal, progress)}</p>
        </th>
        ${[progress.baseline, progress.current].map(renderGoalResult)}
        <td class="score ${progress.metAt && 'met'}">${formatGoalStatus(goal, progress)}</td>
      </tr>`,
  );
  return html`<table>
    <thead>
      <tr>
        <th>Goal</th>
        <th>Baseline</th>
        <th>Current</th>
        <th class="score">Status</th>
      </tr>
    </thead>
    <tbody>
      ${rows}
    </tbody>
  </table>`;
}

function renderGoalResult(result: GoalResult | null): Html {
  if (!result) return html`<td>—</td>`;
  return html`<td class="nowrap">
    ${formatScore(result.counts)}
    <p class="note">${formatDate(result.startedAt)}</p>
  </td>`;
}

export function renderSessionsTable(summaries: SessionSummary[]): Html {
  const rows = summaries.map(
    (summary) =>
      html`<tr>
        <td class="nowrap">${formatDate(summary.startedAt)}</td>
        <td class="nowrap">${formatSessionTitle(summary)}</td>
        <td>${formatSessionConditions(summary)}</td>
        <td class="score">${formatScore(summary.counts)}</td>
      </tr>`,
  );
  return html`<table>
    <thead>
      <tr>
        <th>Date</th>
        <th>Level</th>
        <th>Conditions</th>
        <th class="score">Correct</th>
      </tr>
    </thead>
    <tbody>
      ${rows}
    </tbody>
  </table>`;
}
