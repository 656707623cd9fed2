import type { ReactElement } from 'react';

import type { StackScreenProps } from '@/app/navigation/routes';
import { LoadingView } from '@/components/common/LoadingView';
import { Screen } from '@/components/common/Screen';

export function ReportDetailScreen({ navigation }: StackScreenProps<'ReportDetail'>): ReactElement {
  return (
    <Screen title="Session" onBack={navigation.goBack}>
      <LoadingView />
    </Screen>
  );
}
