import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { LoadingView } from '@/components/common/LoadingView';
import { MessageView } from '@/components/common/MessageView';

type Props = { status: 'loading' | 'failed'; onRetry: () => void };

/** What a report screen shows until its records are read. */
export function QueryFallback({ status, onRetry }: Props): ReactElement {
  if (status === 'loading') return <LoadingView />;
  return (
    <MessageView
      pose="listening"
      title="These records could not be read"
      message="Nothing was changed. If it keeps happening, restore a backup in Settings."
    >
      <Button label="Try again" onPress={onRetry} />
    </MessageView>
  );
}
