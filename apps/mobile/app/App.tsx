import Feather from '@expo/vector-icons/Feather';
import { GluestackUIProvider } from '@gluestack-ui/themed';
import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { ErrorBoundary, OverlayHost, ToastHost } from '@/components/ui';
import { ServicesContext } from '@/context/ServicesContext';
import type { Adapters } from '@/lib/adapters';
import { gluestackConfig } from '@/lib/gluestackConfig';
import { createServices, type AppServices } from '@/lib/services';
import { RootNavigator } from './RootNavigator';

void SplashScreen.preventAutoHideAsync();

export function App({ adapters }: { adapters: Adapters }): ReactElement | null {
  const [services, setServices] = useState<AppServices>();
  useEffect(() => {
    void Feather.loadFont();
    void createServices(adapters).then(setServices).finally(SplashScreen.hide);
  }, [adapters]);

  if (!services) {
    return null;
  }
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <GluestackUIProvider config={gluestackConfig} colorMode="light">
            <ServicesContext value={services}>
              <StoreProvider store={services.store}>
                <QueryClientProvider client={services.queryClient}>
                  <ErrorBoundary>
                    <OverlayHost>
                      <RootNavigator />
                    </OverlayHost>
                  </ErrorBoundary>
                  <ToastHost />
                </QueryClientProvider>
              </StoreProvider>
            </ServicesContext>
          </GluestackUIProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
