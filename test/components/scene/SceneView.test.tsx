import { render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { PULSE_DURATION_MS } from '@/components/scene/HighlightPulse';
import { advanceTime } from '@/test/support/render-app';
import { listOutlinedItemIds, touchItem } from '@/test/support/scene-actions';
import { createSceneView, SCENE } from '@/test/support/scene-view';
import SvgMock from '@/test/support/SvgMock';

jest.mock('@/test/support/SvgMock', () => jest.fn(() => null));
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

const FRAME_MS = 17;

function createHighlightedView(key) {
  return createSceneView({ highlight: { key, itemIds: ['apple'] } });
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest.mocked(useReducedMotion).mockReturnValue(false);
});

describe('selection', () => {
  it('outlines only the selected items', async () => {
    await render(createSceneView({ selectedItemIds: ['key'] }));
    expect(listOutlinedItemIds()).toEqual(['key']);
  });

  it('outlines a touched item without a render', async () => {
    const onRender = jest.fn();
    await render(
      <Profiler id="scene" onRender={onRender}>
        {createSceneView()}
      </Profiler>,
    );
    onRender.mockClear();
    await touchItem('key');
    await advanceTime(FRAME_MS);
    expect(listOutlinedItemIds()).toEqual(['key']);
    expect(onRender).not.toHaveBeenCalled();
  });

  it('outlines no touched item while selection is disabled', async () => {
    await render(createSceneView({ isSelectionEnabled: false }));
    await touchItem('key');
    await advanceTime(FRAME_MS);
    expect(listOutlinedItemIds()).toEqual([]);
  });

  it('removes the outline of a touch that came too late to count', async () => {
    await render(createSceneView());
    await touchItem('apple');
    await touchItem('key');
    await advanceTime(FRAME_MS);
    await screen.rerender(
      createSceneView({ selectedItemIds: ['apple'], isSelectionEnabled: false }),
    );
    await advanceTime(FRAME_MS);
    expect(listOutlinedItemIds()).toEqual(['apple']);
  });

  it('removes the outline of an item that is no longer selected', async () => {
    await render(createSceneView({ selectedItemIds: ['key'] }));
    await screen.rerender(createSceneView());
    await advanceTime(FRAME_MS);
    expect(listOutlinedItemIds()).toEqual([]);
  });

  it('exposes the selected state', async () => {
    await render(createSceneView({ selectedItemIds: ['key'] }));
    expect(screen.getByRole('button', { selected: true })).toHaveAccessibleName('key');
  });

  it('numbers the outlines in tap order when showsOrder is true', async () => {
    await render(createSceneView({ selectedItemIds: ['key', 'apple'], showsOrder: true }));
    expect(screen.getByTestId('outline-key')).toHaveTextContent('1');
    expect(screen.getByTestId('outline-apple')).toHaveTextContent('2');
  });

  it('shows no number when showsOrder is false', async () => {
    await render(createSceneView({ selectedItemIds: ['key'] }));
    expect(screen.queryByText('1')).toBeNull();
  });

  it('re-renders no SVG', async () => {
    await render(createSceneView());
    expect(SvgMock).toHaveBeenCalled();
    jest.mocked(SvgMock).mockClear();
    await screen.rerender(createSceneView({ selectedItemIds: ['key'] }));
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
    await screen.rerender(createSceneView());
    expect(screen.getByTestId('highlight-apple')).toBeOnTheScreen();
  });

  it('does not continue a pulse in the next scene', async () => {
    await render(createHighlightedView('cue-1'));
    await screen.rerender(createSceneView({ scene: { ...SCENE, id: 'scene-2' } }));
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
    await render(createSceneView({ selectedItemIds: ['apple'], revealedItemIds: ['key'] }));
    expect(screen.getByTestId(/^answer-/)).toHaveProp('testID', 'answer-key');
  });

  it('numbers the expected order, not the tap order', async () => {
    await render(
      createSceneView({
        selectedItemIds: ['apple', 'key'],
        revealedItemIds: ['key', 'apple'],
        showsOrder: true,
      }),
    );
    expect(screen.getByTestId('answer-key')).toHaveTextContent(/1$/);
    expect(screen.getByTestId('answer-apple')).toHaveTextContent(/2$/);
  });
});
