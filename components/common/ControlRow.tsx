import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { commonStyles } from './common-styles';

/** At the default text size. */
const MIN_LABEL_WIDTH = 100;

type Props = { label: ReactNode; children: ReactNode };

/** A wide control beside its label, or below it when large text leaves the label too little room. */
export function ControlRow({ label, children }: Props): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={commonStyles.wrappingRow}>
      <View style={{ flexGrow: 1, flexShrink: 1, flexBasis: MIN_LABEL_WIDTH * fontScale }}>
        {label}
      </View>
      {children}
    </View>
  );
}
