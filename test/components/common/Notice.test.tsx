import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { Notice } from '@/components/common/Notice';

test('announces an error with its detail', async () => {
  await render(<Notice tone="error" message="Download failed" detail="Check your connection." />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Download failed\nCheck your connection.',
  );
});
