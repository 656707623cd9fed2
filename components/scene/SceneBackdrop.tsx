import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import Beach from '@/assets/images/backdrops/beach.svg';
import Classroom from '@/assets/images/backdrops/classroom.svg';
import Farm from '@/assets/images/backdrops/farm.svg';
import Kitchen from '@/assets/images/backdrops/kitchen.svg';
import Park from '@/assets/images/backdrops/park.svg';
import Playroom from '@/assets/images/backdrops/playroom.svg';
import type { Backdrop, Scene, SceneItem } from '@/lib/domain/catalog/scene';

import type { SvgImage } from './pictures/layer';

const BACKDROP_IMAGES: Record<Backdrop, SvgImage> = {
  beach: Beach,
  classroom: Classroom,
  farm: Farm,
  kitchen: Kitchen,
  park: Park,
  playroom: Playroom,
};

const HORIZON_Y = 0.2;

/** A picture with an action is wide enough to reach the center from either column. */
function coversTopCenter({ x, y, w, action }: SceneItem): boolean {
  const isCentered = x < 0.45 && x + w > 0.55;
  return y < HORIZON_Y && (isCentered || action !== undefined);
}

type Props = { scene: Scene };

/** The images are 2.5:1, so only their sides are cropped and the horizon keeps its height. */
export function SceneBackdrop({ scene }: Props): ReactElement {
  const BackdropImage = BACKDROP_IMAGES[scene.imageAsset];
  // Each image has its main feature at the top center. Its plain left part suits an item there.
  const alignment = scene.items.some(coversTopCenter) ? 'xMinYMid' : 'xMidYMid';

  return (
    <View aria-hidden style={styles.backdrop}>
      <BackdropImage width="100%" height="100%" preserveAspectRatio={`${alignment} slice`} />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
