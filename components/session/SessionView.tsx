import { type ReactElement, useDeferredValue } from 'react';

import { isSummaryShown, type SessionState } from '@/lib/domain/session/session-state';
import { useSessionEffects } from '@/lib/hooks/session/use-session-effects';
import { useTrialFeedback } from '@/lib/hooks/session/use-trial-feedback';

import { RewardView } from './RewardView';
import { RosterDialog } from './RosterDialog';
import { StopDialog } from './StopDialog';
import { SummaryView } from './summary/SummaryView';
import { TrialView } from './TrialView';

type Props = { latestState: SessionState };

export function SessionView({ latestState }: Props): ReactElement {
  useSessionEffects(latestState);
  // Rendering feedback or a new scene can outlast a frame, and must delay neither an outline nor speech.
  const state = useDeferredValue(latestState);
  useTrialFeedback(state);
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
