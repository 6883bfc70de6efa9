import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './components/ErrorBoundary';
import { OverlayHost } from './components/overlay/OverlayHost';
import { ToastHost } from './components/ToastHost';
import { ThemeProvider, useTheme } from './contexts/ThemeContext';
import { ToastProvider } from './contexts/ToastContext';
import { useStartUp } from './hooks/account/useStartUp';
import { Entrance } from './navigation/Entrance';

void SplashScreen.preventAutoHideAsync();

/** Tells the phone's status bar, or the browser's page, the theme and language. */
function SystemChrome() {
  const { isDark, colors } = useTheme();
  const { language } = useTranslation().i18n;
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    document.documentElement.lang = language;
    document.documentElement.style.colorScheme = isDark ? 'dark' : 'light';
    document.querySelector('meta[name=theme-color]')?.setAttribute('content', colors.page);
  }, [isDark, colors, language]);
  return <StatusBar style={isDark ? 'light' : 'dark'} />;
}

export function App() {
  const isReady = useStartUp();
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);
  if (!isReady) return null;
  return (
    <SafeAreaProvider>
      <ThemeProvider>
        <ToastProvider>
          <SystemChrome />
          <ErrorBoundary>
            <OverlayHost>
              <Entrance />
            </OverlayHost>
          </ErrorBoundary>
          <ToastHost />
        </ToastProvider>
      </ThemeProvider>
    </SafeAreaProvider>
  );
}
