import uniqBy from 'lodash/uniqBy';

import { getFrame, layOutPicture } from '@/components/scene/scene-layout';
import { SCENE_ITEMS } from '@/test/support/catalog-levels';
import { createSceneItem } from '@/test/support/scene-factories';

const SMALL_PHONE = { width: 344, height: 300 };
const LARGE_PHONE = { width: 374, height: 580 };
const LANDSCAPE_TABLET = { width: 1200, height: 600 };
const WHOLE_SCENE = { x: 0, y: 0, w: 1, h: 1 };

describe('getFrame', () => {
  it('uses the full width on a phone', () => {
    expect(getFrame(WHOLE_SCENE, SMALL_PHONE)).toEqual({ left: 0, top: 0, ...SMALL_PHONE });
  });

  it('centers a narrower area on a landscape tablet', () => {
    expect(getFrame(WHOLE_SCENE, LANDSCAPE_TABLET)).toMatchObject({ left: 210, width: 780 });
  });
});

describe('layOutPicture', () => {
  const big = layOutPicture(createSceneItem({ size: 'big' }), SMALL_PHONE);
  const little = layOutPicture(createSceneItem({ size: 'little' }), SMALL_PHONE);

  it('draws a big item at least twice as tall as a little one', () => {
    const heightRatio = big.layers.at(-1).frame.height / little.layers.at(-1).frame.height;
    expect(heightRatio).toBeGreaterThanOrEqual(2);
  });

  it('gives big and little items the same canvas', () => {
    expect(little.size).toEqual(big.size);
  });

  it('returns an empty canvas before the scene is measured', () => {
    const emptySize = { width: 0, height: 0 };
    expect(layOutPicture(createSceneItem(), emptySize).size).toEqual(emptySize);
  });

  it.each([SMALL_PHONE, LARGE_PHONE, LANDSCAPE_TABLET])(
    'fits every catalog picture in its bounds at $width x $height',
    (sceneSize) => {
      const items = uniqBy(SCENE_ITEMS, ({ label, w, h }) => `${label} ${w} ${h}`);
      const overflowingItems = items.filter((item) => {
        const { size } = layOutPicture(item, sceneSize);
        const frame = getFrame(item, sceneSize);
        return size.width > frame.width || size.height > frame.height;
      });
      expect(overflowingItems).toEqual([]);
    },
  );
});
