import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { OnboardingScreen } from '../screens/profiles/OnboardingScreen';
import { useAppSelector } from '../store/hooks';
import type { ScreenDefinition, ScreenDefinitions } from './screenDefinition';
import { signedInScreens } from './screens';
import { signedOutScreens } from './screens/signedOut';
import { extendStackRouter } from './stackRouter';
import { TabNavigator } from './TabNavigator';
import type { RootParamList } from './types';

const Stack = createNativeStackNavigator<RootParamList>();

function renderScreens(
  definitions: Partial<ScreenDefinitions<RootParamList>>,
): ReactElement[] {
  const entries = Object.entries(definitions) as [
    keyof RootParamList,
    ScreenDefinition<keyof RootParamList>,
  ][];
  // Modal screens are cards that slide up: a native iOS modal would cover toasts and dialogs.
  return entries.map(([name, { component, isModal }]) => (
    <Stack.Screen
      key={name}
      name={name}
      component={component}
      options={{ animation: isModal ? 'slide_from_bottom' : 'default' }}
    />
  ));
}

/** The root stack, switched by the session. A deep link that needs a session opens after sign-in. */
export function RootNavigator() {
  const grant = useAppSelector(state => state.session.grant);
  return (
    <Stack.Navigator
      UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
      UNSTABLE_router={extendStackRouter}
      screenOptions={{ headerShown: false }}
    >
      {grant === null && renderScreens(signedOutScreens)}
      {grant?.hasProfile === false && (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
      {grant?.hasProfile && (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          {renderScreens(signedInScreens)}
        </>
      )}
    </Stack.Navigator>
  );
}
