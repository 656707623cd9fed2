import type { ReactElement } from 'react';

import { AppText } from './AppText';

type Props = { text: string | null | undefined };

/** A muted note, or nothing when there is no text. */
export function Caption({ text }: Props): ReactElement | null {
  if (!text) return null;
  return (
    <AppText variant="caption" color="mutedText">
      {text}
    </AppText>
  );
}
