import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParams = { Students: undefined; Reports: undefined; Settings: undefined };

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  StudentEdit: { studentId?: string };
  SessionSetup: { studentIds: string[] };
  Session: undefined;
  StudentReport: { studentId: string };
  ReportDetail: { studentId: string; sessionId: string };
  GoalEdit: { studentId: string; goalId?: string };
  About: undefined;
};

export type StackScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<
  StackParams,
  Name
>;

export type TabScreenProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  StackScreenProps<'Tabs'>
>;
