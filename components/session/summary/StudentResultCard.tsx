import { type ReactElement, useState } from 'react';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { LinkRow } from '@/components/common/LinkRow';
import { StudentHeading } from '@/components/students/StudentHeading';
import { CATEGORIES, formatLevel } from '@/lib/domain/catalog/categories';
import type { SessionPlan } from '@/lib/domain/records/session';
import type { Trial } from '@/lib/domain/records/trial';
import type { SessionState } from '@/lib/domain/session/session-state';
import { getFirstName } from '@/lib/domain/students/student-name';
import { formatCount } from '@/lib/domain/text/format-count';
import { useSessionEvents } from '@/lib/hooks/session/use-session-events';
import { useStudentName } from '@/lib/hooks/session/use-student-name';
import { createStudentRecord } from '@/lib/store/session/session-records';
import { sessionEvents } from '@/lib/store/session/session-slice';

import { PlacementResult } from './PlacementResult';
import { PracticeResult } from './PracticeResult';
import { TrialCorrectionRow } from './TrialCorrectionRow';

type Props = { state: SessionState; plan: SessionPlan };

function describeChanges({ originalScores }: SessionState, trials: Trial[]): string {
  const changedCount = trials.filter((trial) => originalScores[trial.id]).length;
  if (changedCount === 0) return 'You can change any result before saving.';
  return `${formatCount(changedCount, 'result was', 'results were')} changed.`;
}

export function StudentResultCard({ state, plan }: Props): ReactElement {
  const sendEvent = useSessionEvents();
  const studentName = useStudentName(plan.studentId);
  // Collapsed at first, so that a child who is still tapping changes no result.
  const [isExpanded, setIsExpanded] = useState(false);
  const record = createStudentRecord(state, plan);
  const hasLeft = state.activeSession.removedStudentIds.includes(plan.studentId);
  const canReturn = hasLeft && state.phase === 'finished' && record?.session.status !== 'completed';
  const isPlacement = plan.mode === 'placement';
  const caption = isPlacement
    ? `${CATEGORIES[plan.categoryId].title}, Find my level`
    : formatLevel(plan.categoryId, plan.level);

  return (
    <Card>
      <StudentHeading name={studentName} caption={caption} />
      {record ? (
        <>
          {isPlacement ? (
            <PlacementResult plan={plan} record={record} />
          ) : (
            <PracticeResult record={record} />
          )}
          <LinkRow
            label={`Review ${formatCount(record.trials.length, 'trial')}`}
            description={describeChanges(state, record.trials)}
            isExpanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
          />
          {isExpanded &&
            record.trials.map((trial, index) => (
              <TrialCorrectionRow
                key={trial.id}
                trial={trial}
                trialIndex={index}
                originalResult={state.originalScores[trial.id]?.result}
              />
            ))}
        </>
      ) : (
        <AppText color="mutedText">No trials, so nothing is saved for this student.</AppText>
      )}
      {canReturn && (
        <Button
          label={`Continue with ${getFirstName(studentName)}`}
          aria-label={`Continue with ${studentName}`}
          variant="secondary"
          onPress={() => sendEvent(sessionEvents.studentReturned(plan.studentId))}
        />
      )}
    </Card>
  );
}
