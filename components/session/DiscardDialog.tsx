import { type ReactElement, useState } from 'react';

import { Button } from '@/components/common/Button';
import { Dialog } from '@/components/common/Dialog';
import { formatCount } from '@/lib/domain/text/format-count';

export const DISCARD_HOLD_MS = 1500;

const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

type Props = { trialCount: number; onConfirm: () => void; onCancel: () => void };

/** A child holds the device during a session, so no sequence of taps confirms this dialog. */
export function DiscardDialog({ trialCount, onConfirm, onCancel }: Props): ReactElement {
  const [isHeld, setIsHeld] = useState(false);

  return (
    <Dialog
      title="Discard this session?"
      message={`${formatCount(trialCount, 'trial')} will be deleted, with no report or progress kept. This cannot be undone.`}
      onDismiss={onCancel}
      actions={
        <>
          <Button
            label={isHeld ? 'Keep holding…' : 'Hold to discard'}
            variant="danger"
            delayLongPress={DISCARD_HOLD_MS}
            onPressIn={() => setIsHeld(true)}
            onPressOut={() => setIsHeld(false)}
            onLongPress={onConfirm}
            // A screen reader needs no hold: VoiceOver sends the tap, and TalkBack the action.
            onAccessibilityTap={onConfirm}
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={onConfirm}
          />
          <Button label="Cancel" variant="secondary" onPress={onCancel} />
        </>
      }
    />
  );
}
