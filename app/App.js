import {QueryClientProvider} from '@tanstack/react-query';
import {useColorScheme} from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import AppFrame from './src/components/AppFrame';
import {useStartup} from './src/hooks/useStartup';
import {SchemeContext} from './src/hooks/useTheme';
import AppNavigator from './src/navigation/AppNavigator';
import {queryClient} from './src/state/queryClient';
import './src/navigation/resumable';

/** Sunup, on a phone and in a browser. */
const App = () => {
  const isStarted = useStartup();
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <SchemeContext value={scheme}>
        <QueryClientProvider client={queryClient}>
          <AppFrame>{isStarted && <AppNavigator />}</AppFrame>
        </QueryClientProvider>
      </SchemeContext>
    </SafeAreaProvider>
  );
};

export default App;
