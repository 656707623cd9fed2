import type { ReactElement } from 'react';

import { DoubleTapGuard } from '@/components/common/DoubleTapGuard';
import { isSummaryShown, type SessionState } from '@/lib/domain/session/session-state';
import { useSessionEffects } from '@/lib/hooks/session/use-session-effects';

import { RewardView } from './RewardView';
import { RosterDialog } from './RosterDialog';
import { StopDialog } from './StopDialog';
import { SummaryView } from './summary/SummaryView';
import { TrialView } from './TrialView';

type Props = { state: SessionState };

function getViewName(state: SessionState): 'trial' | 'game' | 'summary' {
  if (isSummaryShown(state)) return 'summary';
  return state.phase === 'game' ? 'game' : 'trial';
}

export function SessionView({ state }: Props): ReactElement {
  useSessionEffects(state);
  const viewName = getViewName(state);

  return (
    <>
      {viewName === 'trial' && <TrialView latestState={state} />}
      {viewName === 'game' && <RewardView state={state} />}
      {viewName === 'summary' && <SummaryView state={state} />}
      {/* In a game, the guard would absorb a whole drag that starts early. */}
      {viewName !== 'game' && <DoubleTapGuard key={viewName} />}
      {state.dialog === 'stop' && <StopDialog state={state} />}
      {state.dialog === 'roster' && <RosterDialog state={state} />}
    </>
  );
}
