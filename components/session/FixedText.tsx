import type { ComponentProps, ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { MAX_FIXED_FONT_SCALE } from '@/constants/typography';

type Props = ComponentProps<typeof AppText>;

/** Text whose scaling is capped, because a trial never scrolls. */
export function FixedText(props: Props): ReactElement {
  return <AppText maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE} {...props} />;
}
