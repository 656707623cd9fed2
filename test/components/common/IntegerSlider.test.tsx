import { fireEvent, render, screen } from '@testing-library/react-native';

import { IntegerSlider } from '@/components/common/IntegerSlider';

/** Returns the values that the slider reports for a screen reader's action. */
async function adjustSlider(actionName, props) {
  const onChange = jest.fn();
  await render(<IntegerSlider label="Noise" min={0} max={100} onChange={onChange} {...props} />);
  const slider = screen.getByRole('adjustable', { name: 'Noise' });
  await fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName } });
  return onChange.mock.calls.flat();
}

test('increases by 5 for a screen reader', async () => {
  expect(await adjustSlider('increment', { value: 40 })).toEqual([45]);
});

test('decreases no further than its minimum for a screen reader', async () => {
  expect(await adjustSlider('decrement', { value: 3 })).toEqual([0]);
});

test('ignores a screen reader while disabled', async () => {
  expect(await adjustSlider('increment', { value: 40, disabled: true })).toEqual([]);
});
