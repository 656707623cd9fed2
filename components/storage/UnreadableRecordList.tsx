import uniq from 'lodash/uniq';
import type { ReactElement } from 'react';

import { Notice } from '@/components/common/Notice';
import { useAppSelector } from '@/lib/hooks/use-store';
import { selectStudentsById } from '@/lib/store/students/students-slice';

import { describeRecord } from './describe-record';

type Props = { heading: string; keyNames: string[] };

export function UnreadableRecordList({ heading, keyNames }: Props): ReactElement {
  const studentsById = useAppSelector(selectStudentsById);
  const descriptions = uniq(keyNames.map((keyName) => describeRecord(keyName, studentsById)));
  return <Notice tone="error" message={[heading, ...descriptions].join('\n• ')} />;
}
