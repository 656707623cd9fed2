import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { Profiler } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { PULSE_DURATION_MS } from '@/components/scene/HighlightPulse';
import { SceneView } from '@/components/scene/SceneView';
import { createScene, createSceneItem, createTouchEvent } from '@/test/support/scene-factories';
import { listOutlinedItemIds } from '@/test/support/scene-queries';
import SvgMock from '@/test/support/SvgMock';

jest.mock('@/test/support/SvgMock', () => jest.fn(() => null));
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

const scene = createScene([
  createSceneItem({ noun: 'apple' }),
  createSceneItem({ noun: 'key', x: 0.5 }),
  createSceneItem({ noun: 'pig', y: 0.5, selectable: false }),
]);
const onItemPress = jest.fn();
const FRAME_MS = 17;

function createView(props = {}) {
  return (
    <SceneView
      scene={scene}
      selectedItemIds={[]}
      isSelectionEnabled
      showsOrder={false}
      highlight={null}
      revealedItemIds={[]}
      onItemPress={(itemId) => onItemPress(itemId)}
      {...props}
    />
  );
}

function createHighlightedView(key) {
  return createView({ highlight: { key, itemIds: ['apple'] } });
}

function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTime(durationMs));
}

function layOutScene(layout) {
  return fireEvent(screen.getByTestId('scene'), 'layout', { nativeEvent: { layout } });
}

async function touchItem(name) {
  await fireEvent(screen.getByRole('button', { name }), 'touchStart', createTouchEvent());
  await advanceTime(FRAME_MS);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest.mocked(useReducedMotion).mockReturnValue(false);
});

describe('pressing an item', () => {
  it('reports a tap once', async () => {
    await render(createView());
    await fireEvent(screen.getByRole('button', { name: 'key' }), 'touchStart', createTouchEvent());
    await userEvent.press(screen.getByRole('button', { name: 'key' }));
    expect(onItemPress.mock.calls).toEqual([['key']]);
  });

  it('reports a long press once', async () => {
    await render(createView());
    await userEvent.longPress(screen.getByRole('button', { name: 'key' }), { duration: 2000 });
    expect(onItemPress.mock.calls).toEqual([['key']]);
  });

  it('reports a touch before its release', async () => {
    await render(createView());
    await fireEvent(screen.getByRole('button', { name: 'key' }), 'touchStart', createTouchEvent());
    expect(onItemPress.mock.calls).toEqual([['key']]);
  });

  it("reports a screen reader's activation, also after a tap", async () => {
    await render(createView());
    const button = screen.getByRole('button', { name: 'key' });
    await fireEvent(button, 'touchStart', createTouchEvent());
    await userEvent.press(button);
    await fireEvent(button, 'click', { nativeEvent: {} });
    expect(onItemPress).toHaveBeenCalledTimes(2);
  });

  it('ignores a condition item, which is an image', async () => {
    await render(createView());
    await userEvent.press(screen.getByRole('img', { name: 'pig' }));
    expect(onItemPress).not.toHaveBeenCalled();
  });

  it("uses the item's whole bounds as the touch target", async () => {
    await render(createView());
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
      await render(createView());
      await layOutScene({ width: 300, height: 400 });
      const event = createTouchEvent({ fingerCount: 2, locationX, locationY });
      await fireEvent(screen.getByRole('button', { name: 'key' }), 'touchStart', event);
      expect(onItemPress.mock.calls.flat()).toEqual(expectedIds);
    },
  );
});

describe('selection', () => {
  it('outlines only the selected items', async () => {
    await render(createView({ selectedItemIds: ['key'] }));
    expect(listOutlinedItemIds()).toEqual(['key']);
  });

  it('outlines a touched item without a render', async () => {
    const onRender = jest.fn();
    await render(
      <Profiler id="scene" onRender={onRender}>
        {createView()}
      </Profiler>,
    );
    onRender.mockClear();
    await touchItem('key');
    expect(listOutlinedItemIds()).toEqual(['key']);
    expect(onRender).not.toHaveBeenCalled();
  });

  it('outlines no touched item while selection is disabled', async () => {
    await render(createView({ isSelectionEnabled: false }));
    await touchItem('key');
    expect(listOutlinedItemIds()).toEqual([]);
  });

  it('removes the outline of a touch that came too late to count', async () => {
    await render(createView());
    await touchItem('apple');
    await touchItem('key');
    await screen.rerender(createView({ selectedItemIds: ['apple'], isSelectionEnabled: false }));
    await advanceTime(FRAME_MS);
    expect(listOutlinedItemIds()).toEqual(['apple']);
  });

  it('removes the outline of an item that is no longer selected', async () => {
    await render(createView({ selectedItemIds: ['key'] }));
    await screen.rerender(createView());
    await advanceTime(FRAME_MS);
    expect(listOutlinedItemIds()).toEqual([]);
  });

  it('exposes the selected state', async () => {
    await render(createView({ selectedItemIds: ['key'] }));
    expect(screen.getByRole('button', { selected: true })).toHaveAccessibleName('key');
  });

  it('numbers the outlines in tap order when showsOrder is true', async () => {
    await render(createView({ selectedItemIds: ['key', 'apple'], showsOrder: true }));
    expect(screen.getByTestId('outline-key')).toHaveTextContent('1');
    expect(screen.getByTestId('outline-apple')).toHaveTextContent('2');
  });

  it('shows no number when showsOrder is false', async () => {
    await render(createView({ selectedItemIds: ['key'] }));
    expect(screen.queryByText('1')).toBeNull();
  });

  it('re-renders no SVG', async () => {
    await render(createView());
    expect(SvgMock).toHaveBeenCalled();
    jest.mocked(SvgMock).mockClear();
    await screen.rerender(createView({ selectedItemIds: ['key'] }));
    expect(SvgMock).not.toHaveBeenCalled();
  });
});

describe('highlight', () => {
  it('glows only behind the named items', async () => {
    await render(createHighlightedView('cue-1'));
    expect(screen.getByTestId(/^highlight-/)).toHaveProp('testID', 'highlight-apple');
  });

  it('pulses only once for one key', async () => {
    await render(createHighlightedView('cue-1'));
    await advanceTime(PULSE_DURATION_MS);
    await screen.rerender(createHighlightedView('cue-1'));
    expect(screen.queryByTestId('highlight-apple')).toBeNull();
  });

  it('pulses again for a new key', async () => {
    await render(createHighlightedView('cue-1'));
    await advanceTime(PULSE_DURATION_MS);
    await screen.rerender(createHighlightedView('cue-2'));
    expect(screen.getByTestId('highlight-apple')).toBeOnTheScreen();
  });

  it('completes a pulse after highlight becomes null', async () => {
    await render(createHighlightedView('cue-1'));
    await screen.rerender(createView());
    expect(screen.getByTestId('highlight-apple')).toBeOnTheScreen();
  });

  it('does not continue a pulse in the next scene', async () => {
    await render(createHighlightedView('cue-1'));
    await screen.rerender(createView({ scene: { ...scene, id: 'scene-2' } }));
    expect(screen.queryByTestId('highlight-apple')).toBeNull();
  });

  it('fades the glow in', async () => {
    await render(createHighlightedView('cue-1'));
    expect(screen.getByTestId('highlight-apple')).toHaveAnimatedStyle({ opacity: 0 });
    await advanceTime(PULSE_DURATION_MS / 2);
    expect(screen.getByTestId('highlight-apple')).not.toHaveAnimatedStyle({ opacity: 0 });
  });

  it('shows a still glow with reduced motion', async () => {
    jest.mocked(useReducedMotion).mockReturnValue(true);
    await render(createHighlightedView('cue-1'));
    await advanceTime(PULSE_DURATION_MS / 4);
    expect(screen.getByTestId('highlight-apple')).toHaveAnimatedStyle({ opacity: 1 });
  });
});

describe('revealed answer', () => {
  it('marks only the expected items', async () => {
    await render(createView({ selectedItemIds: ['apple'], revealedItemIds: ['key'] }));
    expect(screen.getByTestId(/^answer-/)).toHaveProp('testID', 'answer-key');
  });

  it('numbers the expected order, not the tap order', async () => {
    await render(
      createView({
        selectedItemIds: ['apple', 'key'],
        revealedItemIds: ['key', 'apple'],
        showsOrder: true,
      }),
    );
    expect(screen.getByTestId('answer-key')).toHaveTextContent(/1$/);
    expect(screen.getByTestId('answer-apple')).toHaveTextContent(/2$/);
  });
});
