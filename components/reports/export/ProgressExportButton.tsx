import { type ReactElement, useState } from 'react';

import { Button } from '@/components/common/Button';
import { ChipGroup } from '@/components/common/ChipGroup';
import { Dialog } from '@/components/common/Dialog';
import { MAX_FIXED_FONT_SCALE } from '@/constants/typography';
import { formatDateRange } from '@/lib/domain/reports/date-range';
import {
  createProgressExport,
  EXPORT_FORMATS,
  type ExportFormat,
} from '@/lib/domain/reports/export/report-export';
import type { ProgressReport } from '@/lib/domain/reports/progress-report';

import { ExportActions } from './ExportActions';
import { InitialsSwitch } from './InitialsSwitch';

const FORMAT_LABELS: Record<ExportFormat, string> = { pdf: 'PDF report', csv: 'CSV of trials' };

type Props = { studentName: string; report: ProgressReport };

export function ProgressExportButton({ studentName, report }: Props): ReactElement {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const [format, setFormat] = useState<ExportFormat>('pdf');
  const closeDialog = (): void => setIsDialogOpen(false);
  return (
    <>
      <Button
        label="Send progress report"
        icon="document-text"
        maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <Dialog
          title="Progress report"
          message={`${formatDateRange(report.range)}. Your notes are never included.`}
          onDismiss={closeDialog}
          actions={
            <>
              <ExportActions
                studentName={studentName}
                createExport={(studentLabel) => createProgressExport(report, studentLabel, format)}
              />
              <Button label="Close" variant="plain" onPress={closeDialog} />
            </>
          }
        >
          <ChipGroup
            label="Format"
            options={EXPORT_FORMATS}
            getOptionLabel={(option) => FORMAT_LABELS[option]}
            value={format}
            onChange={setFormat}
          />
          <InitialsSwitch studentName={studentName} />
        </Dialog>
      )}
    </>
  );
}
