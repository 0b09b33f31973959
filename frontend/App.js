import './src/constants/validation';
import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashGuard } from './src/components/layout/CrashGuard';
import { Startup } from './src/components/layout/Startup';
import { SheetProvider } from './src/components/sheet';
import { ConfirmProvider } from './src/context/confirm';
import { LookProvider } from './src/context/theme';
import { ToastProvider } from './src/context/toast';
import { Navigation } from './src/navigation/Navigation';
import { queryClient } from './src/services/cache/queryClient';

export default function App() {
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider>
        <QueryClientProvider client={queryClient}>
          <LookProvider>
            <StatusBar style="light" />
            <Startup>
              <CrashGuard>
                <ToastProvider>
                  <SheetProvider>
                    <ConfirmProvider>
                      <Navigation />
                    </ConfirmProvider>
                  </SheetProvider>
                </ToastProvider>
              </CrashGuard>
            </Startup>
          </LookProvider>
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
