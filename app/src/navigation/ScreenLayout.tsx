import { useIsFocused } from '@react-navigation/native';
import { Suspense, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { Loading } from '../components/Loading';

function ScreenLayout({ children }: { children: ReactNode }) {
  // A browser would let the keyboard reach the controls of a tab that lies behind another.
  const hidden = !useIsFocused() && Platform.OS === 'web';
  return (
    <View style={hidden ? styles.hidden : styles.shown}>
      <ErrorBoundary>
        <Suspense fallback={<Loading />}>{children}</Suspense>
      </ErrorBoundary>
    </View>
  );
}

export const screenLayout = ({ children }: { children: ReactNode }) => (
  <ScreenLayout>{children}</ScreenLayout>
);

const styles = StyleSheet.create({ shown: { flex: 1 }, hidden: { display: 'none' } });
