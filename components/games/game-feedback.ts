import { ImpactFeedbackStyle } from 'expo-haptics';

import type { GameEvent } from '@/lib/domain/games/game-state';
import type { SoundName } from '@/lib/hooks/use-sound-effects';

/** In ascending pitch. */
const SCORE_SOUNDS: SoundName[] = ['score1', 'score2', 'score3', 'score4', 'score5'];

export const EVENT_IMPACTS: Record<GameEvent, ImpactFeedbackStyle> = {
  throw: ImpactFeedbackStyle.Soft,
  bounce: ImpactFeedbackStyle.Light,
  score: ImpactFeedbackStyle.Medium,
  bonus: ImpactFeedbackStyle.Heavy,
};

/** `score` includes the event's points. */
export function getEventSound(event: GameEvent, score: number): SoundName {
  return event === 'score' ? SCORE_SOUNDS[(score - 1) % SCORE_SOUNDS.length] : event;
}
