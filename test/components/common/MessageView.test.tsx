import { render, screen } from '@testing-library/react-native';

import { MessageView } from '@/components/common/MessageView';
import { setWindow } from '@/test/support/set-window';

function queryMascot() {
  return screen.queryByTestId('mascot-greeting', { includeHiddenElements: true });
}

test('omits the mascot on a phone with text at 200%', async () => {
  setWindow({ width: 360, height: 640, fontScale: 2 });

  await render(<MessageView title="No students yet" message="Add a child." />);

  expect(queryMascot()).toBeNull();
});

test('keeps the mascot on a tablet with text at 200%', async () => {
  setWindow({ width: 820, height: 1180, fontScale: 2 });

  await render(<MessageView title="No students yet" message="Add a child." />);

  expect(queryMascot()).toBeOnTheScreen();
});
