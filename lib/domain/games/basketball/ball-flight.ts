'worklet';

import { applyGravity, type BallUpdate, bounceOnGround, RESTITUTION } from '../ball';
import { easeToward, STEP_SECONDS } from '../game-clock';
import type { Point } from '../game-math';
import type { Basketball } from './basketball-state';
import { NET_HEIGHT, RIM_RADIUS } from './hoop';

export const GRAVITY = 1500;
export const BASKETBALL_RADIUS = 25;

/** The ground under the hoop, at the far end of the court. */
const GROUND_Y = 205;
const NET_SPEED = 230;
const NET_EASING_MS = 60;
/** A slower contact is a roll along the rim, which makes no sound. */
const MIN_BOUNCE_SPEED = 90;

/** Seen from the front, the rim is its two ends. The ball can touch only the nearer one. */
function bounceOnRim(ball: Basketball, rim: Point): BallUpdate<Basketball> {
  const edgeX = ball.x < rim.x ? rim.x - RIM_RADIUS : rim.x + RIM_RADIUS;
  const distance = Math.hypot(ball.x - edgeX, ball.y - rim.y);
  if (distance >= BASKETBALL_RADIUS) return { ball };

  const normal = { x: (ball.x - edgeX) / distance, y: (ball.y - rim.y) / distance };
  const impactSpeed = Math.max(0, -ball.velocityX * normal.x - ball.velocityY * normal.y);
  const impulse = (1 + RESTITUTION) * impactSpeed;
  return {
    ball: {
      ...ball,
      x: edgeX + BASKETBALL_RADIUS * normal.x,
      y: rim.y + BASKETBALL_RADIUS * normal.y,
      velocityX: ball.velocityX + impulse * normal.x,
      velocityY: ball.velocityY + impulse * normal.y,
    },
    event: impactSpeed >= MIN_BOUNCE_SPEED ? 'bounce' : undefined,
  };
}

export function stepRisingBall(previousBall: Basketball): Basketball {
  const ball = applyGravity(previousBall, GRAVITY);
  return ball.velocityY > 0 ? ball : { ...ball, phase: 'falling' };
}

export function stepFallingBall(
  previousBall: Basketball,
  rim: Point,
  timeMs: number,
): BallUpdate<Basketball> {
  const ball = applyGravity(previousBall, GRAVITY);
  const isEnteringNet =
    previousBall.y > rim.y && ball.y <= rim.y && Math.abs(ball.x - rim.x) < RIM_RADIUS;
  if (isEnteringNet) {
    return {
      ball: { ...ball, phase: 'inNet', velocityX: 0, velocityY: -NET_SPEED },
      event: 'score',
    };
  }
  return bounceOnRim(bounceOnGround(ball, GROUND_Y, timeMs), rim);
}

/** The net carries the ball along with the hoop and funnels it to the center. */
export function stepBallInNet(ball: Basketball, rim: Point): Basketball {
  const y = ball.y + ball.velocityY * STEP_SECONDS;
  const phase = y > rim.y - NET_HEIGHT ? 'inNet' : 'falling';
  return { ...ball, x: easeToward(ball.x, rim.x, NET_EASING_MS), y, phase };
}
