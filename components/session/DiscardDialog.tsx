import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { formatCount } from '@/lib/domain/text/format-count';

type Props = { trialCount: number; onConfirm: () => void; onCancel: () => void };

export function DiscardDialog({ trialCount, onConfirm, onCancel }: Props): ReactElement {
  return (
    <ConfirmDialog
      title="Discard this session?"
      message={`${formatCount(trialCount, 'trial')} will be deleted, with no report or progress kept. This cannot be undone.`}
      confirmLabel="Discard session"
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
}
