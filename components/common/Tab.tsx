import type { ComponentProps, ReactElement } from 'react';
import { Platform } from 'react-native';

import { Touchable } from './Touchable';

type Props = ComponentProps<typeof Touchable> & {
  label: string;
  index: number;
  tabCount: number;
  isSelected: boolean;
};

/** iOS maps role="tab" to no trait, so there a tab is a button that speaks its position. */
export function Tab({
  label,
  index,
  tabCount,
  isSelected,
  ...touchableProps
}: Props): ReactElement {
  const isIos = Platform.OS === 'ios';
  return (
    <Touchable
      {...touchableProps}
      role={isIos ? 'button' : 'tab'}
      aria-label={label}
      aria-selected={isSelected}
      aria-valuetext={isIos ? `tab, ${index + 1} of ${tabCount}` : undefined}
    />
  );
}
