import type { ReactElement } from 'react';

import { SwitchRow } from '@/components/common/SwitchRow';
import { formatCount } from '@/lib/domain/text/format-count';
import { useSessionEvents } from '@/lib/hooks/session/use-session-events';
import { useStudentName } from '@/lib/hooks/session/use-student-name';
import { sessionEvents } from '@/lib/store/session/session-slice';

type Props = { studentId: string; trialCount: number; isPresent: boolean };

export function RosterRow({ studentId, trialCount, isPresent }: Props): ReactElement {
  const sendEvent = useSessionEvents();
  const studentName = useStudentName(studentId);
  const createEvent = isPresent ? sessionEvents.studentLeft : sessionEvents.studentReturned;

  return (
    <SwitchRow
      label={studentName}
      description={`${formatCount(trialCount, 'trial')} finished`}
      value={isPresent}
      onChange={() => sendEvent(createEvent(studentId))}
    />
  );
}
