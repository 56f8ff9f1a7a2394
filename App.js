import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorView } from './src/components/ui/EmptyView';
import { ErrorBoundary } from './src/components/ui/ErrorBoundary';
import { Screen } from './src/components/ui/Screen';
import { fontSources } from './src/constants/fontSources';
import { AppearanceProvider, useAppearance } from './src/contexts/AppearanceContext';
import { ServicesContext } from './src/contexts/ServicesContext';
import { StoresContext, useAppStore, useStoreActions } from './src/contexts/StoresContext';
import { getErrorMessage } from './src/lib/errors';
import { RootNavigator } from './src/navigation/RootNavigator';
import { createStores } from './src/stores/createStores';

SplashScreen.preventAutoHideAsync();

// The splash screen stays up until the fonts and the stored data have loaded.
function AppContent() {
  const { isDark } = useAppearance();
  const { loadApp } = useStoreActions('startup');
  const status = useAppStore('startup', (startup) => startup.status);
  const error = useAppStore('startup', (startup) => startup.error);
  const [areFontsLoaded, fontError] = useFonts({ ...fontSources, ...Ionicons.font });
  const isLoading = status === 'loading' || (!areFontsLoaded && !fontError);

  useEffect(() => {
    loadApp();
  }, [loadApp]);
  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);

  if (isLoading) return null;
  return (
    <ErrorBoundary>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {status === 'ready' ? (
        <RootNavigator />
      ) : (
        <Screen>
          <ErrorView
            title="Your library did not open"
            message={getErrorMessage(error)}
            onRetry={loadApp}
          />
        </Screen>
      )}
    </ErrorBoundary>
  );
}

/** `services` holds every I/O dependency; an entry point creates them. */
export function App({ services }) {
  const [stores] = useState(() => createStores(services));
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <StoresContext value={stores}>
            <AppearanceProvider>
              <AppContent />
            </AppearanceProvider>
          </StoresContext>
        </ServicesContext>
      </SafeAreaProvider>
      <services.pdfReader.Host />
    </GestureHandlerRootView>
  );
}
