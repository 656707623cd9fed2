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

import { DelayCountdown } from './DelayCountdown';
import { FixedText } from './FixedText';

const MASCOT_HEIGHT_FRACTION = 0.22;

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
        pose: 'encouraging',
        title: 'No sound',
        message: 'Try again, read the direction aloud, or skip this trial.',
      };
  }
}

type Props = { kind: CoverKind; state: SessionState };

/** Hides the pictures. It holds no control, so a child who keeps tapping the scene presses nothing. */
export function SceneCover({ kind, state }: Props): ReactElement {
  const { pose, title, message } = getCoverContent(kind, useStudentName(state.turn.studentId));

  const { height: windowHeight } = useWindowDimensions();
  useAnnouncement(title);
  return (
    <LinearGradient
      testID="scene-cover"
      colors={[colors.surface, colors.noticeTint]}
      style={styles.cover}
    >
      <Mascot pose={pose} size={MASCOT_HEIGHT_FRACTION * windowHeight} />
      <FixedText
        variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'title' : 'display'}
        isCentered
        style={styles.title}
      >
        {title}
      </FixedText>
      <FixedText variant="label" color="mutedText" isCentered>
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
    // Keeps the message above a toast on a small phone.
    paddingBottom: 3 * spacing.xxl,
  },
  title: { alignSelf: 'stretch' },
});
