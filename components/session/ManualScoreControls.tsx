import { type ReactElement, useEffect } from 'react';

import { commonStyles } from '@/components/common/common-styles';
import { IconButton } from '@/components/common/IconButton';
import { formatAnswer } from '@/lib/domain/session/trial-record';
import { useSessionEvents } from '@/lib/hooks/session/use-session-events';
import { useToast } from '@/lib/hooks/use-toast';
import { getTrialContent } from '@/lib/store/session/session-catalog';
import { sessionEvents } from '@/lib/store/session/session-slice';

import { ToolButton } from './ToolButton';

/** Longer than a child's stray tap, which must not mark the right pictures. */
const ANSWER_HOLD_MS = 250;

type Props = {
  exerciseId: string;
  disabled: boolean;
  onAnswerHeldChange: (isHeld: boolean) => void;
};

export function ManualScoreControls({
  exerciseId,
  disabled,
  onAnswerHeldChange,
}: Props): ReactElement {
  const sendEvent = useSessionEvents();
  const showToast = useToast();

  // An interruption can unmount Answer while it is held, and `onPressOut` is then never called.
  useEffect(() => () => onAnswerHeldChange(false), [onAnswerHeldChange]);

  return (
    <>
      <ToolButton
        label="Answer"
        icon="eye"
        accessibilityHint="Names the answer. Hold to mark it on the pictures."
        disabled={disabled}
        delayLongPress={ANSWER_HOLD_MS}
        onLongPress={() => onAnswerHeldChange(true)}
        onPressOut={() => onAnswerHeldChange(false)}
        onPress={() => showToast(`Answer: ${formatAnswer(getTrialContent(exerciseId))}`)}
      />
      <IconButton
        label="Mark correct"
        icon="checkmark-sharp"
        variant="success"
        disabled={disabled}
        onPress={() => sendEvent(sessionEvents.trialMarked('correct'))}
        style={commonStyles.fill}
      />
      <IconButton
        label="Mark incorrect"
        icon="close-sharp"
        variant="danger"
        disabled={disabled}
        onPress={() => sendEvent(sessionEvents.trialMarked('incorrect'))}
        style={commonStyles.fill}
      />
    </>
  );
}
