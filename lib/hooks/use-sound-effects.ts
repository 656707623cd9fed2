import bell from '@/assets/sounds/bell.wav';
import boing from '@/assets/sounds/boing.wav';
import bonus from '@/assets/sounds/bonus.wav';
import bounce from '@/assets/sounds/bounce.wav';
import buzz from '@/assets/sounds/buzz.wav';
import cheer from '@/assets/sounds/cheer.wav';
import chime from '@/assets/sounds/chime.wav';
import ending from '@/assets/sounds/ending.wav';
import score1 from '@/assets/sounds/score-1.wav';
import score2 from '@/assets/sounds/score-2.wav';
import score3 from '@/assets/sounds/score-3.wav';
import score4 from '@/assets/sounds/score-4.wav';
import score5 from '@/assets/sounds/score-5.wav';
import softTone from '@/assets/sounds/soft-tone.wav';
import throwSound from '@/assets/sounds/throw.wav';

import { useServices } from './use-services';

const FEEDBACK_ASSETS = { chime, bell, cheer, buzz, boing, softTone };
const SCORE_ASSETS = { score1, score2, score3, score4, score5, bonus };
const SOUND_ASSETS = { ...FEEDBACK_ASSETS, ...SCORE_ASSETS, throw: throwSound, bounce, ending };

export type SoundName = keyof typeof SOUND_ASSETS | 'silent';

/** Returns a function that plays a bundled sound over whatever else is playing. */
export function useSoundEffects(): (name: SoundName) => void {
  const { audioPlayer } = useServices();
  return (name) => {
    if (name !== 'silent') audioPlayer.playSoundEffect(SOUND_ASSETS[name]);
  };
}
