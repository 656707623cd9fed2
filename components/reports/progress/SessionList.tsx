import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { commonStyles } from '@/components/common/common-styles';
import type { ProgressReport } from '@/lib/domain/reports/progress-report';

import { SessionRow } from './SessionRow';

type Props = { report: ProgressReport; header: ReactElement; onOpen: (sessionId: string) => void };

export function SessionList({ report, header, onOpen }: Props): ReactElement {
  return (
    <FlatList
      data={[...report.summaries].reverse()}
      keyExtractor={({ sessionId }) => sessionId}
      renderItem={({ item }) => (
        <SessionRow
          summary={item}
          isUnreadable={report.unreadableSummaries.includes(item)}
          onOpen={onOpen}
        />
      )}
      windowSize={7}
      ListHeaderComponent={header}
      contentContainerStyle={commonStyles.scrollContent}
    />
  );
}
