import type { Page } from '@playwright/test';

import { listTrials } from '@/lib/domain/session/session-state';
import { getAnswerKey, parseStoredSession } from '@/test/support/stored-session';

import { getButton, waitForTransientText } from './app-actions';

const FEEDBACK_TEXTS = { correct: 'Yes!', incorrect: 'Good try' };

export async function readStoredSession(page: Page) {
  return parseStoredSession(new Map(await page.evaluate(() => Object.entries(localStorage))));
}

export async function readActiveTrials(page: Page) {
  return listTrials(await readStoredSession(page));
}

export function getYourTurnCue(page: Page) {
  return page.getByText('Your turn', { exact: true });
}

/** Presses Ready if a handover is shown, and waits until taps count. */
export async function hearDirection(page: Page) {
  const readyButton = getButton(page, 'Ready');
  await readyButton.or(getYourTurnCue(page)).waitFor();
  if (await readyButton.isVisible()) await readyButton.tap();
  await getYourTurnCue(page).waitFor();
}

/** Plays one trial with auto-scoring, and returns once its feedback has appeared. */
export async function answerTrial(page: Page, result: 'correct' | 'incorrect' = 'correct') {
  await hearDirection(page);
  const { exercise, labels } = getAnswerKey(await readStoredSession(page));
  const feedback = waitForTransientText(page, FEEDBACK_TEXTS[result]);
  for (const label of labels[result]) await getButton(page, label).tap();
  if (exercise.requiresSubmit) await getButton(page, 'Done').tap();
  await feedback;
}

/** Reloads the page, which drops everything in memory as a kill does, and resumes the session. */
export async function killAndResume(page: Page) {
  await page.reload();
  await getButton(page, 'Resume').tap();
}

/** Drags the slider named `label` to `fraction` of its track. */
export async function dragSlider(page: Page, label: string, fraction: number) {
  const slider = page.getByRole('slider', { name: label, exact: true });
  const { width, height } = await slider.boundingBox();
  const targetPosition = { x: 1 + fraction * (width - 2), y: height / 2 };
  await slider.dragTo(slider, { targetPosition });
}
