import { SplashScreen } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ServicesContext, SettingsContext } from '@/features/app/services';
import { useCollection } from '@/features/app/useCollection';
import { RecoveryScreen } from '@/features/transfer/RecoveryScreen';
import { DialogHost } from '@/ui/dialogs';
import { Screen } from '@/ui/Screen';
import { ThemeProvider } from '@/ui/ThemeProvider';
import { ToastHost } from '@/ui/toasts';
import { ElsewhereScreen } from './ElsewhereScreen';
import { LanguageProvider } from './LanguageProvider';
import { Navigator } from './Navigator';

void SplashScreen.preventAutoHideAsync();

export function RootLayout(): ReactElement {
  const { collection, reopen } = useCollection();
  const open = collection.state === 'open' ? collection : null;
  const opening = collection.state === 'opening';

  useEffect(() => {
    if (!opening) void SplashScreen.hideAsync();
  }, [opening]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <ThemeProvider>
        <LanguageProvider language={open?.settings.language ?? 'system'}>
          <ServicesContext value={open?.services ?? null}>
            <SettingsContext value={open?.settings ?? null}>
              <StatusBar style="auto" />
              {opening && <Screen />}
              {open && <Navigator />}
              {collection.state === 'elsewhere' && <ElsewhereScreen onTakenOver={reopen} />}
              {collection.state === 'failed' && <RecoveryScreen error={collection.error} onRetry={reopen} />}
              {/* A dialog belongs to the state that opened it. */}
              <DialogHost key={collection.state} />
              <ToastHost />
            </SettingsContext>
          </ServicesContext>
        </LanguageProvider>
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
