import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import Beach from '@/assets/images/backdrops/beach.svg';
import Classroom from '@/assets/images/backdrops/classroom.svg';
import Farm from '@/assets/images/backdrops/farm.svg';
import Kitchen from '@/assets/images/backdrops/kitchen.svg';
import Park from '@/assets/images/backdrops/park.svg';
import Playroom from '@/assets/images/backdrops/playroom.svg';
import type { Backdrop } from '@/lib/domain/catalog/scene';

import type { SvgImage } from './pictures/layer';

const BACKDROP_IMAGES: Record<Backdrop, SvgImage> = {
  beach: Beach,
  classroom: Classroom,
  farm: Farm,
  kitchen: Kitchen,
  park: Park,
  playroom: Playroom,
};

type Props = { backdrop: Backdrop };

/** The images are 2.5:1, so only their sides are cropped and the horizon keeps its height. */
export function SceneBackdrop({ backdrop }: Props): ReactElement {
  const BackdropImage = BACKDROP_IMAGES[backdrop];

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <BackdropImage width="100%" height="100%" preserveAspectRatio="xMidYMid slice" />
    </View>
  );
}
