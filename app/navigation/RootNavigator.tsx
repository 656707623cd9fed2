import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { DoubleTapGuard } from '@/components/common/DoubleTapGuard';
import { colors } from '@/constants/colors';

import type { StackParams } from './routes';
import { TabNavigator } from './TabNavigator';
import { GoalEditScreen } from '../reports/GoalEditScreen';
import { ReportDetailScreen } from '../reports/ReportDetailScreen';
import { StudentReportScreen } from '../reports/StudentReportScreen';
import { SessionScreen } from '../session/SessionScreen';
import { SessionSetupScreen } from '../session/SessionSetupScreen';
import { AboutScreen } from '../settings/AboutScreen';
import { StudentEditScreen } from '../students/StudentEditScreen';

const Stack = createNativeStackNavigator<StackParams>();

const NAVIGATION_THEME: Theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.background },
};

export function RootNavigator(): ReactElement {
  return (
    <NavigationContainer theme={NAVIGATION_THEME}>
      <Stack.Navigator
        // iOS 26 goes back on a swipe from anywhere, which would capture a drag in a game.
        screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
        layout={({ state, children }) => (
          <>
            {children}
            <DoubleTapGuard key={state.routes[state.index].key} />
          </>
        )}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="StudentEdit" component={StudentEditScreen} />
        <Stack.Screen name="SessionSetup" component={SessionSetupScreen} />
        <Stack.Screen name="Session" component={SessionScreen} />
        <Stack.Screen name="StudentReport" component={StudentReportScreen} />
        <Stack.Screen name="ReportDetail" component={ReportDetailScreen} />
        <Stack.Screen name="GoalEdit" component={GoalEditScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
