import type { ReactElement } from 'react';

import type { StackScreenProps } from '@/app/navigation/routes';
import { LoadingView } from '@/components/common/LoadingView';
import { Screen } from '@/components/common/Screen';

export function StudentReportScreen({
  navigation,
}: StackScreenProps<'StudentReport'>): ReactElement {
  return (
    <Screen title="Progress" onBack={navigation.goBack}>
      <LoadingView />
    </Screen>
  );
}
