import { type ReactElement, useState } from 'react';

import { AlertBanner } from './AlertBanner';
import { CorruptRecordsDialog } from './CorruptRecordsDialog';

type Props = { keyNames: string[]; onDismiss: () => void };

export function CorruptRecordsAlert({ keyNames, onDismiss }: Props): ReactElement {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <AlertBanner message="Some records are damaged" onShowDetails={() => setIsDialogOpen(true)} />
      {isDialogOpen && <CorruptRecordsDialog keyNames={keyNames} onClose={onDismiss} />}
    </>
  );
}
