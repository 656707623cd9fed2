import { screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

export function listOutlinedItemIds() {
  return screen
    .getAllByTestId(/^outline-/)
    .filter((outline) => getAnimatedStyle(outline).opacity === 1)
    .map((outline) => outline.props.testID.replace('outline-', ''));
}
