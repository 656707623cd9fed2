import type { ReactElement } from 'react';

import { MessageView } from '@/components/common/MessageView';
import { Screen } from '@/components/common/Screen';

export function ReportsScreen(): ReactElement {
  return (
    <Screen title="Reports" isTab>
      <MessageView title="No sessions recorded" message="Save a session to see its results here." />
    </Screen>
  );
}
