import type { IconName } from '@/components/common/Icon';
import type { MascotPose } from '@/components/common/Mascot';
import type { ColorName } from '@/constants/colors';
import { getExercise } from '@/data/catalog';
import { getFeedbackTrial, type SessionState } from '@/lib/domain/session/session-state';

/** Each phase has its own icon, pose and color as well as a word, since many children cannot read. */
export type TrialStatus = {
  label: string;
  icon: IconName;
  pose: MascotPose;
  frameColor: ColorName;
  contentColor: ColorName;
};

const LISTENING: TrialStatus = {
  label: 'Listen',
  icon: 'ear',
  pose: 'listening',
  frameColor: 'primary',
  contentColor: 'onPrimary',
};

const ANSWERING: TrialStatus = {
  label: 'Your turn',
  icon: 'hand-left',
  pose: 'pointing',
  frameColor: 'reward',
  contentColor: 'text',
};

const TRIAL_STATUSES = {
  listening: LISTENING,
  earlyTap: { ...LISTENING, label: 'Listen first' },
  answering: ANSWERING,
  submitting: { ...ANSWERING, label: 'Then tap Done' },
  correct: {
    label: 'Yes!',
    icon: 'checkmark-circle',
    pose: 'celebrating',
    frameColor: 'success',
    contentColor: 'onPrimary',
  },
  incorrect: {
    label: 'Good try. Look!',
    icon: 'eye',
    pose: 'encouraging',
    frameColor: 'surface',
    contentColor: 'text',
  },
  skipped: {
    label: 'Skipped',
    icon: 'play-skip-forward',
    pose: 'greeting',
    frameColor: 'accent',
    contentColor: 'text',
  },
} satisfies Record<string, TrialStatus>;

function isAwaitingDone({ activeSession, turn }: SessionState): boolean {
  const { requiresSubmit } = getExercise(turn.exerciseId);
  return requiresSubmit && activeSession.session.autoScore && turn.taps.length > 0;
}

export function getTrialStatus(state: SessionState): TrialStatus {
  const trial = getFeedbackTrial(state);
  if (trial) return TRIAL_STATUSES[trial.result];
  if (state.phase === 'answering') {
    return isAwaitingDone(state) ? TRIAL_STATUSES.submitting : TRIAL_STATUSES.answering;
  }
  return state.turn.earlyTapCount > 0 ? TRIAL_STATUSES.earlyTap : TRIAL_STATUSES.listening;
}
