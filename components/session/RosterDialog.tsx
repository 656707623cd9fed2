import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { commonStyles } from '@/components/common/common-styles';
import { Dialog } from '@/components/common/Dialog';
import { getTrials, type SessionState } from '@/lib/domain/session/session-state';
import { useSessionEvents } from '@/lib/hooks/session/use-session-events';
import { sessionEvents } from '@/lib/store/session/session-slice';

import { RosterRow } from './RosterRow';

type Props = { state: SessionState };

/** Takes a student who leaves out of the rotation, and puts one who returns back in. */
export function RosterDialog({ state }: Props): ReactElement {
  const sendEvent = useSessionEvents();
  const { plans, removedStudentIds } = state.activeSession;
  const closeDialog = (): void => sendEvent(sessionEvents.dialogClosed());

  return (
    <Dialog
      title="Who is here?"
      isScrollable={false}
      onDismiss={closeDialog}
      actions={<Button label="Continue" onPress={closeDialog} />}
    >
      <FlatList
        data={plans}
        keyExtractor={(plan) => plan.studentId}
        contentContainerStyle={commonStyles.dialogListContent}
        ListHeaderComponent={
          <AppText color="mutedText">
            Turn off a student who left. Their finished trials are kept.
          </AppText>
        }
        renderItem={({ item: { studentId } }) => (
          <RosterRow
            studentId={studentId}
            trialCount={getTrials(state, studentId).length}
            isPresent={!removedStudentIds.includes(studentId)}
          />
        )}
      />
    </Dialog>
  );
}
