import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useColorScheme } from 'react-native';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import type { Store } from './data/store';
import type { Services } from './services';
import { FailureScreen } from './shell/failure-screen';
import { RootStack } from './shell/root-stack';
import { StartupGate } from './shell/startup-gate';
import { PAPER_SETTINGS } from './ui/components/paper-settings';
import { ServicesContext } from './ui/contexts';
import { FeedbackProvider } from './ui/feedback/feedback-provider';
import { LanguageProvider } from './ui/strings/language-provider';
import { darkTheme, lightTheme } from './ui/theme';

interface AppProps {
  services: Services;
  /** Called once the collection is open. */
  onReady?: (store: Store) => void;
}

export function App({ services, onReady }: AppProps): ReactElement {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return (
    <ServicesContext value={services}>
      <SafeAreaProvider
        initialMetrics={initialWindowMetrics}
        style={{ backgroundColor: theme.colors.background }}
      >
        <KeyboardProvider>
          <LanguageProvider>
            <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
              <StatusBar style="auto" />
              <ErrorBoundary FallbackComponent={FailureScreen}>
                <StartupGate onReady={onReady}>
                  <FeedbackProvider>
                    <RootStack />
                  </FeedbackProvider>
                </StartupGate>
              </ErrorBoundary>
            </PaperProvider>
          </LanguageProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </ServicesContext>
  );
}
