import type { AudioPlayer } from 'expo-audio';
import { Platform } from 'react-native';

/** Longer than a child takes to answer. */
export const IDLE_PLAYER_TIMEOUT_MS = 60_000;

let idle: { player: AudioPlayer; timer: ReturnType<typeof setTimeout> } | null = null;

function releaseIdlePlayer(): void {
  if (!idle) return;
  clearTimeout(idle.timer);
  idle.player.release();
  idle = null;
}

/**
 * Silences `player` permanently. iOS deactivates the audio session 100 ms after its last player is
 * released, which stops a clip that starts at that moment, so there the latest player is kept, empty.
 */
export function disposePlayer(player: AudioPlayer): void {
  // Android releases a player asynchronously, so it is paused first.
  player.pause();
  if (Platform.OS !== 'ios') return player.release();

  player.replace(null);
  releaseIdlePlayer();
  idle = { player, timer: setTimeout(releaseIdlePlayer, IDLE_PLAYER_TIMEOUT_MS) };
}
