import { fireEvent, screen } from '@testing-library/react-native';
import times from 'lodash/times';
import { getAnimatedStyle } from 'react-native-reanimated';

/** Starts the newest of `touchCount` touches, located in dp from the corner of the item named `name`. */
export function touchItem(name: string, { touchCount = 1, locationX = 0, locationY = 0 } = {}) {
  const touches = times(touchCount, (identifier) => ({ identifier }));
  return fireEvent(screen.getByRole('button', { name }), 'touchStart', {
    nativeEvent: { touches, locationX, locationY },
  });
}

export function listOutlinedItemIds() {
  return screen
    .getAllByTestId(/^outline-/)
    .filter((outline) => getAnimatedStyle(outline).opacity === 1)
    .map((outline) => outline.props.testID.replace('outline-', ''));
}
