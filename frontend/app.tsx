import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { CrashGuard } from '@/components/ui/crash-guard';
import { Toast } from '@/components/ui/toast';
import { Entrance } from '@/navigation/entrance';
import { startApp } from '@/services/start-app';
import { createStore } from '@/store/store';

export function App() {
  const [store] = useState(createStore);
  useEffect(() => startApp(store), [store]);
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
