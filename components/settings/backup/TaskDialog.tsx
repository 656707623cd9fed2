import type { ComponentProps, ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { Dialog } from '@/components/common/Dialog';
import { Notice } from '@/components/common/Notice';
import type { BackupTaskState } from '@/lib/hooks/use-backup-task';

import { describeBackupError } from './describe-backup-error';
import { TaskProgress } from './TaskProgress';

export type DialogContent = Omit<ComponentProps<typeof Dialog>, 'onDismiss'>;

export type TaskTexts = {
  running: Pick<DialogContent, 'title' | 'message'>;
  failed: Pick<DialogContent, 'title' | 'message'>;
};

type Props<Result> = {
  state: BackupTaskState<Result>;
  texts: TaskTexts;
  getResultContent: (result: Result) => DialogContent;
  onClose: () => void;
};

/** One modal serves every state, since iOS presents nothing while it dismisses a modal. */
export function TaskDialog<Result>({
  state,
  texts,
  getResultContent,
  onClose,
}: Props<Result>): ReactElement {
  switch (state.status) {
    case 'running':
      return (
        <Dialog
          {...texts.running}
          onDismiss={onClose}
          actions={<Button label="Cancel" variant="secondary" onPress={onClose} />}
        >
          <TaskProgress label={texts.running.title} fraction={state.fraction} />
        </Dialog>
      );
    case 'failed':
      return (
        <Dialog
          {...texts.failed}
          onDismiss={onClose}
          actions={<Button label="Close" onPress={onClose} />}
        >
          <Notice tone="error" message={describeBackupError(state.error)} />
        </Dialog>
      );
    case 'completed':
      return <Dialog {...getResultContent(state.result)} onDismiss={onClose} />;
  }
}
