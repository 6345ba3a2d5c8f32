import { StackActions, type NavigationContainerRef } from '@react-navigation/native';

import type { Destination } from '@/lib/links/createDestinationRequests';

const PRACTICE_ROUTES = { stuck: 'Stuck', urge: 'UrgeWave', breathe: 'Breathe' } as const;

/** Closes the screens above the tabs first, so that two practices never run at once. */
export function navigateToDestination(
  navigation: NavigationContainerRef<ReactNavigation.RootParamList>,
  destination: Destination,
): void {
  if (destination === 'ground') {
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Ground' }));
    return;
  }
  const routeName = PRACTICE_ROUTES[destination];
  // A timed practice keeps its progress. Each request for stuck scrolling starts a new run.
  if (destination !== 'stuck' && navigation.getCurrentRoute()?.name === routeName) return;
  navigation.dispatch(StackActions.popTo('Tabs'));
  navigation.navigate(routeName);
}
