import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

type Props = Pick<ViewProps, 'style' | 'children'> & {
  /** The accessible name. */
  label: string;
};

/** React Native would flatten a View that has only a role and a label, and so drop both. */
export function RadioGroup({ label, ...viewProps }: Props): ReactElement {
  return <View {...viewProps} collapsable={false} role="radiogroup" aria-label={label} />;
}
