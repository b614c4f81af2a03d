import { NavigationContainer } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { ToastHost } from './src/components/Feedback/toasts';
import { SheetHost } from './src/components/Sheet/SheetHost';
import { InvitationLinkHandler } from './src/navigation/InvitationLinkHandler';
import { RootNavigator } from './src/navigation/RootNavigator';
import { AppErrorBoundary } from './src/screens/Failure/AppErrorBoundary';
import type { Services } from './src/services/services';
import { ServicesContext } from './src/services/ServicesContext';
import { createAppStore } from './src/store/createAppStore';
import { startSession } from './src/store/sync/startSession';
import { navigationTheme } from './src/theme/navigationTheme';

export function App({ services }: { services: Services }) {
  const [store] = useState(() => createAppStore(services));
  useEffect(() => store.dispatch(startSession()), [store]);

  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <StatusBar barStyle="light-content" />
            <AppErrorBoundary>
              <NavigationContainer theme={navigationTheme}>
                <SheetHost>
                  <RootNavigator />
                </SheetHost>
                <InvitationLinkHandler />
              </NavigationContainer>
            </AppErrorBoundary>
            <ToastHost />
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </StoreProvider>
    </ServicesContext>
  );
}
