import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { DialogScrollView } from '@/components/common/DialogScrollView';

async function renderScrollView({ viewportHeight, contentHeight }) {
  await render(<DialogScrollView>{null}</DialogScrollView>);
  await fireEvent(screen.root, 'contentSizeChange', 300, contentHeight);
  await fireEvent(screen.root, 'layout', { nativeEvent: { layout: { height: viewportHeight } } });
}

beforeEach(() => jest.clearAllMocks());

test('flashes the scroll bar when the content overflows', async () => {
  await renderScrollView({ viewportHeight: 300, contentHeight: 340 });

  expect(ScrollView.prototype.flashScrollIndicators).toHaveBeenCalled();
});

test('does not flash the scroll bar when the content fits', async () => {
  await renderScrollView({ viewportHeight: 300, contentHeight: 300.3 });

  expect(ScrollView.prototype.flashScrollIndicators).not.toHaveBeenCalled();
});
