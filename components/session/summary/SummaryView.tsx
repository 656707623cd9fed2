import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { commonStyles } from '@/components/common/common-styles';
import { Screen } from '@/components/common/Screen';
import { listTrials, type SessionState } from '@/lib/domain/session/session-state';
import { useSessionEvents } from '@/lib/hooks/session/use-session-events';
import { sessionEvents } from '@/lib/store/session/session-slice';

import { StudentResultCard } from './StudentResultCard';
import { SummaryFooter } from './SummaryFooter';
import { SummaryPraise } from './SummaryPraise';

type Props = { state: SessionState };

export function SummaryView({ state }: Props): ReactElement {
  const sendEvent = useSessionEvents();
  const isFinished = state.phase === 'finished';

  return (
    <Screen
      title="Summary"
      onBack={isFinished ? undefined : () => sendEvent(sessionEvents.reviewClosed())}
      isScrollable={false}
      footer={<SummaryFooter trialCount={listTrials(state).length} saveStatus={state.saveStatus} />}
    >
      <FlatList
        data={state.activeSession.plans}
        keyExtractor={(plan) => plan.studentId}
        renderItem={({ item: plan }) => <StudentResultCard state={state} plan={plan} />}
        initialNumToRender={4}
        windowSize={7}
        contentContainerStyle={commonStyles.scrollContent}
        ListHeaderComponent={SummaryPraise}
      />
    </Screen>
  );
}
