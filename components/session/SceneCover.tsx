import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Mascot, type MascotPose } from '@/components/common/Mascot';
import { colors } from '@/constants/colors';
import { spacing } from '@/constants/spacing';
import { MAX_LARGE_TITLE_LENGTH } from '@/constants/typography';
import type { CoverKind, SessionState } from '@/lib/domain/session/session-state';
import { useStudentName } from '@/lib/hooks/session/use-student-name';
import { useAnnouncement } from '@/lib/hooks/use-announcement';
import { useIsTablet } from '@/lib/hooks/use-is-tablet';

import { DelayCountdown } from './DelayCountdown';
import { FixedText } from './FixedText';

const MASCOT_HEIGHT_FRACTIONS = { phone: 0.22, tablet: 0.32 };

type CoverContent = { pose: MascotPose; title: string; message: string };

function getCoverContent(kind: CoverKind, studentName: string): CoverContent {
  switch (kind) {
    case 'handover':
      return { pose: 'greeting', title: studentName, message: 'You’re next!' };
    case 'waiting':
      return { pose: 'listening', title: 'Wait', message: 'Keep it in your head.' };
    case 'interrupted':
      return { pose: 'greeting', title: 'Paused', message: 'The sound was interrupted.' };
    case 'audioFailed':
      return {
        pose: 'listening',
        title: 'No sound',
        message: 'Try again, read it aloud, or skip.',
      };
  }
}

type Props = { kind: CoverKind; state: SessionState };

/** Hides the pictures. It holds no control, so a child who keeps tapping the scene presses nothing. */
export function SceneCover({ kind, state }: Props): ReactElement {
  const { pose, title, message } = getCoverContent(kind, useStudentName(state.turn.studentId));

  const { height: windowHeight } = useWindowDimensions();
  const isTablet = useIsTablet();
  const mascotSize = windowHeight * MASCOT_HEIGHT_FRACTIONS[isTablet ? 'tablet' : 'phone'];
  useAnnouncement(title);
  return (
    <LinearGradient
      testID="scene-cover"
      colors={[colors.surface, colors.noticeTint]}
      style={[styles.cover, kind === 'audioFailed' && styles.aboveToast]}
    >
      <Mascot pose={pose} size={mascotSize} />
      <FixedText
        variant={isTablet || title.length <= MAX_LARGE_TITLE_LENGTH ? 'display' : 'title'}
        isCentered
        style={styles.title}
      >
        {title}
      </FixedText>
      <FixedText variant={isTablet ? 'title' : 'label'} color="mutedText" isCentered>
        {message}
      </FixedText>
      {kind === 'waiting' && (
        <DelayCountdown
          remainingSeconds={state.turn.remainingDelaySeconds}
          totalSeconds={state.activeSession.session.responseDelaySeconds}
        />
      )}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  cover: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
  },
  aboveToast: { paddingBottom: 4 * spacing.xxl },
  title: { alignSelf: 'stretch' },
});
