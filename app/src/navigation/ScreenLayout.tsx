import { useIsFocused } from '@react-navigation/native';
import { Suspense, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { ErrorBoundary } from '../components/kit/ErrorBoundary';
import { Loading } from '../components/kit/Loading';
import { InFront, useVisit, Visit } from '../store/inFront';
import { useSyncStatus } from '../store/sync';
import { PlacementContext } from './placement';
import { entryOf } from './screens';

/** These know what to do with a copy that is still being read. */
const EARLY = ['Tabs', 'Home', 'QuickReport'];

function ScreenLayout({ name, children }: { name: string; children: ReactNode }) {
  const canShow = useSyncStatus((status) => !status.reading || EARLY.includes(name));
  const inFront = useIsFocused();
  const visit = useVisit(inFront);
  // A browser would let the keyboard reach the controls of a tab that lies behind another.
  const hidden = !inFront && Platform.OS === 'web';
  return (
    <View style={hidden ? styles.hidden : styles.shown}>
      <InFront value={inFront}>
        <Visit value={visit}>
          <ErrorBoundary>
            <Suspense fallback={<Loading />}>{canShow ? children : <Loading />}</Suspense>
          </ErrorBoundary>
        </Visit>
      </InFront>
    </View>
  );
}

export const screenLayout = ({ route, children }: { route: { name: string }; children: ReactNode }) => (
  <PlacementContext value={entryOf(route.name)?.menu?.placement}>
    <ScreenLayout name={route.name}>{children}</ScreenLayout>
  </PlacementContext>
);

const styles = StyleSheet.create({ shown: { flex: 1 }, hidden: { display: 'none' } });
