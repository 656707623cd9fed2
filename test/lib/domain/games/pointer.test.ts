import { getTranslation, trackPointer } from '@/lib/domain/games/pointer';

const THUMB_ID = 0;
const FINGER_ID = 1;

function createTouch(id, phase, y = 0) {
  return { id, phase, position: { x: 0, y } };
}

function trackTouches(...touches) {
  return touches.reduce(trackPointer, null);
}

it('measures a flick from its start to its release', () => {
  const pointer = trackTouches(
    createTouch(FINGER_ID, 'down', 10),
    createTouch(FINGER_ID, 'up', 90),
  );
  expect(getTranslation(pointer)).toEqual({ x: 0, y: 80 });
});

it('reports a release while a thumb rests on the screen', () => {
  const pointer = trackTouches(
    createTouch(THUMB_ID, 'down'),
    createTouch(FINGER_ID, 'down'),
    createTouch(FINGER_ID, 'up'),
    createTouch(THUMB_ID, 'move'),
  );
  expect(pointer).toMatchObject({ id: FINGER_ID, isReleased: true });
});

it('does not treat a canceled touch as a release', () => {
  expect(trackTouches(createTouch(FINGER_ID, 'down'), createTouch(FINGER_ID, 'cancel'))).toBeNull();
});

it('keeps a release that a cancellation follows', () => {
  const touches = ['down', 'up', 'cancel'].map((phase) => createTouch(FINGER_ID, phase));
  expect(trackTouches(...touches).isReleased).toBe(true);
});

it('gives control to a moving finger when no other has it', () => {
  expect(trackTouches(createTouch(THUMB_ID, 'move')).id).toBe(THUMB_ID);
});
