import { type ReactElement, useState } from 'react';

import { Card } from '@/components/common/Card';
import { Chip } from '@/components/common/Chip';
import { commonStyles } from '@/components/common/common-styles';
import { Divider } from '@/components/common/Divider';
import { LinkRow } from '@/components/common/LinkRow';
import { RadioGroup } from '@/components/common/RadioGroup';
import { StudentHeading } from '@/components/students/StudentHeading';
import { getLevels } from '@/data/catalog';
import { CATEGORIES, CATEGORY_IDS } from '@/lib/domain/catalog/categories';
import { PLACEMENT_MAX_TRIAL_COUNT } from '@/lib/domain/placement/placement';
import { createStudentSetup, type StudentSetup } from '@/lib/domain/plans/session-setup';
import type { PassedLevel } from '@/lib/domain/records/progress';
import type { Student } from '@/lib/domain/records/student';
import { formatCount } from '@/lib/domain/text/format-count';

import { LevelPickerDialog } from './LevelPickerDialog';

type Props = {
  student: Student;
  passedLevels: PassedLevel[];
  /** Undefined for a student in placement. */
  trialShare: number | undefined;
  value: StudentSetup;
  onChange: (value: StudentSetup) => void;
};

export function StudentSetupCard({
  student,
  passedLevels,
  trialShare,
  value,
  onChange,
}: Props): ReactElement {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { mode, categoryId, level } = value;
  const levelRowText =
    mode === 'placement'
      ? { label: 'Find my level', description: 'A starting point, not a test' }
      : { label: `Level ${level}`, description: getLevels(categoryId)[level - 1].title };

  function selectLevel(selection: Partial<StudentSetup>): void {
    setIsPickerOpen(false);
    onChange({ ...value, ...selection });
  }

  return (
    <Card>
      <StudentHeading
        name={student.name}
        caption={
          trialShare === undefined
            ? `Up to ${PLACEMENT_MAX_TRIAL_COUNT} trials`
            : formatCount(trialShare, 'trial')
        }
      />
      <RadioGroup label={`Category for ${student.name}`} style={commonStyles.wrappingRow}>
        {CATEGORY_IDS.map((id) => (
          <Chip
            key={id}
            label={CATEGORIES[id].title}
            isSelected={id === categoryId}
            onPress={() => id !== categoryId && onChange(createStudentSetup(student, id))}
          />
        ))}
      </RadioGroup>
      <Divider />
      <LinkRow {...levelRowText} onPress={() => setIsPickerOpen(true)} />
      {isPickerOpen && (
        <LevelPickerDialog
          categoryId={categoryId}
          selectedLevel={mode === 'practice' ? level : null}
          passedLevels={passedLevels}
          onSelectLevel={(selectedLevel) => selectLevel({ mode: 'practice', level: selectedLevel })}
          onSelectPlacement={() => selectLevel({ mode: 'placement' })}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </Card>
  );
}
