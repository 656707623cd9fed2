import { screen } from '@testing-library/react-native';
import noop from 'lodash/noop';

import { SceneView } from '@/components/scene/SceneView';
import { pressButton } from '@/test/support/app-actions';
import { getActiveTrials, renderSession, skipTrials } from '@/test/support/session-actions';

jest.mock('@/components/scene/SceneView', () => ({ SceneView: jest.fn() }));

const renderError = new Error('The scene failed to render.');

async function crashAfterTwoTrials() {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(noop);
  const app = await renderSession();
  await skipTrials(app, 1);
  jest.mocked(SceneView).mockImplementation(() => {
    throw renderError;
  });
  await skipTrials(app, 1);
  jest.mocked(SceneView).mockReset();
  return app;
}

it('shows an error screen in place of the failed one', async () => {
  await crashAfterTwoTrials();
  expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
});

it('reports the error', async () => {
  const { services } = await crashAfterTwoTrials();
  expect(services.crashReporter.errors).toEqual([renderError]);
});

it('leads back to the session, which keeps every trial', async () => {
  const app = await crashAfterTwoTrials();
  await pressButton(app.user, 'Back to Students');
  await pressButton(app.user, 'Resume');
  await skipTrials(app, 1);
  expect(getActiveTrials(app)).toHaveLength(3);
});
