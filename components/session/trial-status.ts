import type { IconName } from '@/components/common/Icon';
import type { MascotPose } from '@/components/common/Mascot';
import type { ColorName } from '@/constants/colors';
import { getFeedbackTrial, type SessionState } from '@/lib/domain/session/session-state';

/** A status differs from every other in its word, icon and color, since many children cannot read. */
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

const TRIAL_STATUSES = {
  listening: LISTENING,
  earlyTap: { ...LISTENING, label: 'Listen first' },
  answering: {
    label: 'Your turn',
    icon: 'hand-left',
    pose: 'pointing',
    frameColor: 'reward',
    contentColor: 'text',
  },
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

export function getTrialStatus(state: SessionState): TrialStatus {
  const trial = getFeedbackTrial(state);
  if (trial) return TRIAL_STATUSES[trial.result];
  if (state.phase === 'answering') return TRIAL_STATUSES.answering;
  return state.turn.earlyTapCount > 0 ? TRIAL_STATUSES.earlyTap : TRIAL_STATUSES.listening;
}
