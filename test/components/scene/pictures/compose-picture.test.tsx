import { composePicture } from '@/components/scene/pictures/compose-picture';
import { CANVAS_SIZE } from '@/components/scene/pictures/layer';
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

  it('draws each noun of a group in its own column', () => {
    const lefts = getContentFrames('group', [
      { noun: 'egg', count: 1 },
      { noun: 'key', count: 3 },
    ]).map(({ left }) => left);
    expect(lefts.map((left) => left === lefts[0])).toEqual([true, false, false, false]);
  });

  it('leaves a gap between the nouns in a column of a group', () => {
    const [lower, upper] = getContentFrames('group', [{ noun: 'duck', count: 2 }]);
    expect(upper.top + upper.height).toBeLessThan(lower.top);
  });

  it.each(['cow', 'turtle', 'bus'])('rotates a %s in line toward the start flag', (noun) => {
    expect(composePicture({ noun, isInLine: true }).rotationDegrees).toBeGreaterThan(0);
  });

  it('does not rotate an object without a front in line', () => {
    expect(composePicture({ noun: 'cup', isInLine: true }).rotationDegrees).toBeUndefined();
  });

  it('rejects an action for a noun without action images', () => {
    expect(() => composePicture({ noun: 'fish', action: 'reading' })).toThrow('"fish"');
  });
});

describe.each(['table', 'bed'])('an animal with a %s', (referenceNoun) => {
  function getFrames(noun, spatialRelation) {
    const [, furniture, animal] = composePicture({ noun, spatialRelation, referenceNoun }).layers;
    return { furniture: furniture.frame, animal: animal.frame };
  }

  it('is centered above the furniture for "on"', () => {
    const { furniture, animal } = getFrames('pig', 'on');
    expect(animal.top + animal.height / 2).toBeLessThan(furniture.top);
  });

  it('is below the top of the furniture for "under"', () => {
    const { furniture, animal } = getFrames('pig', 'under');
    expect(animal.top).toBeGreaterThan(furniture.top);
  });

  it.each(['on', 'under'])('takes more than half of the canvas height for "%s"', (relation) => {
    expect(getFrames('pig', relation).animal.height).toBeGreaterThan(CANVAS_SIZE / 2);
  });

  it.each(['duck', 'elephant', 'turtle'])('is as large for a %s as for a monkey', (noun) => {
    expect(getFrames(noun, 'under').animal).toEqual(getFrames('monkey', 'under').animal);
  });
});
