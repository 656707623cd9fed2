import { type ReactElement, useState } from 'react';
import { FlatList } from 'react-native';

import { commonStyles } from '@/components/common/common-styles';
import { LoadingView } from '@/components/common/LoadingView';
import { Screen } from '@/components/common/Screen';
import { SessionOptionsCard } from '@/components/setup/SessionOptionsCard';
import { StartSessionButton } from '@/components/setup/StartSessionButton';
import { StudentSetupCard } from '@/components/setup/StudentSetupCard';
import { TrialCountCard } from '@/components/setup/TrialCountCard';
import { createSessionSetup, type StudentSetup } from '@/lib/domain/plans/session-setup';
import { getTrialShares } from '@/lib/domain/plans/trial-shares';
import { useAppSelector } from '@/lib/hooks/use-store';
import { useThunkQuery } from '@/lib/hooks/use-thunk-query';
import { selectSettings } from '@/lib/store/settings/settings-slice';
import { readGroupProgress } from '@/lib/store/setup/setup-thunks';
import { selectStudentsById } from '@/lib/store/students/students-slice';

import type { StackScreenProps } from '../navigation/routes';

export function SessionSetupScreen({
  navigation,
  route,
}: StackScreenProps<'SessionSetup'>): ReactElement {
  const { studentIds } = route.params;
  const studentsById = useAppSelector(selectStudentsById);
  const settings = useAppSelector(selectSettings);
  const progressQuery = useThunkQuery(readGroupProgress, studentIds);
  const [setup, setSetup] = useState(() =>
    createSessionSetup(
      studentIds.map((id) => studentsById[id]),
      settings,
    ),
  );
  const headerProps = { title: 'Session Setup', onBack: navigation.goBack };

  function updateStudentSetup(changed: StudentSetup): void {
    setSetup((current) => ({
      ...current,
      students: current.students.map((student) =>
        student.studentId === changed.studentId ? changed : student,
      ),
    }));
  }

  if (progressQuery.status !== 'loaded') {
    return (
      <Screen {...headerProps}>
        <LoadingView />
      </Screen>
    );
  }

  const progress = progressQuery.data;
  const trialShares = getTrialShares(setup);
  return (
    <Screen
      {...headerProps}
      isScrollable={false}
      footer={
        <StartSessionButton
          setup={setup}
          progress={progress}
          onStarted={() => navigation.replace('Session')}
        />
      }
    >
      <FlatList
        data={setup.students}
        keyExtractor={(item) => item.studentId}
        renderItem={({ item }) => (
          <StudentSetupCard
            student={studentsById[item.studentId]}
            passedLevels={progress[item.studentId].passedLevels}
            trialShare={trialShares[item.studentId]}
            value={item}
            onChange={updateStudentSetup}
          />
        )}
        initialNumToRender={4}
        windowSize={5}
        contentContainerStyle={commonStyles.scrollContent}
        ListHeaderComponent={<TrialCountCard setup={setup} onChange={setSetup} />}
        ListFooterComponent={
          <SessionOptionsCard
            options={setup.options}
            onChange={(options) => setSetup({ ...setup, options })}
          />
        }
      />
    </Screen>
  );
}
