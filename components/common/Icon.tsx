import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { type ColorName, colors } from '@/constants/colors';

const MAX_ICON_FONT_SCALE = 1.6;

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = {
  name: IconName;
  color?: ColorName;
  size?: number;
  /** Scales the icon with the text, so that it stays level with the first line beside it. */
  allowFontScaling?: boolean;
};

/** A decorative icon. The control or the text beside it carries the accessible name. */
export function Icon({
  name,
  color = 'primary',
  size = 22,
  allowFontScaling = false,
}: Props): ReactElement {
  return (
    <Ionicons
      aria-hidden
      name={name}
      color={colors[color]}
      size={size}
      allowFontScaling={allowFontScaling}
      maxFontSizeMultiplier={MAX_ICON_FONT_SCALE}
    />
  );
}
