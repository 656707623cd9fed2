import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { commonStyles } from '@/components/common/common-styles';
import { Notice } from '@/components/common/Notice';
import { MAX_FIXED_FONT_SCALE } from '@/constants/typography';
import type { SessionState } from '@/lib/domain/session/session-state';
import { useSessionExit } from '@/lib/hooks/session/use-session-exit';

import { DiscardDialog } from '../DiscardDialog';

type Props = { trialCount: number; saveStatus: SessionState['saveStatus'] };

export function SummaryFooter({ trialCount, saveStatus }: Props): ReactElement {
  const { saveAndClose, discardAndClose } = useSessionExit();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  if (trialCount === 0) return <Button label="End session" onPress={discardAndClose} />;

  return (
    <>
      {saveStatus === 'failed' && (
        <Notice tone="error" message="Could not save. The trials are kept, so try again." />
      )}
      <View style={commonStyles.row}>
        <Button
          label="Discard"
          variant="secondary"
          disabled={saveStatus === 'saving'}
          maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          onPress={() => setIsConfirmingDiscard(true)}
          style={styles.discardButton}
        />
        <Button
          label="Save"
          isBusy={saveStatus === 'saving'}
          maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          onPress={saveAndClose}
          style={styles.saveButton}
        />
      </View>
      {isConfirmingDiscard && (
        <DiscardDialog
          trialCount={trialCount}
          onConfirm={discardAndClose}
          onCancel={() => setIsConfirmingDiscard(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  discardButton: { flexGrow: 1 },
  saveButton: { flexGrow: 5 },
});
