import { isHiddenFromAccessibility, render, screen } from '@testing-library/react-native';

import { Mascot } from '@/components/common/Mascot';

it('is hidden from screen readers', async () => {
  await render(<Mascot pose="listening" size={40} />);
  const mascot = screen.getByTestId('mascot-listening', { includeHiddenElements: true });
  expect(isHiddenFromAccessibility(mascot)).toBe(true);
});
