import type { ComponentType, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { toScreenPoint } from '@/lib/domain/games/playfield';
import type { PoseGetter } from '@/lib/domain/games/poses';

import type { Game } from './game-definition';

type SpriteSize = { width: number; height: number };

/** A picture and its size in playfield units. A pose positions and scales it by its center. */
export type SpriteImage = SpriteSize & { Image: ComponentType<SpriteSize> };

type Props<State> = {
  game: Game<State>;
  image: SpriteImage;
  /** A worklet. */
  getPose: PoseGetter<NoInfer<State>>;
  index?: number;
  testID?: string;
};

export function Sprite<State>({
  game: { state, playfield },
  image,
  getPose,
  index = 0,
  testID,
}: Props<State>): ReactElement {
  const width = image.width * playfield.scale;
  const height = image.height * playfield.scale;

  const poseStyle = useAnimatedStyle(() => {
    const pose = getPose(state.get(), playfield, index);
    if (!pose) return { opacity: 0 };
    const center = toScreenPoint(pose, playfield);
    return {
      opacity: pose.opacity ?? 1,
      transform: [
        { translateX: center.x - width / 2 },
        { translateY: center.y - height / 2 },
        { rotate: `${(pose.rotation ?? 0).toFixed(1)}deg` },
        { scale: pose.scale ?? 1 },
        { scaleY: pose.scaleY ?? 1 },
      ],
    };
  });

  return (
    <Animated.View testID={testID} style={[styles.sprite, poseStyle]}>
      <image.Image width={width} height={height} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  sprite: { position: 'absolute', left: 0, top: 0, pointerEvents: 'none' },
});
