import { fitPlayfield, toPlayfieldPoint, toScreenPoint } from '@/lib/domain/games/playfield';
import { PLAYFIELDS } from '@/test/support/game-simulation';

it.each([
  [320, 480],
  [390, 700],
  [820, 1100],
  [1366, 940],
])('fits inside an area of %i by %i', (width, height) => {
  const playfield = fitPlayfield({ left: 10, top: 90, width, height });
  const topLeft = toScreenPoint({ x: -playfield.width / 2, y: playfield.height }, playfield);
  expect(Math.round(topLeft.x)).toBeGreaterThanOrEqual(10);
  expect(Math.round(topLeft.y)).toBeGreaterThanOrEqual(90);
});

it('converts a point to the screen and back', () => {
  const screenPoint = toScreenPoint({ x: -30, y: 200 }, PLAYFIELDS.landscapeTablet);
  expect(toPlayfieldPoint(screenPoint, PLAYFIELDS.landscapeTablet)).toEqual({
    x: expect.closeTo(-30),
    y: expect.closeTo(200),
  });
});
