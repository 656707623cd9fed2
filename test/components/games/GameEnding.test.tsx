import { render, screen } from '@testing-library/react-native';

import { GameEnding } from '@/components/games/GameEnding';

test('praises a child by first name', async () => {
  await render(<GameEnding studentName="Sam de Leon" score={3} />);

  expect(screen.getByRole('heading')).toHaveAccessibleName('Great job, Sam!');
});
