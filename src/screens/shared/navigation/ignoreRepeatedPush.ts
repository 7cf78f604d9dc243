import type { NavigationAction, Router, StackNavigationState } from '@react-navigation/native';
import type { Routes } from './routes';

type StackRouter<Action extends NavigationAction> = Router<StackNavigationState<Routes>, Action>;

/** Overrides a stack router so that it does not push a copy of its top route. */
export function ignoreRepeatedPush<Action extends NavigationAction>(
  router: StackRouter<Action>,
): Partial<StackRouter<Action>> {
  return {
    getStateForAction(state, action, options) {
      const nextState = router.getStateForAction(state, action, options);
      if (action.type !== 'PUSH' || !nextState) return nextState;
      const [previousRoute, pushedRoute] = nextState.routes
        .slice(-2)
        .map(({ name, params }) => JSON.stringify([name, params]));
      return pushedRoute === previousRoute ? state : nextState;
    },
  };
}
