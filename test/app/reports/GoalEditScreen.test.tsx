import { fireEvent, screen } from '@testing-library/react-native';

import { openTab, pressButton, pressControl } from '@/test/support/app-actions';
import { renderStudentReport } from '@/test/support/report-actions';
import { createDailyRecord, createGoal } from '@/test/support/report-factories';

async function renderGoals(options) {
  const app = await renderStudentReport(options);
  await openTab(app.user, 'Goals');
  return app;
}

it('adds a goal for a student who has no session yet', async () => {
  const { user } = await renderGoals({ records: [] });
  await pressButton(user, 'Add goal');
  await pressControl(user, 'radio', 'Temporal');
  await pressButton(user, 'Increase Level');
  await pressControl(user, 'switch', 'Unassisted');
  await pressButton(user, 'Increase Minimum noise');
  await pressButton(user, 'Save');
  expect(screen.getByRole('button', { name: /^Edit goal/ })).toHaveAccessibleName(
    'Edit goal: Temporal level 2, 80% in 3 sessions in a row, unassisted, noise 10 or more',
  );
});

it('replaces a level that the newly chosen category lacks', async () => {
  const { user } = await renderGoals({
    goals: [createGoal({ categoryId: 'temporal', level: 18 })],
  });
  await pressButton(user, /^Edit goal/);
  await pressControl(user, 'radio', 'Conditional');
  expect(screen.getByText('Conditional level 1')).toBeOnTheScreen();
});

it('evaluates an edited goal again', async () => {
  const { user } = await renderGoals({
    records: [createDailyRecord(1, 8), createDailyRecord(2, 9)],
    goals: [createGoal()],
  });
  await pressButton(user, /^Edit goal/);
  await pressButton(user, 'Decrease Sessions in a row');
  await pressButton(user, 'Save');
  expect(screen.getAllByRole('button', { name: /^Edit goal/ })).toHaveLength(1);
  expect(screen.getByText('Met on Sep 2, 2026')).toBeOnTheScreen();
});

describe('a goal added after three sessions on target', () => {
  async function renderNewGoal() {
    const app = await renderGoals({ records: [1, 2, 3].map((day) => createDailyRecord(day, 8)) });
    jest.setSystemTime(new Date(2026, 9, 1));
    await pressButton(app.user, 'Add goal');
    await pressButton(app.user, 'Decrease Level');
    return app;
  }

  it('is not met by them', async () => {
    const { user } = await renderNewGoal();
    await pressButton(user, 'Save');
    expect(screen.getByText('Not met yet: 0 of 3 in a row')).toBeOnTheScreen();
  });

  it('is met by them when it is saved with an earlier start date', async () => {
    const { user } = await renderNewGoal();
    await pressButton(user, /^Start date: Oct 1, 2026/);
    await fireEvent.changeText(screen.getByLabelText('Start date'), '2026-09-01');
    await pressButton(user, 'Save');
    expect(screen.getByText('Met on Sep 3, 2026')).toBeOnTheScreen();
  });
});

it('says which sessions did not count', async () => {
  await renderGoals({ goals: [createGoal({ minimumNoiseLevel: 30 })] });
  expect(screen.getByText(/did not count: too little noise/)).toBeOnTheScreen();
});

it('deletes a goal after confirmation', async () => {
  const { user } = await renderGoals({ goals: [createGoal()] });
  await pressButton(user, /^Edit goal/);
  await pressButton(user, 'Delete goal');
  await pressButton(user, 'Delete');
  expect(screen.getByText('No goals yet')).toBeOnTheScreen();
});

it('asks before discarding changes', async () => {
  const { user } = await renderGoals({});
  await pressButton(user, 'Add goal');
  await pressButton(user, 'Increase Level');
  await pressButton(user, 'Back');
  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});
