import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ConfirmHost } from './src/components/kit/confirm';
import { ErrorBoundary } from './src/components/kit/ErrorBoundary';
import { ToastHost } from './src/components/kit/toast';
import { useFontsReady } from './src/device/fonts';
import { host } from './src/device/host';
import { followMemberLanguage, restoreLanguage } from './src/i18n/chosenLanguage';
import { useLanguage } from './src/i18n/language';
import { SessionGate } from './src/navigation/SessionGate';
import { keepRemindersCurrent } from './src/store/reminders';
import { restoreSession } from './src/store/session';

export function App() {
  const fontsReady = useFontsReady();
  const language = useLanguage();
  const [wordsReady, setWordsReady] = useState(false);

  useEffect(() => {
    void restoreLanguage().then(
      () => {
        setWordsReady(true);
        host.hasStarted();
        return restoreSession();
      },
      (error) => console.warn('No words to start with', error),
    );
  }, []);
  useEffect(() => followMemberLanguage(), []);
  useEffect(() => keepRemindersCurrent(), []);
  useEffect(() => host.setLanguage(language), [language]);

  return (
    <SafeAreaProvider>
      <StatusBar style="dark" />
      <ErrorBoundary>{fontsReady && wordsReady && <SessionGate />}</ErrorBoundary>
      <ConfirmHost />
      <ToastHost />
    </SafeAreaProvider>
  );
}
