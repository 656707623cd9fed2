import type { ViewProps } from 'react-native';

type ExpansionProps = Pick<
  ViewProps,
  'aria-expanded' | 'accessibilityActions' | 'onAccessibilityAction'
>;

const EXPAND_ACTION = { name: 'expand', label: 'Expand' };
const COLLAPSE_ACTION = { name: 'collapse', label: 'Collapse' };

/** With `aria-expanded` alone, TalkBack offers Expand and Collapse but they never reach JavaScript. */
export function getExpansionProps(isExpanded: boolean, onToggle: () => void): ExpansionProps {
  return {
    'aria-expanded': isExpanded,
    accessibilityActions: [isExpanded ? COLLAPSE_ACTION : EXPAND_ACTION],
    onAccessibilityAction: onToggle,
  };
}
