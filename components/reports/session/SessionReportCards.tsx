import type { ReactElement } from 'react';

import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/Divider';
import { Notice } from '@/components/common/Notice';
import { StudentHeading } from '@/components/students/StudentHeading';
import { formatSessionTitle } from '@/lib/domain/reports/format-conditions';
import { PLACEMENT_NOTE, type SessionReport } from '@/lib/domain/reports/session-report';

import { BreakdownCard } from '../BreakdownCard';
import { ErrorPatternsCard } from '../ErrorPatternsCard';
import { InitialsSwitch } from '../export/InitialsSwitch';
import { ScoreSummary } from '../ScoreSummary';
import { FieldsCard } from './FieldsCard';
import { TrialRow } from './TrialRow';

type Props = { studentName: string; report: SessionReport };

export function SessionReportCards({ studentName, report }: Props): ReactElement {
  const { summary, record, fields, concepts, errorPatterns } = report;
  const isPlacement = summary.mode === 'placement';
  return (
    <>
      <Card>
        <StudentHeading name={studentName} caption={formatSessionTitle(summary)} />
        {isPlacement && <Notice message={PLACEMENT_NOTE} />}
        <ScoreSummary result={summary} />
        <Divider />
        <InitialsSwitch studentName={studentName} />
      </Card>
      <FieldsCard fields={fields} />
      <ErrorPatternsCard title="Error patterns" patterns={errorPatterns} />
      {concepts.rows.length > 1 && <BreakdownCard breakdown={concepts} />}
      <Card title="Trials">
        {record.trials.map((trial, index) => (
          <TrialRow key={trial.id} trial={trial} trialNumber={index + 1} showsLevel={isPlacement} />
        ))}
      </Card>
    </>
  );
}
