import { StatusBar } from 'expo-status-bar';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ContainerContext, useContainer } from './hooks/useContainer';
import { useStartup } from './hooks/useStartup';
import { useTheme } from './hooks/useTheme';
import { WindowLayoutProvider } from './hooks/useWindowLayout';
import { i18n } from './i18n';
import RootNavigator from './navigation/RootNavigator';
import FailureScreen from './screens/FailureScreen';
import LoadingScreen from './screens/LoadingScreen';

function CrashScreen({ resetErrorBoundary }) {
  return <FailureScreen cause="crash" onRetry={resetErrorBoundary} />;
}

function AppContent() {
  const { crashReporter } = useContainer().services;
  const { status, retry } = useStartup();

  if (status === 'loading') return <LoadingScreen />;
  if (status === 'failed') return <FailureScreen cause="startup" onRetry={retry} />;
  return (
    <ErrorBoundary
      FallbackComponent={CrashScreen}
      onError={(error) => crashReporter.recordError(error)}
    >
      <RootNavigator />
    </ErrorBoundary>
  );
}

/** The entry point supplies `container` and renders App inside a SafeAreaProvider. */
export default function App({ container }) {
  const { colors } = useTheme();
  return (
    <GestureHandlerRootView style={[styles.root, { backgroundColor: colors.background }]}>
      <StatusBar style="auto" />
      <I18nextProvider i18n={i18n}>
        <ContainerContext value={container}>
          <WindowLayoutProvider>
            <AppContent />
          </WindowLayoutProvider>
        </ContainerContext>
      </I18nextProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 }
});
