import { type ReactElement, useState } from 'react';

import { Button } from '@/components/common/Button';
import { Dialog } from '@/components/common/Dialog';
import { useThunkQuery } from '@/lib/hooks/use-thunk-query';
import { readUnfinishedSession } from '@/lib/store/session/session-thunks';

import { RecoveryDialog } from './RecoveryDialog';

type Props = { onResume: () => void };

/** Asks what to do with a session that a kill or a crash left unfinished, if there is one. */
export function SessionRecovery({ onResume }: Props): ReactElement | null {
  const query = useThunkQuery(readUnfinishedSession);
  const [isResolved, setIsResolved] = useState(false);
  const markResolved = (): void => setIsResolved(true);

  if (isResolved || query.status === 'loading') return null;

  if (query.status === 'failed') {
    return (
      <Dialog
        title="Could not read the unfinished session"
        message="Saved reports are not affected. Starting a new session replaces the unfinished one."
        onDismiss={markResolved}
        actions={
          <>
            <Button label="Try again" onPress={query.reload} />
            <Button label="Not now" variant="secondary" onPress={markResolved} />
          </>
        }
      />
    );
  }

  return (
    query.data && <RecoveryDialog {...query.data} onResume={onResume} onClosed={markResolved} />
  );
}
