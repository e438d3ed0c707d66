import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useColorScheme } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { IconFont } from '@/components/ui/icon';
import { Crashed } from '@/components/ui/states';
import { Toast } from '@/components/ui/toast';
import { Entrance } from '@/navigation/entrance';
import { startApp } from '@/services/start-app';
import { createStore } from '@/store/store';
import { SchemeContext } from '@/styles/theme';

export function App() {
  const [store] = useState(createStore);
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  useEffect(() => startApp(store), [store]);
  return (
    <Provider store={store}>
      <IconFont>
        <SchemeContext value={scheme}>
          <SafeAreaProvider>
            <StatusBar style="light" />
            <ErrorBoundary FallbackComponent={Crashed}>
              <Entrance />
            </ErrorBoundary>
            <Toast />
          </SafeAreaProvider>
        </SchemeContext>
      </IconFont>
    </Provider>
  );
}
