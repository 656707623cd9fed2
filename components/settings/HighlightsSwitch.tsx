import type { ReactElement } from 'react';

import { SwitchRow } from '@/components/common/SwitchRow';

type Props = { value: boolean; onChange: (value: boolean) => void };

export function HighlightsSwitch(props: Props): ReactElement {
  return (
    <SwitchRow
      label="Highlights"
      description="Pictures pulse as they are named. Reports count this as a support."
      {...props}
    />
  );
}
