import times from 'lodash/times';

import ArrowUp from '@/assets/games/arrow-up.svg';
import ArrowsSideways from '@/assets/games/arrows-sideways.svg';
import Backboard from '@/assets/games/backboard.svg';
import Basketball from '@/assets/games/balls/basketball.svg';
import BeachBall from '@/assets/games/balls/beach.svg';
import BonusBall from '@/assets/games/balls/bonus.svg';
import DottedBall from '@/assets/games/balls/dotted.svg';
import SmilingBall from '@/assets/games/balls/smiling.svg';
import StripedBall from '@/assets/games/balls/striped.svg';
import Basket from '@/assets/games/basket.svg';
import Burst from '@/assets/games/burst.svg';
import Cloud from '@/assets/games/cloud.svg';
import Hand from '@/assets/games/hand.svg';
import Net from '@/assets/games/net.svg';
import { isBonusBall } from '@/lib/domain/games/ball';
import { BASKETBALL_RADIUS } from '@/lib/domain/games/basketball/ball-flight';
import { FAR_BALL_SCALE } from '@/lib/domain/games/basketball/basketball-poses';
import { MAX_BASKETBALL_COUNT } from '@/lib/domain/games/basketball/basketball-state';
import { BASKET_WIDTH } from '@/lib/domain/games/catch/basket';
import { CATCH_BALL_COUNT, CATCH_BONUS_INTERVAL } from '@/lib/domain/games/catch/catch-state';

import type { SpriteImage } from './Sprite';

const BASKETBALL_SIZE = (2 * BASKETBALL_RADIUS) / FAR_BALL_SCALE;
const CATCH_BALL_SIZE = 58;
const CATCH_BALLS = [BeachBall, DottedBall, SmilingBall, Basketball, StripedBall];

/** Each file is centered on its anchor: the rim of the hoop or the basket, or the fingertip. */
export const SPRITE_IMAGES = {
  arrowUp: { Image: ArrowUp, width: 60, height: 110 },
  arrowsSideways: { Image: ArrowsSideways, width: 240, height: 56 },
  backboard: { Image: Backboard, width: 200, height: 352 },
  basket: { Image: Basket, width: BASKET_WIDTH, height: 144 },
  burst: { Image: Burst, width: 280, height: 280 },
  cloud: { Image: Cloud, width: 128, height: 84 },
  hand: { Image: Hand, width: 120, height: 170 },
  net: { Image: Net, width: 104, height: 136 },
} satisfies Record<string, SpriteImage>;

export const BASKETBALL_IMAGES: SpriteImage[] = times(MAX_BASKETBALL_COUNT, (id) => ({
  Image: isBonusBall(id, MAX_BASKETBALL_COUNT) ? BonusBall : Basketball,
  width: BASKETBALL_SIZE,
  height: BASKETBALL_SIZE,
}));

export const CATCH_BALL_IMAGES: SpriteImage[] = times(CATCH_BALL_COUNT, (id) => ({
  Image: isBonusBall(id, CATCH_BONUS_INTERVAL) ? BonusBall : CATCH_BALLS[id % CATCH_BALLS.length],
  width: CATCH_BALL_SIZE,
  height: CATCH_BALL_SIZE,
}));
