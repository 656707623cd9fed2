import { CATEGORIES } from '../../catalog/categories';
import { PASS_MIN_PERCENT, PASS_MIN_SCORED_COUNT } from '../../progress/level-advance';
import { formatCounts, formatPercent, formatScore } from '../../scoring/result-counts';
import { formatCount } from '../../text/format-count';
import type { Breakdown } from '../accuracy-breakdowns';
import { createAccuracyBar, createErrorBars } from '../bars';
import { type Chart, MARKER_KEY } from '../chart';
import { formatDateRange } from '../date-range';
import type { ErrorPatterns } from '../error-patterns';
import { formatUnassisted } from '../format-conditions';
import { describeErrorPatterns, listErrorNotes } from '../format-errors';
import type { CategoryReport, ProgressReport } from '../progress-report';
import {
  createProgressParagraph,
  describePlacementSessions,
  SNR_CHART_NOTE,
} from '../progress-text';
import { renderChart } from './chart-html';
import { html, type Html } from './html';
import { createProgressCss } from './progress-css';
import { renderBars, renderGoalsTable, renderSessionsTable } from './tables-html';

const METHOD_NOTES = [
  'Percent correct is correct ÷ (correct + incorrect). Skipped trials are left out, and totals pool trials rather than average sessions.',
  'Unassisted counts the trials with no highlight and no text on screen; a trial with a replay is not counted as correct.',
  `A level is passed at ${PASS_MIN_PERCENT}% or more in one session of at least ${PASS_MIN_SCORED_COUNT} scored trials, with or without supports.`,
  'A goal’s baseline is the last session that met its conditions before its start date or, without one, the first since. It can be before this period.',
  'SNR (signal-to-noise ratio) is nominal: it compares the two recordings and is not measured in the room.',
  'Fennlo is practice and record keeping. These results are not a diagnosis, a norm or an age equivalent.',
];

/** Returns the self-contained document that is printed as the PDF. */
export function createProgressHtml(report: ProgressReport, studentLabel: string): string {
  const { goals, snrChart } = report;
  const dates = formatDateRange(report.range);
  const page = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>Progress report: ${studentLabel}</title>
        ${{ markup: `<style>${createProgressCss(`${studentLabel} · ${dates}`)}</style>` }}
      </head>
      <body>
        <header>
          <p>Fennlo progress report · Following spoken directions</p>
          <h1>${studentLabel}</h1>
          <p>${dates}</p>
        </header>
        ${renderFigures(report)}
        ${renderSection('Summary', html`<p>${createProgressParagraph(report, studentLabel)}</p>`)}
        ${goals && goals.length > 0 && renderSection('Goals', renderGoalsTable(goals))}
        ${report.categories.map(renderCategory)} ${report.breakdowns.map(renderBreakdown)}
        ${snrChart.points.length > 0 && renderSnrChart(snrChart)}
        <section class="long">
          <h2>Sessions</h2>
          ${renderSessionsTable(report.summaries)}
        </section>
        ${renderSection('About these numbers', html`<p class="note">${METHOD_NOTES.join(' ')}</p>`)}
      </body>
    </html>`;
  return page.markup;
}

function renderSection(title: string, content: Html): Html {
  return html`<section>
    <h2>${title}</h2>
    ${content}
  </section>`;
}

function renderFigures(report: ProgressReport): Html {
  const { totals } = report;
  return html`<div class="figures">
    <div class="figure">
      Percent correct <strong>${formatPercent(totals.counts)}</strong>
      <p class="note">${formatCounts(totals.counts)}</p>
    </div>
    <div class="figure">
      Correct unassisted <strong>${formatPercent(totals.unassistedCounts)}</strong>
      <p class="note">${formatUnassisted(totals)}</p>
    </div>
    <div class="figure">
      Practice sessions <strong>${totals.sessionCount}</strong>
      <p class="note">${describePlacementSessions(report)}</p>
    </div>
  </div>`;
}

function renderCategory({
  categoryId,
  totals,
  chart,
  levels,
  errorPatterns,
}: CategoryReport): Html {
  const { title } = CATEGORIES[categoryId];
  const score = `${formatScore(totals.counts)} in ${formatCount(totals.sessionCount, 'session')}`;
  const content = html`<p>${score}. ${formatUnassisted(totals)}.</p>
    ${chart.points.length > 0 && html`<p class="note">${chart.title}. ${MARKER_KEY}</p>`}
    ${renderChart(chart)}`;
  // A section stays on one page, so the levels follow it and can continue on the next.
  const levelBars = renderBars(levels.map(createAccuracyBar), `${title} by level`);
  return html`${renderSection(title, content)}${levelBars}${renderErrorPatterns(title, errorPatterns)}`;
}

function renderErrorPatterns(categoryTitle: string, patterns: ErrorPatterns): Html | null {
  if (patterns.missCount === 0) return null;
  return renderSection(
    `${categoryTitle}: error patterns`,
    html`<p>${describeErrorPatterns(patterns)}</p>
      ${renderBars(createErrorBars(patterns))}
      <p class="note">${listErrorNotes(patterns).join(' ')}</p>`,
  );
}

function renderBreakdown({ title, note, rows }: Breakdown): Html {
  return renderSection(
    title,
    html`<p class="note">${note}</p>
      ${renderBars(rows.map(createAccuracyBar))}`,
  );
}

function renderSnrChart(chart: Chart): Html {
  return renderSection(
    chart.title,
    html`<p class="note">${SNR_CHART_NOTE} Shapes match the charts above.</p>
      ${renderChart(chart)}`,
  );
}
