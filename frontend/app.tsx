import { StatusBar } from 'expo-status-bar';
import { ErrorBoundary } from 'react-error-boundary';
import { useColorScheme } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { IconFont } from '@/components/ui/icon';
import { Crashed } from '@/components/ui/states';
import { Toast } from '@/components/ui/toast';
import { Entrance } from '@/navigation/entrance';
import type { Store } from '@/store/store';
import { layout, SchemeContext } from '@/styles/theme';

export function App({ store }: { store: Store }) {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <Provider store={store}>
      <IconFont>
        <SchemeContext value={scheme}>
          <SafeAreaProvider>
            <StatusBar style="light" />
            {/* Screens keep clear of the top and bottom themselves. The sides matter when the device is on its side. */}
            <SafeAreaView edges={['left', 'right']} style={layout.fill}>
              <ErrorBoundary FallbackComponent={Crashed}>
                <Entrance />
              </ErrorBoundary>
            </SafeAreaView>
            <Toast />
          </SafeAreaProvider>
        </SchemeContext>
      </IconFont>
    </Provider>
  );
}
