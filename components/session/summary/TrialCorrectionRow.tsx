import compact from 'lodash/compact';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Caption } from '@/components/common/Caption';
import { commonStyles } from '@/components/common/common-styles';
import { ControlRow } from '@/components/common/ControlRow';
import { Divider } from '@/components/common/Divider';
import { Notice } from '@/components/common/Notice';
import type { Trial, TrialResult } from '@/lib/domain/records/trial';
import {
  formatTaps,
  formatTrialConditions,
  RESULT_LABELS,
} from '@/lib/domain/reports/format-trial';
import { useSessionEvents } from '@/lib/hooks/session/use-session-events';
import { sessionEvents } from '@/lib/store/session/session-slice';

import { ResultPicker } from './ResultPicker';

type Props = {
  trial: Trial;
  trialIndex: number;
  /** Set while the result differs from the one that was scored. */
  originalResult: TrialResult | undefined;
};

export function TrialCorrectionRow({ trial, trialIndex, originalResult }: Props): ReactElement {
  const sendEvent = useSessionEvents();
  const { studentId } = trial;

  return (
    <View style={commonStyles.field}>
      <Divider />
      <AppText>{`${trialIndex + 1}. ${trial.text}`}</AppText>
      <ControlRow
        label={
          <Caption text={compact([formatTaps(trial), formatTrialConditions(trial)]).join(' · ')} />
        }
      >
        <ResultPicker
          label={`Trial ${trialIndex + 1}`}
          value={trial.result}
          onChange={(result) =>
            sendEvent(sessionEvents.resultCorrected({ studentId, trialIndex, result }))
          }
        />
      </ControlRow>
      {originalResult && <Notice message={`Changed from ${RESULT_LABELS[originalResult]}`} />}
    </View>
  );
}
