import type { ReactElement } from 'react';

import {
  getFarBallPose,
  getFlickArrowPose,
  getFlickHandPose,
  getHoopPose,
  getNearBallPose,
  getNetPose,
} from '@/lib/domain/games/basketball/basketball-poses';
import type { BasketballState } from '@/lib/domain/games/basketball/basketball-state';

import type { Game } from './game-definition';
import { Sprite } from './Sprite';
import { BASKETBALL_IMAGES, SPRITE_IMAGES } from './sprite-images';

type Props = { game: Game<BasketballState> };

/** In drawing order, from back to front. */
export function BasketballSprites({ game }: Props): ReactElement {
  return (
    <>
      <Sprite game={game} image={SPRITE_IMAGES.backboard} getPose={getHoopPose} testID="hoop" />
      {BASKETBALL_IMAGES.map((image, index) => (
        <Sprite key={index} game={game} image={image} getPose={getFarBallPose} index={index} />
      ))}
      <Sprite game={game} image={SPRITE_IMAGES.net} getPose={getNetPose} />
      <Sprite game={game} image={SPRITE_IMAGES.arrowUp} getPose={getFlickArrowPose} />
      {BASKETBALL_IMAGES.map((image, index) => (
        <Sprite
          key={index}
          game={game}
          image={image}
          getPose={getNearBallPose}
          index={index}
          testID={`ball-${index}`}
        />
      ))}
      <Sprite game={game} image={SPRITE_IMAGES.hand} getPose={getFlickHandPose} testID="hint" />
    </>
  );
}
