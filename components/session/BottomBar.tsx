import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DoubleTapGuard } from '@/components/common/DoubleTapGuard';
import { MAX_CONTENT_WIDTH, spacing } from '@/constants/spacing';
import { getCoverKind, type SessionState } from '@/lib/domain/session/session-state';
import { useSessionEvents } from '@/lib/hooks/session/use-session-events';
import { sessionEvents } from '@/lib/store/session/session-slice';

import { BarButton } from './BarButton';
import { ResponseControls } from './ResponseControls';
import { ToolButton } from './ToolButton';

type Props = { state: SessionState; answerControl: ReactNode };

export function BottomBar({ state, answerControl }: Props): ReactElement {
  const sendEvent = useSessionEvents();
  const coverKind = getCoverKind(state);
  const showsResponseControls = coverKind === null || coverKind === 'waiting';

  return (
    <View style={styles.bar}>
      {showsResponseControls && <ResponseControls state={state} answerControl={answerControl} />}
      {coverKind === 'handover' && (
        <>
          <ToolButton
            label="Group"
            icon="people"
            onPress={() => sendEvent(sessionEvents.dialogOpened('roster'))}
          />
          <BarButton
            label="Ready"
            icon="play"
            variant="primary"
            onPress={() => sendEvent(sessionEvents.readyPressed())}
          />
        </>
      )}
      {coverKind === 'interrupted' && (
        <BarButton
          label="Resume"
          icon="play"
          variant="primary"
          onPress={() => sendEvent(sessionEvents.resumePressed())}
        />
      )}
      {coverKind === 'audioFailed' && (
        <>
          <BarButton
            label="Read it aloud"
            icon="chatbox-ellipses"
            onPress={() => sendEvent(sessionEvents.liveVoiceChosen())}
          />
          <BarButton
            label="Try again"
            icon="refresh"
            variant="primary"
            onPress={() => sendEvent(sessionEvents.retryPressed())}
          />
        </>
      )}
      {/* With a live voice, ✓ and ✗ appear enabled where Ready was. */}
      <DoubleTapGuard key={String(showsResponseControls)} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: 56,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
});
