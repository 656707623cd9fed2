import { type ReactElement, useState } from 'react';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { LinkRow } from '@/components/common/LinkRow';
import { StudentHeading } from '@/components/students/StudentHeading';
import { CATEGORIES, formatLevel } from '@/lib/domain/catalog/categories';
import type { SessionPlan, SessionRecord } from '@/lib/domain/records/session';
import { formatCount } from '@/lib/domain/text/format-count';
import { useStudentName } from '@/lib/hooks/session/use-student-name';

import { PlacementResult } from './PlacementResult';
import { PracticeResult } from './PracticeResult';
import { TrialCorrectionRow } from './TrialCorrectionRow';

type Props = { plan: SessionPlan; record: SessionRecord | null };

export function StudentResultCard({ plan, record }: Props): ReactElement {
  const studentName = useStudentName(plan.studentId);
  // Collapsed at first, so that a child who is still tapping changes no result.
  const [isExpanded, setIsExpanded] = useState(false);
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
            description="You can change any result before saving."
            isExpanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
          />
          {isExpanded &&
            record.trials.map((trial, index) => (
              <TrialCorrectionRow key={trial.id} trial={trial} trialIndex={index} />
            ))}
        </>
      ) : (
        <AppText color="mutedText">No trials, so nothing is saved for this student.</AppText>
      )}
    </Card>
  );
}
