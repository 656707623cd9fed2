import { type ReactElement, useState } from 'react';

import { Caption } from '@/components/common/Caption';
import { Card } from '@/components/common/Card';
import { ChipGroup } from '@/components/common/ChipGroup';
import { Stepper } from '@/components/common/Stepper';
import { SwitchRow } from '@/components/common/SwitchRow';
import { getLevels } from '@/data/catalog';
import { CATEGORIES, CATEGORY_IDS } from '@/lib/domain/catalog/categories';
import { formatNoiseSnr, MAX_NOISE_LEVEL } from '@/lib/domain/noise/noise-level';
import { getCurrentLevel } from '@/lib/domain/progress/level-advance';
import type { Goal } from '@/lib/domain/records/progress';
import type { StudentStatus } from '@/lib/domain/records/student';
import { getGoalStartDate, GOAL_MIN_SCORED_COUNT } from '@/lib/domain/reports/goal-progress';

import { DateField } from '../DateField';

type Props = {
  currentLevels: StudentStatus['currentLevels'];
  value: Goal;
  onChange: (changes: Partial<Goal>) => void;
};

export function GoalFields({ currentLevels, value, onChange }: Props): ReactElement {
  const { categoryId, level, minimumNoiseLevel } = value;
  const [isDatePickerOpen, setIsDatePickerOpen] = useState(false);
  return (
    <>
      <Card>
        <ChipGroup
          label="Category"
          options={CATEGORY_IDS}
          getOptionLabel={(id) => CATEGORIES[id].title}
          value={categoryId}
          onChange={(id) =>
            id !== categoryId &&
            onChange({ categoryId: id, level: getCurrentLevel(currentLevels, id) })
          }
        />
        <Stepper
          label="Level"
          description={getLevels(categoryId)[level - 1].title}
          value={level}
          min={1}
          max={CATEGORIES[categoryId].levelCount}
          onChange={(selectedLevel) => onChange({ level: selectedLevel })}
        />
        <Stepper
          label="Percent correct"
          value={value.targetPercent}
          min={5}
          max={100}
          step={5}
          onChange={(targetPercent) => onChange({ targetPercent })}
        />
        <Stepper
          label="Sessions in a row"
          value={value.consecutiveSessionCount}
          min={1}
          max={10}
          onChange={(consecutiveSessionCount) => onChange({ consecutiveSessionCount })}
        />
        <DateField
          label="Start date"
          description="Earlier sessions give only the baseline."
          value={getGoalStartDate(value)}
          isOpen={isDatePickerOpen}
          onOpenChange={setIsDatePickerOpen}
          onChange={(startDate) => onChange({ startDate })}
        />
      </Card>
      <Card title="Conditions">
        <SwitchRow
          label="Unassisted"
          description="No highlights or text on screen. A trial with a replay is not correct."
          value={value.unassisted}
          onChange={(unassisted) => onChange({ unassisted })}
        />
        <Stepper
          label="Minimum noise"
          description={
            minimumNoiseLevel > 0 ? formatNoiseSnr(minimumNoiseLevel) : 'Quiet counts too'
          }
          value={minimumNoiseLevel}
          min={0}
          max={MAX_NOISE_LEVEL}
          step={10}
          onChange={(noiseLevel) => onChange({ minimumNoiseLevel: noiseLevel })}
        />
        <Caption
          text={`A session counts when it has at least ${GOAL_MIN_SCORED_COUNT} scored trials and all of them meet these conditions.`}
        />
      </Card>
    </>
  );
}
