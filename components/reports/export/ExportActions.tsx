import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { commonStyles } from '@/components/common/common-styles';
import { Notice } from '@/components/common/Notice';
import { MAX_FIXED_FONT_SCALE } from '@/constants/typography';
import type { ReportExport } from '@/lib/domain/reports/export/report-export';
import { useReportExport } from '@/lib/hooks/use-report-export';

type Props = { studentName: string; createExport: (studentLabel: string) => ReportExport };

export function ExportActions({ studentName, createExport }: Props): ReactElement {
  const { pendingChannel, outcome, startExport } = useReportExport(studentName, createExport);
  const isMailUnavailable = outcome === 'mailUnavailable';
  return (
    <>
      {isMailUnavailable && (
        <Notice
          tone="error"
          message="Mail is not set up on this device."
          detail="Tap Share to send the file with another app."
        />
      )}
      {outcome === 'failed' && (
        <Notice
          tone="error"
          message="The report could not be prepared. Check that this device has free space, then try again."
        />
      )}
      <View style={commonStyles.wrappingRow}>
        <Button
          label="E-mail"
          icon="mail"
          variant={isMailUnavailable ? 'secondary' : 'primary'}
          isBusy={pendingChannel === 'mail'}
          disabled={pendingChannel !== null}
          maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          onPress={() => startExport('mail')}
          style={styles.button}
        />
        <Button
          label="Share"
          icon="share-outline"
          variant={isMailUnavailable ? 'primary' : 'secondary'}
          isBusy={pendingChannel === 'shareSheet'}
          disabled={pendingChannel !== null}
          maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          onPress={() => startExport('shareSheet')}
          style={styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
