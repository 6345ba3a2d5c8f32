import { createStaticNavigation, useNavigationContainerRef } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useUnistyles } from 'react-native-unistyles';

import { buildNavigationTheme } from '@/constants/libraryThemes';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useServices } from '@/contexts/ServicesContext';
import { useObservable } from '@/hooks/useObservable';

import { navigateToDestination } from './navigateToDestination';
import { RootStack } from './RootStack';

const Navigation = createStaticNavigation(RootStack);

export function RootNavigator(): ReactNode {
  const { theme } = useUnistyles();
  const { hideSplashScreen } = useServices();
  const { destinationRequests, pause, stores } = useRuntime();
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  const [initialRouteName] = useState(() =>
    stores.settings.getValue().data?.onboarded === false ? 'Welcome' : 'Tabs',
  );
  const destination = useObservable(destinationRequests);

  useEffect(() => {
    if (!isReady || destination === null) return;
    destinationRequests.setValue(null);
    pause.sheet.closeSheet();
    navigateToDestination(navigationRef, destination);
  }, [destination, destinationRequests, isReady, navigationRef, pause]);

  function handleReady(): void {
    setIsReady(true);
    hideSplashScreen();
  }

  return (
    <Navigation
      ref={navigationRef}
      theme={buildNavigationTheme(theme)}
      initialState={{ routes: [{ name: initialRouteName }] }}
      onReady={handleReady}
    />
  );
}
