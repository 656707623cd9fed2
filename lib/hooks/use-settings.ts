import type { Settings } from '@/lib/domain/records/settings';
import { selectSettings } from '@/lib/store/settings/settings-slice';
import { updateSettings } from '@/lib/store/settings/settings-thunks';

import { useAppDispatch, useAppSelector } from './use-store';

export function useSettings(): [Settings, (changes: Partial<Settings>) => void] {
  const dispatch = useAppDispatch();
  return [useAppSelector(selectSettings), (changes) => void dispatch(updateSettings(changes))];
}
