import { registerRootComponent } from 'expo';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import App from './App';
import { createContainer } from './createContainer';
import { defineBackgroundSync } from './device/backgroundSync';
import * as services from './device/services';

const container = createContainer(services);

// Android can start the bundle for this task alone, with no React tree.
defineBackgroundSync(container.syncStore);

registerRootComponent(function Root() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App container={container} />
    </SafeAreaProvider>
  );
});
