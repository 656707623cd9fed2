import { colors } from '@/constants/colors';

import type { SessionSummary } from '../../progress/session-summary';
import { formatScore } from '../../scoring/result-counts';
import { formatDate } from '../../text/format-date';
import type { Bar } from '../bars';
import { formatSessionConditions, formatSessionTitle } from '../format-conditions';
import { describeGoalSessions, formatGoal, formatGoalStatus } from '../format-goal';
import type { GoalProgress, GoalResult } from '../goal-progress';
import { html, type Html } from './html';

function renderTable(columns: string[], rows: Html[]): Html {
  return html`<table>
    <thead>
      <tr>
        ${columns.map((column) => html`<th>${column}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${rows}
    </tbody>
  </table>`;
}

/** `heading` repeats when the bars continue on another page. */
export function renderBars(bars: Bar[], heading?: string): Html {
  const rows = bars.map(
    ({ label, description, fraction, value, detail }) =>
      html`<tr>
        <th scope="row">${label}</th>
        <td class="note">${description}</td>
        <td>
          <svg class="bar" aria-hidden="true">
            <rect width="100%" height="8" rx="4" fill="${colors.background}" />
            <rect width="${100 * fraction}%" height="8" rx="4" fill="${colors.primary}" />
          </svg>
        </td>
        <td class="nowrap"><strong>${value}</strong> (${detail})</td>
      </tr>`,
  );
  return html`<table class="bars">
    ${
      heading &&
      html`<thead>
        <tr>
          <th colspan="4">${heading}</th>
        </tr>
      </thead>`
    }
    <tbody>
      ${rows}
    </tbody>
  </table>`;
}

export function renderGoalsTable(goals: GoalProgress[]): Html {
  const rows = goals.map(
    (progress) =>
      html`<tr>
        <th scope="row">
          ${formatGoal(progress.goal)}
          <p class="note">${describeGoalSessions(progress)}</p>
        </th>
        ${[progress.baseline, progress.current].map(renderGoalResult)}
        <td class="nowrap ${progress.metAt && 'met'}">${formatGoalStatus(progress)}</td>
      </tr>`,
  );
  return renderTable(['Goal', 'Baseline', 'Current', 'Status'], rows);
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
        <td class="nowrap">
          ${summary.mode === 'placement' ? 'Not counted' : formatScore(summary.counts)}
        </td>
      </tr>`,
  );
  return renderTable(['Date', 'Level', 'Conditions', 'Correct'], rows);
}
