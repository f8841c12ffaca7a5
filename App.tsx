import {useEffect, useState} from 'react';
import type {ReactElement} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import type {FallbackProps} from 'react-error-boundary';
import {StatusBar} from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {FeedbackProvider} from './components/App/FeedbackProvider';
import {RecoveryView} from './components/App/RecoveryView';
import {AppServicesContext} from './lib/Hooks/useAppServices';
import {useTheme} from './lib/Hooks/useTheme';
import {createAppServices} from './lib/Services/appServices';
import {RootNavigator} from './navigation/RootNavigator';
import type {Dependencies} from './types/dependencies';

interface AppProps {
  dependencies: Dependencies;
}

function RenderErrorView({resetErrorBoundary}: FallbackProps): ReactElement {
  return <RecoveryView cause="renderFailed" onRetry={resetErrorBoundary} />;
}

export function App({dependencies}: AppProps): ReactElement {
  const [services] = useState(() => createAppServices(dependencies));
  const {isDark} = useTheme();

  useEffect(() => services.start(), [services]);

  return (
    <AppServicesContext value={services}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
        <ErrorBoundary
          FallbackComponent={RenderErrorView}
          onError={error =>
            dependencies.logger.logError('Render failed', error)
          }>
          <FeedbackProvider>
            <RootNavigator />
          </FeedbackProvider>
        </ErrorBoundary>
      </SafeAreaProvider>
    </AppServicesContext>
  );
}
