import type { ReactElement } from 'react';

import { SwitchRow } from '@/components/common/SwitchRow';
import { getStudentLabel } from '@/lib/domain/reports/export/report-export';
import { useSettings } from '@/lib/hooks/use-settings';

type Props = { studentName: string };

export function InitialsSwitch({ studentName }: Props): ReactElement {
  const [{ initialsInExports }, changeSettings] = useSettings();
  return (
    <SwitchRow
      label="Initials only"
      description={`Sends “${getStudentLabel(studentName, true)}” in place of the name`}
      value={initialsInExports}
      onChange={(value) => changeSettings({ initialsInExports: value })}
    />
  );
}
