import noop from 'lodash/noop';
import { type ReactElement, useState } from 'react';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Dialog } from '@/components/common/Dialog';
import { useAppDispatch } from '@/lib/hooks/use-store';
import { PLACEHOLDER_STUDENT_NAME } from '@/lib/storage/student-records';
import { removeCorruptRecords } from '@/lib/store/storage/storage-thunks';

import { UnreadableRecordList } from './UnreadableRecordList';

type Step = 'details' | 'confirming' | 'removing' | 'notRemoved';

type Props = { keyNames: string[]; onClose: () => void };

const DETAILS_MESSAGE =
  'Fennlo has left them untouched, and everything else still opens. Restarting this device may help. If you have a backup, restore it in Settings to get them back.';
const NOT_REMOVED_MESSAGE =
  'These were not removed, because this device would not open them and they may be intact. Restart the device, then open Fennlo again.';

export function CorruptRecordsDialog({ keyNames, onClose }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const [step, setStep] = useState<Step>('details');

  async function removeRecords(): Promise<void> {
    setStep('removing');
    await dispatch(removeCorruptRecords()).catch(noop);
    // The dialog is still mounted only if a record is still unreadable.
    setStep('notRemoved');
  }

  if (step === 'confirming' || step === 'removing') {
    return (
      <Dialog
        title="Remove the damaged records?"
        message={`This cannot be undone. Everything that can be read is kept, and a student whose name was damaged is listed as “${PLACEHOLDER_STUDENT_NAME}”. If you have a backup, restore it first.`}
        onDismiss={onClose}
        actions={
          <>
            <Button
              label="Remove"
              variant="danger"
              isBusy={step === 'removing'}
              onPress={removeRecords}
            />
            <Button label="Cancel" variant="secondary" onPress={() => setStep('details')} />
          </>
        }
      />
    );
  }
  return (
    <Dialog
      title="Damaged records"
      onDismiss={onClose}
      actions={
        <>
          <Button label="Keep them for now" onPress={onClose} />
          {step === 'details' && (
            <Button
              label="Remove damaged records"
              variant="plainDanger"
              onPress={() => setStep('confirming')}
            />
          )}
        </>
      }
    >
      <UnreadableRecordList heading="These could not be read:" keyNames={keyNames} />
      <AppText>{step === 'details' ? DETAILS_MESSAGE : NOT_REMOVED_MESSAGE}</AppText>
    </Dialog>
  );
}
