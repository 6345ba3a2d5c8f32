import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { useUnistyles } from 'react-native-unistyles';

import { buildPaperTheme } from '@/constants/libraryThemes';
import { LifecycleContext } from '@/contexts/LifecycleContext';
import { ServicesContext } from '@/contexts/ServicesContext';
import { TimePickerContext } from '@/contexts/TimePickerContext';
import { createAppLifecycle } from '@/lib/runtime/createAppLifecycle';
import { RuntimeGate } from '@/navigation/RuntimeGate';
import { CrashScreen } from '@/screens/recovery/CrashScreen';
import type { Services } from '@/services/Services';
import type { TimePickerProps } from '@/services/TimePicker';

interface AppProps {
  services: Services;
  TimePicker: ComponentType<TimePickerProps>;
}

/** The entry point supplies the services and, above this component, the safe-area insets. */
export function App({ services, TimePicker }: AppProps): ReactNode {
  const { theme } = useUnistyles();
  const [lifecycle] = useState(() => createAppLifecycle(services));

  useEffect(() => {
    void lifecycle.restartRuntime();
    return () => void lifecycle.stopRuntime();
  }, [lifecycle]);
  useEffect(
    () => services.fatalErrors.onFatalError(lifecycle.suspendPausing),
    [lifecycle, services],
  );

  return (
    <ServicesContext value={services}>
      <TimePickerContext value={TimePicker}>
        <LifecycleContext value={lifecycle}>
          <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colors.background }}>
            <PaperProvider theme={buildPaperTheme(theme)}>
              <StatusBar style="auto" />
              <ErrorBoundary FallbackComponent={CrashScreen} onError={lifecycle.suspendPausing}>
                <RuntimeGate />
              </ErrorBoundary>
            </PaperProvider>
          </GestureHandlerRootView>
        </LifecycleContext>
      </TimePickerContext>
    </ServicesContext>
  );
}
