import { render, screen } from '@testing-library/react-native';

import { LoadingView } from '@/components/common/LoadingView';

test('is exposed to a screen reader as a progress indicator', async () => {
  await render(<LoadingView />);

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});
