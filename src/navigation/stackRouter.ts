import type {
  NavigationAction,
  Router,
  StackNavigationState,
} from '@react-navigation/native';
import type { ScreenDefinitions } from './screenDefinition';
import { signedInScreens } from './screens';
import type { RootParamList } from './types';

type StackState = StackNavigationState<RootParamList>;

interface Destination {
  name?: string;
  params?: Record<string, unknown>;
}

/** Tests that destination is the current screen with another value of its idParam. */
function hasDifferentId(state: StackState, destination: Destination): boolean {
  const current = state.routes[state.index];
  const currentParams: Destination['params'] = current.params;
  const definitions: Partial<ScreenDefinitions<RootParamList>> =
    signedInScreens;
  const idParam = definitions[current.name]?.idParam;
  return (
    idParam !== undefined &&
    destination.name === current.name &&
    destination.params?.[idParam] !== currentParams?.[idParam]
  );
}

/**
 * Pushes a screen where NAVIGATE would replace the current screen's idParam. The getId prop is not
 * an option: it reorders routes, which the native stack does not support.
 */
export function extendStackRouter<Action extends NavigationAction>(
  router: Router<StackState, Action>,
): Partial<Router<StackState, Action>> {
  return {
    getStateForAction(state, action, options) {
      const destination: Destination = action.payload ?? {};
      const isPush =
        action.type === 'NAVIGATE' && hasDifferentId(state, destination);
      return router.getStateForAction(
        state,
        isPush ? { ...action, type: 'PUSH' } : action,
        options,
      );
    },
  };
}
