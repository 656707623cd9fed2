import compact from 'lodash/compact';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Caption } from '@/components/common/Caption';
import { commonStyles } from '@/components/common/common-styles';
import { ControlRow } from '@/components/common/ControlRow';
import { Divider } from '@/components/common/Divider';
import type { Trial } from '@/lib/domain/records/trial';
import { formatTaps, formatTrialConditions } from '@/lib/domain/reports/format-trial';
import { useSessionEvents } from '@/lib/hooks/session/use-session-events';
import { sessionEvents } from '@/lib/store/session/session-slice';

import { ResultPicker } from './ResultPicker';

type Props = { trial: Trial; trialIndex: number };

export function TrialCorrectionRow({ trial, trialIndex }: Props): ReactElement {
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
    </View>
  );
}
