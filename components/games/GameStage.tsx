import { impactAsync } from 'expo-haptics';
import noop from 'lodash/noop';
import random from 'lodash/random';
import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion, useSharedValue } from 'react-native-reanimated';

import { LEFT_TO_RIGHT } from '@/components/common/common-styles';
import { GAME_DURATION_MS, PLAY_DURATION_MS } from '@/lib/domain/games/game-clock';
import type { GameEvent, GameState } from '@/lib/domain/games/game-state';
import { usePausableTimeout } from '@/lib/hooks/use-pausable-timeout';
import { useSoundEffects } from '@/lib/hooks/use-sound-effects';

import type { GameDefinition } from './game-definition';
import { EVENT_IMPACTS, getEventSound } from './game-feedback';
import { GameBackdrop } from './GameBackdrop';
import { GameEnding } from './GameEnding';
import { GameHeader } from './GameHeader';
import { PlayArea } from './PlayArea';
import { useGameLoop } from './use-game-loop';
import { usePlayfield } from './use-playfield';

const MAX_SEED = 1_000_000;

export type GameStageProps = { studentName: string; isPaused: boolean; onFinish: () => void };

type Props<State> = GameStageProps & { definition: GameDefinition<State> };

export function GameStage<State extends GameState>({
  definition: { label, createState, stepGame, Ground, Sprites },
  studentName,
  isPaused,
  onFinish,
}: Props<State>): ReactElement {
  const playSound = useSoundEffects();
  const isMotionReduced = useReducedMotion();
  const playfield = usePlayfield();
  const [seed] = useState(() => random(MAX_SEED));
  const [score, setScore] = useState(0);
  const [isEnding, setIsEnding] = useState(false);
  const hasFinishedRef = useRef(false);
  const state = useSharedValue(createState({ seed, isMotionReduced }));
  const game = { state, playfield };
  const isRunning = !isPaused && !isEnding;

  function handleEvent(event: GameEvent, nextScore: number): void {
    setScore(nextScore);
    playSound(getEventSound(event, nextScore));
    impactAsync(EVENT_IMPACTS[event]).catch(noop);
  }

  function startEnding(): void {
    setIsEnding(true);
    playSound('ending');
  }

  function finishGame(): void {
    if (hasFinishedRef.current) return;
    hasFinishedRef.current = true;
    onFinish();
  }

  useGameLoop(game, stepGame, isRunning, handleEvent);
  usePausableTimeout(PLAY_DURATION_MS, isPaused, startEnding);
  usePausableTimeout(GAME_DURATION_MS, isPaused, finishGame);

  return (
    <View style={[styles.stage, LEFT_TO_RIGHT]}>
      <GameBackdrop playfield={playfield} seed={seed} Ground={Ground} />
      <PlayArea game={game} label={label} isRunning={isRunning} isEnding={isEnding}>
        <Sprites game={game} />
      </PlayArea>
      {isEnding && <GameEnding studentName={studentName} score={score} />}
      <GameHeader state={state} score={score} onEndPress={finishGame} />
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden' },
});
