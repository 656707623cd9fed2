import compact from 'lodash/compact';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { commonStyles } from './common-styles';
import { getExpansionProps } from './expansion-props';
import { FieldLabel } from './FieldLabel';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  description?: string;
  /** Set on a row that expands in place. Leave unset on a row that opens a screen or a dialog. */
  isExpanded?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
};

export function LinkRow({ label, description, isExpanded, onPress, style }: Props): ReactElement {
  const expanderIcon = isExpanded ? 'chevron-up' : 'chevron-down';
  return (
    <Touchable
      aria-label={compact([label, description]).join(', ')}
      {...(isExpanded !== undefined && getExpansionProps(isExpanded, onPress))}
      onPress={onPress}
      style={[commonStyles.row, style]}
    >
      <FieldLabel label={label} description={description} style={commonStyles.fill} />
      <Icon name={isExpanded === undefined ? 'chevron-forward' : expanderIcon} />
    </Touchable>
  );
}
