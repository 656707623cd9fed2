import { type ReactElement, useState } from 'react';

import { AlertBanner } from './AlertBanner';
import { DamagedRecordsDialog } from './DamagedRecordsDialog';

type Props = { keyNames: string[]; onDismiss: () => void };

export function DamagedRecordsAlert({ keyNames, onDismiss }: Props): ReactElement {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <AlertBanner message="Some records are damaged" onShowDetails={() => setIsDialogOpen(true)} />
      {isDialogOpen && <DamagedRecordsDialog keyNames={keyNames} onClose={onDismiss} />}
    </>
  );
}
