import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Caption } from '@/components/common/Caption';
import { Card } from '@/components/common/Card';
import { commonStyles } from '@/components/common/common-styles';
import { StatusBadge } from '@/components/common/StatusBadge';
import { formatDate } from '@/lib/domain/text/format-date';
import { useAppSelector } from '@/lib/hooks/use-store';
import { selectSettings } from '@/lib/store/settings/settings-slice';

import { BackupButton } from './backup/BackupButton';
import { RestoreButton } from './backup/RestoreButton';

export function BackupSection(): ReactElement {
  const lastBackupAt = useAppSelector((state) => selectSettings(state).lastBackupAt);
  return (
    <Card title="Backup">
      <AppText color="mutedText">
        Your records are only on this device. Back them up to keep a copy or move to a new phone.
      </AppText>
      <View style={commonStyles.row}>
        <StatusBadge
          icon={lastBackupAt ? 'shield-checkmark-outline' : 'shield-outline'}
          isComplete={lastBackupAt !== null}
        />
        <AppText variant="label" style={commonStyles.fill}>
          {lastBackupAt ? `Last backup: ${formatDate(lastBackupAt)}` : 'No backup yet'}
        </AppText>
      </View>
      <BackupButton />
      <RestoreButton />
      <Caption text="The file holds student records, including names and notes, and has no password. Keep it somewhere private." />
    </Card>
  );
}
