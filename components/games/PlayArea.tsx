import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Mascot, type MascotPose } from '@/components/common/Mascot';
import type { GameState } from '@/lib/domain/games/game-state';
import {
  getBurstPose,
  getCelebratingMascotPose,
  getWatchingMascotPose,
} from '@/lib/domain/games/poses';

import type { Game } from './game-definition';
import { Sprite, type SpriteImage } from './Sprite';
import { SPRITE_IMAGES } from './sprite-images';
import { usePointerGesture } from './use-pointer-gesture';

const MASCOT_SIZE = 104;

function createMascotImage(pose: MascotPose): SpriteImage {
  return {
    Image: ({ width }) => <Mascot pose={pose} size={width} />,
    width: MASCOT_SIZE,
    height: MASCOT_SIZE,
  };
}

const WATCHING_MASCOT = createMascotImage('greeting');
const CELEBRATING_MASCOT = createMascotImage('celebrating');

type Props<State> = {
  game: Game<State>;
  label: string;
  isRunning: boolean;
  isEnding: boolean;
  /** The game's own sprites. */
  children: ReactNode;
};

/** Takes touches anywhere on the screen, so a child need not hit the ball or the basket. */
export function PlayArea<State extends GameState>({
  game,
  label,
  isRunning,
  isEnding,
  children,
}: Props<State>): ReactElement {
  const gesture = usePointerGesture(game, isRunning);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: withTiming(isEnding ? 0 : 1) }));

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View
        accessible
        role="img"
        aria-label={label}
        style={[StyleSheet.absoluteFill, fadeStyle]}
      >
        <Sprite game={game} image={WATCHING_MASCOT} getPose={getWatchingMascotPose} />
        <Sprite game={game} image={CELEBRATING_MASCOT} getPose={getCelebratingMascotPose} />
        {children}
        <Sprite game={game} image={SPRITE_IMAGES.burst} getPose={getBurstPose} />
      </Animated.View>
    </GestureDetector>
  );
}
