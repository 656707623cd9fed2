import type { ReactElement } from 'react';

import { RewardGame } from '@/components/games/RewardGame';
import { getRewardCount, getRewardGameId } from '@/lib/domain/session/rewards';
import { isSessionPaused, type SessionState } from '@/lib/domain/session/session-state';
import { useIsAppInactive } from '@/lib/hooks/session/use-is-app-inactive';
import { useSessionEvents } from '@/lib/hooks/session/use-session-events';
import { useStudentName } from '@/lib/hooks/session/use-student-name';
import { useAppSelector } from '@/lib/hooks/use-store';
import { sessionEvents } from '@/lib/store/session/session-slice';
import { selectSettings } from '@/lib/store/settings/settings-slice';

type Props = { state: SessionState };

export function RewardView({ state }: Props): ReactElement {
  const sendEvent = useSessionEvents();
  const { rewardGame } = useAppSelector(selectSettings);
  const { studentId } = state.turn;
  const studentName = useStudentName(studentId);
  // No speech or noise player is open during a game, so none reports a call.
  const isAppInactive = useIsAppInactive();

  return (
    <RewardGame
      gameId={getRewardGameId(rewardGame, getRewardCount(state, studentId))}
      studentName={studentName}
      isPaused={isSessionPaused(state) || isAppInactive}
      onFinish={() => sendEvent(sessionEvents.gameEnded())}
    />
  );
}
