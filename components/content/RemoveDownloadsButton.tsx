import { type ReactElement, useState } from 'react';

import { Button } from '@/components/common/Button';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { useAppDispatch } from '@/lib/hooks/use-store';
import { useToast } from '@/lib/hooks/use-toast';
import { removeDownloads } from '@/lib/store/content/content-thunks';

export function RemoveDownloadsButton(): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);

  function handleConfirm(): void {
    setIsConfirming(false);
    dispatch(removeDownloads()).catch(() =>
      showToast('Could not remove the downloads. Try again.'),
    );
  }

  return (
    <>
      <Button
        label="Remove downloads"
        variant="plainDanger"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Remove downloads?"
          message="Sessions will need the internet to download their audio again. Students and reports are kept."
          confirmLabel="Remove"
          onConfirm={handleConfirm}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
