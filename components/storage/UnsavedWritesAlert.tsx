import { type ReactElement, useEffect, useState } from 'react';

import { Button } from '@/components/common/Button';
import { Dialog } from '@/components/common/Dialog';
import { Notice } from '@/components/common/Notice';
import { useAppDispatch } from '@/lib/hooks/use-store';
import { retryWrites } from '@/lib/store/storage/storage-thunks';

import { AlertBanner } from './AlertBanner';

export const RETRY_INTERVAL_MS = 5000;

/** Retries the failed writes for as long as it is mounted. */
export function UnsavedWritesAlert(): ReactElement {
  const dispatch = useAppDispatch();
  const [dialogState, setDialogState] = useState<'closed' | 'open' | 'retried'>('closed');
  const closeDialog = (): void => setDialogState('closed');

  useEffect(() => {
    const timer = setInterval(() => void dispatch(retryWrites()), RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dispatch]);

  async function handleRetry(): Promise<void> {
    await dispatch(retryWrites());
    setDialogState('retried');
  }

  return (
    <>
      <AlertBanner message="Changes not saved yet" onShowDetails={() => setDialogState('open')} />
      {dialogState !== 'closed' && (
        <Dialog
          title="Keep Fennlo open"
          message="Your latest changes could not be saved, most likely because this device is full. Free up some space. You can keep working while Fennlo tries again, but closing it now would lose those changes."
          onDismiss={closeDialog}
          actions={
            <>
              <Button label="Try again" onPress={handleRetry} />
              <Button label="Keep working" variant="secondary" onPress={closeDialog} />
            </>
          }
        >
          {dialogState === 'retried' && (
            <Notice
              tone="error"
              message="Still not saved. If this device has free space, back up in Settings, then delete former students."
            />
          )}
        </Dialog>
      )}
    </>
  );
}
