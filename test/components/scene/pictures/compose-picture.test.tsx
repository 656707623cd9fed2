import { composePicture } from '@/components/scene/pictures/compose-picture';
import { itemPalettes } from '@/constants/picture-colors';

/** The first layer is the plate or the card. */
function getContentFrames(noun, contents) {
  return composePicture({ noun, contents })
    .layers.slice(1)
    .map(({ frame }) => frame);
}

describe('composePicture', () => {
  it('colors an object with the palette of its color', () => {
    const { layers } = composePicture({ noun: 'cup', color: 'blue' });
    expect(layers.at(-1).palette).toBe(itemPalettes.blue);
  });

  it.each([1, 2, 3, 4, 5])('draws each food of a plate with count %i', (count) => {
    expect(getContentFrames('plate', [{ noun: 'egg', count }])).toHaveLength(count);
  });

  it('overlaps no foods on a full plate', () => {
    const frames = getContentFrames('plate', [{ noun: 'egg', count: 5 }]);
    const distances = frames.flatMap((frame, index) =>
      frames
        .slice(index + 1)
        .map((other) =>
          Math.max(Math.abs(other.left - frame.left), Math.abs(other.top - frame.top)),
        ),
    );
    expect(Math.min(...distances)).toBeGreaterThan(frames[0].width);
  });

  it('draws each noun of a group in its own row', () => {
    const tops = getContentFrames('group', [
      { noun: 'egg', count: 1 },
      { noun: 'key', count: 3 },
    ]).map(({ top }) => top);
    expect(tops.map((top) => top === tops[0])).toEqual([true, false, false, false]);
  });

  it('rejects an action for a noun without action images', () => {
    expect(() => composePicture({ noun: 'fish', action: 'reading' })).toThrow('"fish"');
  });
});
