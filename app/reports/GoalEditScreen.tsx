import type { ReactElement } from 'react';

import type { StackScreenProps } from '@/app/navigation/routes';
import { LoadingView } from '@/components/common/LoadingView';
import { Screen } from '@/components/common/Screen';

export function GoalEditScreen({ navigation }: StackScreenProps<'GoalEdit'>): ReactElement {
  return (
    <Screen title="Goal" onBack={navigation.goBack}>
      <LoadingView />
    </Screen>
  );
}
