import { usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';

import { SessionView } from '@/components/session/SessionView';
import { useSessionEvents } from '@/lib/hooks/session/use-session-events';
import { useAppSelector } from '@/lib/hooks/use-store';
import { selectSession, sessionEvents } from '@/lib/store/session/session-slice';

import type { StackScreenProps } from '../navigation/routes';

export function SessionScreen({ navigation }: StackScreenProps<'Session'>): ReactElement | null {
  const state = useAppSelector(selectSession);
  const sendEvent = useSessionEvents();
  const isOpen = state !== null;

  // Android's back button and the iOS back gesture both arrive here.
  usePreventRemove(isOpen, () => sendEvent(sessionEvents.dialogOpened('stop')));

  useEffect(() => {
    if (!isOpen) navigation.popTo('Tabs');
  }, [isOpen, navigation]);

  return state && <SessionView state={state} />;
}
