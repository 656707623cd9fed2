import { screen } from '@testing-library/react-native';
import * as fc from 'fast-check';
import countBy from 'lodash/countBy';

import { TRIAL_RESULTS } from '@/lib/domain/records/trial';
import { pressButton } from '@/test/support/app-actions';
import { createSessionRecord, createTrial } from '@/test/support/factories';
import { emailProgressReports, renderReportDetail } from '@/test/support/report-actions';
import { parseCsv, stripTags } from '@/test/support/report-factories';

/** Computes the expected text apart from the app's scoring code. */
function getExpectedScore(results: string[]) {
  const { correct = 0, incorrect = 0, skipped = 0 } = countBy(results);
  const scoredCount = correct + incorrect;
  const percent = scoredCount === 0 ? '—' : `${Math.round((100 * correct) / scoredCount)}%`;
  const counts = `${correct} of ${scoredCount}${skipped > 0 ? `, ${skipped} skipped` : ''}`;
  return { percent, counts, text: `${percent} (${counts})` };
}

function listCsvResults({ attachments }) {
  return parseCsv(attachments[0].text).map((row) => row.Result.toLowerCase());
}

async function assertOutputsAgree(resultsBySession) {
  const records = resultsBySession.map((results, index) =>
    createSessionRecord({
      session: { startedAt: new Date(2027, 0, index + 1).toISOString() },
      plan: { level: index + 1 },
      trials: results.map((result) => createTrial({ result })),
    }),
  );
  const latestScore = getExpectedScore(resultsBySession.at(-1));
  const totalScore = getExpectedScore(resultsBySession.flat());

  const { user, services } = await renderReportDetail({ records });
  expect(screen.getByLabelText(`Percent correct: ${latestScore.text}`)).toHaveTextContent(
    latestScore.text,
  );
  await pressButton(user, 'E-mail');
  await pressButton(user, 'Back');
  await pressButton(user, /Sam/);
  expect(screen.getByLabelText(`Percent correct: ${totalScore.text}`)).toHaveTextContent(
    totalScore.text,
  );
  await emailProgressReports(user);
  await screen.unmount();

  const [sessionDraft, pdfDraft, csvDraft] = services.mailer.drafts;
  expect(sessionDraft.body).toContain(`Percent correct: ${latestScore.text}`);
  expect(listCsvResults(sessionDraft)).toEqual(resultsBySession.at(-1));
  expect(stripTags(pdfDraft.attachments[0].text)).toContain(
    `Percent correct ${totalScore.percent} ${totalScore.counts} `,
  );
  expect(pdfDraft.body).toContain(
    totalScore.percent === '—'
      ? 'no scored trials'
      : `${totalScore.percent} accuracy (${totalScore.counts})`,
  );
  expect(listCsvResults(csvDraft)).toEqual(resultsBySession.flat());
}

it('gives the same counts on screen, in the summary, in the CSV and in the PDF', async () => {
  const results = fc.array(fc.constantFrom(...TRIAL_RESULTS), {
    minLength: 1,
    maxLength: 50,
    size: 'max',
  });
  const sessions = fc.array(results, { minLength: 1, maxLength: 4 });
  const allSkipped = [Array(5).fill('skipped')];
  const allWrong = [Array(5).fill('incorrect')];
  await fc.assert(fc.asyncProperty(sessions, assertOutputsAgree), {
    seed: 1,
    numRuns: 12,
    examples: [[allSkipped], [allWrong]],
    // Shrinking would launch the app hundreds of times.
    endOnFailure: true,
  });
});
