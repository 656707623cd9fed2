import { fireEvent, render, screen } from '@testing-library/react-native';

import { TextField } from '@/components/common/TextField';
import { colors } from '@/constants/colors';

test('outlines the focused field', async () => {
  await render(<TextField label="Name" />);

  await fireEvent(screen.getByLabelText('Name'), 'focus');

  expect(screen.getByLabelText('Name')).toHaveStyle({ outlineColor: colors.primary });
});

test('keeps the error outline while the field is focused', async () => {
  await render(<TextField label="Name" error="Name required" />);

  await fireEvent(screen.getByLabelText('Name'), 'focus');

  expect(screen.getByLabelText('Name')).toHaveStyle({ outlineColor: colors.error });
});
