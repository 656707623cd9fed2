import { LinearGradient } from 'expo-linear-gradient';
import type { FC, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SvgProps } from 'react-native-svg';

import DaySky from '@/assets/games/skies/day.svg';
import RainbowSky from '@/assets/games/skies/rainbow.svg';
import SunsetSky from '@/assets/games/skies/sunset.svg';
import { skyGradients } from '@/constants/colors';
import { type Playfield, toScreenPoint } from '@/lib/domain/games/playfield';

const SKIES = [
  { gradient: skyGradients.day, Sky: DaySky },
  { gradient: skyGradients.rainbow, Sky: RainbowSky },
  { gradient: skyGradients.sunset, Sky: SunsetSky },
];

/** In playfield units. The pictures extend below y = 0 to cover the bottom inset. */
const SKY_BOUNDS = { top: 560, height: 360 };
const GROUND_BOUNDS = { top: 300, height: 380 };

type Props = {
  playfield: Playfield;
  /** Selects the sky. */
  seed: number;
  Ground: FC<SvgProps>;
};

/** The pictures are wider than a tablet, and a narrower screen shows their middle. */
export function GameBackdrop({ playfield, seed, Ground }: Props): ReactElement {
  const { gradient, Sky } = SKIES[seed % SKIES.length];
  const layers = [
    { Image: Sky, ...SKY_BOUNDS },
    { Image: Ground, ...GROUND_BOUNDS },
  ];

  return (
    <LinearGradient
      aria-hidden
      colors={gradient}
      locations={[0, 0.7]}
      style={StyleSheet.absoluteFill}
    >
      {layers.map(({ Image, top, height }) => (
        <View
          key={top}
          style={[styles.layer, { top: toScreenPoint({ x: 0, y: top }, playfield).y }]}
        >
          <Image
            width="100%"
            height={height * playfield.scale}
            preserveAspectRatio="xMidYMin slice"
          />
        </View>
      ))}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: 0, right: 0 },
});
