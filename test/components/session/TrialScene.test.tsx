import { render, screen, userEvent } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { TrialScene } from '@/components/session/TrialScene';
import { createSessionDriver } from '@/test/support/session-driver';

test('ignores a tap on the previous trial’s pictures while the next scene is rendering', async () => {
  const driver = await createSessionDriver({ spokenDirections: false });
  const previousExerciseId = driver.getState().turn.exerciseId;
  driver.playTrials(1);
  await render(
    <Provider store={driver.getStore()}>
      <TrialScene exerciseId={previousExerciseId} isAnswerMarked={false} />
    </Provider>,
  );

  await userEvent.press(screen.getAllByRole('button')[0]);

  expect(driver.getTrials()).toHaveLength(1);
});
