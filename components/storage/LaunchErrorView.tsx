import { type ReactElement, useTransition } from 'react';

import { Button } from '@/components/common/Button';
import { FullScreenMessage } from '@/components/common/FullScreenMessage';
import { useAppDispatch, useAppSelector } from '@/lib/hooks/use-store';
import { launchApp } from '@/lib/store/storage/launch-thunks';
import { type LaunchFailure, selectLaunchFailure } from '@/lib/store/storage/storage-slice';

const FAILURE_TEXTS: Record<LaunchFailure, { title: string; message: string }> = {
  unreadable: {
    title: 'Could not open your records',
    message:
      'Fennlo has not erased anything. Check that this device has free space, or restart it, then try again. Do not uninstall Fennlo: that would delete your records.',
  },
  newerVersion: {
    title: 'Update Fennlo to continue',
    message:
      'Your records were saved by a newer version of Fennlo. They are unchanged, and will open once you update the app. Do not uninstall it first.',
  },
};

export function LaunchErrorView(): ReactElement {
  const dispatch = useAppDispatch();
  const failure = useAppSelector(selectLaunchFailure) ?? 'unreadable';
  const [isRetrying, startRetry] = useTransition();
  return (
    <FullScreenMessage {...FAILURE_TEXTS[failure]}>
      <Button
        label="Try again"
        icon="refresh"
        isBusy={isRetrying}
        onPress={() => startRetry(() => dispatch(launchApp()))}
      />
    </FullScreenMessage>
  );
}
