import difference from 'lodash/difference';
import { type ReactElement, useState } from 'react';

import { useAppSelector } from '@/lib/hooks/use-store';
import { selectStorageFaults } from '@/lib/store/storage/storage-slice';

import { CorruptRecordsAlert } from './CorruptRecordsAlert';
import { UnsavedWritesAlert } from './UnsavedWritesAlert';

/** A banner, since a fault can occur in mid-trial or while iOS already presents a modal. */
export function StorageAlerts(): ReactElement | null {
  const { hasUnsavedWrites, unreadableKeyNames } = useAppSelector(selectStorageFaults);
  const [dismissedKeyNames, setDismissedKeyNames] = useState<string[]>([]);

  if (hasUnsavedWrites) return <UnsavedWritesAlert />;
  if (difference(unreadableKeyNames, dismissedKeyNames).length === 0) return null;
  return (
    <CorruptRecordsAlert
      keyNames={unreadableKeyNames}
      onDismiss={() => setDismissedKeyNames(unreadableKeyNames)}
    />
  );
}
