import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { CrashGuard } from '@/components/ui/crash-guard';
import { Toast } from '@/components/ui/toast';
import { Entrance } from '@/navigation/entrance';
import { startApp } from '@/services/start-app';
import { store } from '@/store/store';

export function App() {
  useEffect(() => store.dispatch(startApp()), []);
  return (
    <Provider store={store}>
      <SafeAreaProvider>
        <StatusBar style="light" />
        <CrashGuard>
          <Entrance />
        </CrashGuard>
        <Toast />
      </SafeAreaProvider>
    </Provider>
  );
}
