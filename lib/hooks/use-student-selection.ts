import { type Dispatch, type SetStateAction, useState } from 'react';

import { selectSession } from '@/lib/store/session/session-slice';

import { useAppSelector } from './use-store';

/** Holds the selected student ids. Starting a session clears them, so the next group starts from none. */
export function useStudentSelection(): [string[], Dispatch<SetStateAction<string[]>>] {
  const hasSession = useAppSelector((state) => selectSession(state) !== null);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  if (hasSession && selectedIds.length > 0) setSelectedIds([]);
  return [selectedIds, setSelectedIds];
}
