import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';

import { touchItem } from '@/test/support/scene-actions';
import { createSceneView } from '@/test/support/scene-view';

const onItemPress = jest.fn();

function layOutScene(layout) {
  return fireEvent(screen.getByTestId('scene'), 'layout', { nativeEvent: { layout } });
}

beforeEach(async () => {
  jest.useFakeTimers();
  onItemPress.mockClear();
  await render(createSceneView({ onItemPress }));
});

describe('pressing an item', () => {
  it('reports a tap once', async () => {
    await touchItem('key');
    await userEvent.press(screen.getByRole('button', { name: 'key' }));
    expect(onItemPress.mock.calls).toEqual([['key']]);
  });

  it('reports a long press once', async () => {
    await userEvent.longPress(screen.getByRole('button', { name: 'key' }), { duration: 2000 });
    expect(onItemPress.mock.calls).toEqual([['key']]);
  });

  it('reports a touch before its release', async () => {
    await touchItem('key');
    expect(onItemPress.mock.calls).toEqual([['key']]);
  });

  it("reports a screen reader's activation, also after a tap", async () => {
    const button = screen.getByRole('button', { name: 'key' });
    await touchItem('key');
    await userEvent.press(button);
    await fireEvent(button, 'click', { nativeEvent: {} });
    expect(onItemPress).toHaveBeenCalledTimes(2);
  });

  it('ignores a condition item, which is an image', async () => {
    await userEvent.press(screen.getByRole('img', { name: 'pig' }));
    expect(onItemPress).not.toHaveBeenCalled();
  });

  it("uses the item's whole bounds as the touch target", async () => {
    await layOutScene({ width: 300, height: 400 });
    expect(screen.getByRole('button', { name: 'key' })).toHaveStyle({ width: 141, height: 100 });
  });
});

describe("a second finger that Android sends to the first finger's item", () => {
  it.each([
    { target: 'another item', locationX: -100, locationY: 50, expectedIds: ['apple'] },
    { target: 'the same item', locationX: 50, locationY: 50, expectedIds: ['key'] },
    { target: 'a condition item', locationX: -100, locationY: 250, expectedIds: [] },
    { target: 'the backdrop', locationX: 50, locationY: 150, expectedIds: [] },
  ])(
    'reports $expectedIds when it is on $target',
    async ({ locationX, locationY, expectedIds }) => {
      await layOutScene({ width: 300, height: 400 });
      await touchItem('key', { touchCount: 2, locationX, locationY });
      expect(onItemPress.mock.calls.flat()).toEqual(expectedIds);
    },
  );
});
