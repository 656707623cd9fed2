import type { ReactElement } from 'react';

import { isSummaryShown, type SessionState } from '@/lib/domain/session/session-state';
import { useSessionEffects } from '@/lib/hooks/session/use-session-effects';

import { RewardView } from './RewardView';
import { RosterDialog } from './RosterDialog';
import { StopDialog } from './StopDialog';
import { SummaryView } from './summary/SummaryView';
import { TrialView } from './TrialView';

type Props = { state: SessionState };

export function SessionView({ state }: Props): ReactElement {
  useSessionEffects(state);
  const showsSummary = isSummaryShown(state);

  return (
    <>
      {!showsSummary && state.phase !== 'game' && <TrialView state={state} />}
      {!showsSummary && state.phase === 'game' && <RewardView state={state} />}
      {showsSummary && <SummaryView state={state} />}
      {state.dialog === 'stop' && <StopDialog state={state} />}
      {state.dialog === 'roster' && <RosterDialog state={state} />}
    </>
  );
}
