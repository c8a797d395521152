import '@/global.css';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { DialogProvider } from '@/providers/DialogProvider';
import { PortsProvider } from '@/providers/PortsProvider';
import { PreferencesProvider } from '@/providers/PreferencesProvider';
import { SessionProvider } from '@/providers/SessionProvider';
import { ToastProvider } from '@/providers/ToastProvider';
import type { Ports } from '@/services/ports';
import { AppShell } from './AppShell';

export function createApp(ports: Ports): ComponentType {
  void preventAutoHideAsync();

  return function App(): ReactNode {
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <PortsProvider value={ports}>
              <PreferencesProvider>
                <ToastProvider>
                  <SessionProvider>
                    <DialogProvider>
                      <AppShell />
                    </DialogProvider>
                  </SessionProvider>
                </ToastProvider>
              </PreferencesProvider>
            </PortsProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}
