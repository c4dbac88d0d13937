import { useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { DialogProvider } from './src/components/common/DialogProvider';
import { ToastProvider } from './src/components/common/ToastProvider';
import { ErrorBoundary } from './src/components/shell/ErrorBoundary';
import { AppNavigation } from './src/navigation/AppNavigation';
import { ServicesContext, type Services } from './src/services';
import { createAppStore } from './src/store/createAppStore';
import { AppThemeProvider } from './src/styles/AppThemeProvider';

interface AppProps {
  services: Services;
}

export function App({ services }: AppProps) {
  const [store] = useState(() => createAppStore(services));
  // The launch link can lead to the screen that crashed, so a restart ignores it.
  const [hasRestarted, setHasRestarted] = useState(false);
  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <SafeAreaProvider>
          <AppThemeProvider>
            <ErrorBoundary
              crashReporter={services.crashReporter}
              onRestart={() => setHasRestarted(true)}
            >
              <ToastProvider>
                <DialogProvider>
                  <AppNavigation isLaunchLinkIgnored={hasRestarted} />
                </DialogProvider>
              </ToastProvider>
            </ErrorBoundary>
          </AppThemeProvider>
        </SafeAreaProvider>
      </StoreProvider>
    </ServicesContext>
  );
}
