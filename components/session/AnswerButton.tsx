import type { ReactElement } from 'react';

import { getExpansionProps } from '@/components/common/expansion-props';

import { ToolButton } from './ToolButton';

/** Longer than a child's stray tap, which must not mark the right pictures. */
const HOLD_DELAY_MS = 250;

export type AnswerDisplay = 'hidden' | 'marks' | 'text';

type Props = { value: AnswerDisplay; disabled: boolean; onChange: (value: AnswerDisplay) => void };

/** Holding marks the expected pictures. A plain press, which needs no gesture, names them in text. */
export function AnswerButton({ value, disabled, onChange }: Props): ReactElement {
  const toggleText = (): void => onChange(value === 'text' ? 'hidden' : 'text');
  return (
    <ToolButton
      label="Answer"
      icon="eye"
      accessibilityHint="Names the answer above the pictures."
      {...getExpansionProps(value !== 'hidden', toggleText)}
      isActive={value !== 'hidden'}
      disabled={disabled}
      delayLongPress={HOLD_DELAY_MS}
      onLongPress={() => onChange('marks')}
      onPressOut={() => value === 'marks' && onChange('hidden')}
      onPress={toggleText}
    />
  );
}
