import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { ChipGroup } from '@/components/common/ChipGroup';
import { IntegerSlider } from '@/components/common/IntegerSlider';
import { Notice } from '@/components/common/Notice';
import { Stepper } from '@/components/common/Stepper';
import { type SessionSetup, TRIAL_COUNT_RANGE } from '@/lib/domain/plans/session-setup';
import { getShareWarning, getTrialShares } from '@/lib/domain/plans/trial-shares';
import { PASS_MIN_SCORED_COUNT } from '@/lib/domain/progress/level-advance';
import { TRIAL_COUNT_SCOPES, type TrialCountScope } from '@/lib/domain/records/settings';
import { useSettings } from '@/lib/hooks/use-settings';

const SCOPE_LABELS: Record<TrialCountScope, string> = {
  total: 'Whole group',
  eachStudent: 'Each student',
};

type Props = { setup: SessionSetup; onChange: (setup: SessionSetup) => void };

export function TrialCountCard({ setup, onChange }: Props): ReactElement | null {
  const [, changeSettings] = useSettings();
  const practicingCount = Object.keys(getTrialShares(setup)).length;
  if (practicingCount === 0) return null;

  function changeScope(trialCountScope: TrialCountScope, trialCount: number): void {
    onChange({ ...setup, trialCountScope, trialCount });
    changeSettings({ trialCountScope });
  }

  const isGroup = practicingCount > 1;
  const warning = getShareWarning(setup);
  const countProps = {
    label: 'Trials',
    value: setup.trialCount,
    ...TRIAL_COUNT_RANGE,
    onChange: (trialCount: number) => onChange({ ...setup, trialCount }),
  };
  return (
    <Card>
      <View>
        <Stepper {...countProps} />
        <IntegerSlider {...countProps} />
      </View>
      {isGroup && (
        <ChipGroup
          label="Count trials for"
          options={TRIAL_COUNT_SCOPES}
          getOptionLabel={(scope) => SCOPE_LABELS[scope]}
          value={setup.trialCountScope}
          onChange={(scope) => changeScope(scope, setup.trialCount)}
        />
      )}
      {warning && (
        <Notice tone={warning.blocksStart ? 'error' : 'info'} message={warning.message}>
          {isGroup && (
            <Button
              label={`Give each student ${PASS_MIN_SCORED_COUNT}`}
              variant="secondary"
              onPress={() => changeScope('eachStudent', PASS_MIN_SCORED_COUNT)}
            />
          )}
        </Notice>
      )}
    </Card>
  );
}
