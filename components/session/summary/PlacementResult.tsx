import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Caption } from '@/components/common/Caption';
import { Notice } from '@/components/common/Notice';
import { Stepper } from '@/components/common/Stepper';
import { getLevels } from '@/data/catalog';
import type { SessionPlan, SessionRecord } from '@/lib/domain/records/session';
import { PLACEMENT_NOTE } from '@/lib/domain/reports/session-report';
import { useSessionEvents } from '@/lib/hooks/session/use-session-events';
import { getSuggestedLevel } from '@/lib/store/placement/placement-plan';
import { sessionEvents } from '@/lib/store/session/session-slice';

type Props = { plan: SessionPlan; record: SessionRecord };

/** The suggested level. Save accepts it, unless the operator changes it first. */
export function PlacementResult({ plan, record }: Props): ReactElement {
  const sendEvent = useSessionEvents();
  const { studentId, categoryId, level } = record.plan;
  const levels = getLevels(categoryId);
  const { title, example } = levels[level - 1];

  return (
    <>
      <AppText variant="display">{`Level ${level}`}</AppText>
      <Stepper
        label="Starting level"
        description={`Suggested: ${getSuggestedLevel(plan, record.trials)}`}
        value={level}
        min={1}
        max={levels.length}
        onChange={(chosenLevel) =>
          sendEvent(sessionEvents.placementLevelChosen({ studentId, level: chosenLevel }))
        }
      />
      <View>
        <AppText variant="label">{title}</AppText>
        <Caption text={`“${example}”`} />
      </View>
      <Notice message={PLACEMENT_NOTE} />
      {record.session.status === 'partial' && (
        <Notice message="It stopped before it was sure, so treat the suggestion as rough." />
      )}
    </>
  );
}
