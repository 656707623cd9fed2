import compact from 'lodash/compact';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, colors } from '@/constants/colors';
import { radii, spacing } from '@/constants/spacing';
import { useAnnouncement } from '@/lib/hooks/use-announcement';

import { AppText } from './AppText';
import { commonStyles } from './common-styles';
import { Icon, type IconName } from './Icon';

const TONES = {
  info: { icon: 'information-circle', color: 'text', tint: 'noticeTint' },
  error: { icon: 'alert-circle', color: 'error', tint: 'errorTint' },
} satisfies Record<string, { icon: IconName; color: ColorName; tint: ColorName }>;

type Props = {
  tone?: keyof typeof TONES;
  message: string;
  /** The cause or the next step, under `message`. */
  detail?: string;
  /** Buttons that act on the message. */
  children?: ReactNode;
};

export function Notice({ tone = 'info', message, detail, children }: Props): ReactElement {
  const { icon, color, tint } = TONES[tone];
  const isError = tone === 'error';
  useAnnouncement(isError ? compact([message, detail]).join('\n') : undefined);
  return (
    <View style={[styles.notice, { backgroundColor: colors[tint] }]}>
      <View style={styles.messageRow}>
        <Icon name={icon} color={color} size={20} allowFontScaling />
        <View style={commonStyles.fill}>
          <AppText role={isError ? 'alert' : undefined} variant="caption" color={color}>
            {message}
          </AppText>
          {detail !== undefined && <AppText variant="caption">{detail}</AppText>}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: spacing.sm, padding: spacing.md, borderRadius: radii.field },
  messageRow: { flexDirection: 'row', gap: spacing.sm },
});
