import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { type ColorName, colors } from '@/constants/colors';

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = { name: IconName; color?: ColorName; size?: number };

/** A decorative icon. The control or the text beside it carries the accessible name. */
export function Icon({ name, color = 'primary', size = 22 }: Props): ReactElement {
  return <Ionicons aria-hidden name={name} color={colors[color]} size={size} />;
}
