import type { ReactElement } from 'react';

import { Screen } from '@/components/common/Screen';
import { DeleteButton } from '@/components/reports/DeleteButton';
import { ExportActions } from '@/components/reports/export/ExportActions';
import { QueryFallback } from '@/components/reports/QueryFallback';
import { SessionReportCards } from '@/components/reports/session/SessionReportCards';
import { createSessionExport } from '@/lib/domain/reports/export/report-export';
import { useAppDispatch, useAppSelector } from '@/lib/hooks/use-store';
import { useThunkQuery } from '@/lib/hooks/use-thunk-query';
import { useToast } from '@/lib/hooks/use-toast';
import { deleteSessionRecord } from '@/lib/store/records/records-thunks';
import { readSessionReport } from '@/lib/store/reports/report-thunks';
import { selectStudentsById } from '@/lib/store/students/students-slice';

import type { StackScreenProps } from '../navigation/routes';

export function ReportDetailScreen({
  navigation,
  route,
}: StackScreenProps<'ReportDetail'>): ReactElement {
  const { studentId, sessionId } = route.params;
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { name } = useAppSelector((state) => selectStudentsById(state)[studentId]);
  const query = useThunkQuery(readSessionReport, studentId, sessionId);

  function deleteSession(): void {
    dispatch(deleteSessionRecord(studentId, sessionId)).then(
      () => navigation.goBack(),
      () => showToast('Could not delete. Try again.'),
    );
  }

  return (
    <Screen
      title="Session report"
      onBack={navigation.goBack}
      headerAction={
        <DeleteButton
          noun="session"
          message={`It is removed from ${name}’s reports, goals and levels. Other students keep their results. This cannot be undone.`}
          onDelete={deleteSession}
        />
      }
      footer={
        query.status === 'loaded' && (
          <ExportActions
            studentName={name}
            createExport={(studentLabel) => createSessionExport(query.data, studentLabel)}
          />
        )
      }
    >
      {query.status === 'loaded' ? (
        <SessionReportCards studentName={name} report={query.data} />
      ) : (
        <QueryFallback status={query.status} onRetry={query.reload} />
      )}
    </Screen>
  );
}
