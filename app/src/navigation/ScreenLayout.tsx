import { useIsFocused } from '@react-navigation/native';
import { Suspense, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { ErrorBoundary } from '../components/kit/ErrorBoundary';
import { Loading } from '../components/kit/Loading';
import { InFront, useVisit, Visit } from '../store/inFront';
import { PlacementContext } from './placement';
import { entryOf } from './screens';

function ScreenLayout({ children }: { children: ReactNode }) {
  const inFront = useIsFocused();
  const visit = useVisit(inFront);
  // A browser would let the keyboard reach the controls of a tab that lies behind another.
  const hidden = !inFront && Platform.OS === 'web';
  return (
    <View style={hidden ? styles.hidden : styles.shown}>
      <InFront value={inFront}>
        <Visit value={visit}>
          <ErrorBoundary>
            <Suspense fallback={<Loading />}>{children}</Suspense>
          </ErrorBoundary>
        </Visit>
      </InFront>
    </View>
  );
}

export const screenLayout = ({ route, children }: { route: { name: string }; children: ReactNode }) => (
  <PlacementContext value={entryOf(route.name)?.menu?.placement}>
    <ScreenLayout>{children}</ScreenLayout>
  </PlacementContext>
);

const styles = StyleSheet.create({ shown: { flex: 1 }, hidden: { display: 'none' } });
