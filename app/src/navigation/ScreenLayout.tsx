import { useIsFocused } from '@react-navigation/native';
import { Suspense, useEffect, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { withdrawQuestion } from '../components/kit/confirm';
import { ErrorBoundary } from '../components/kit/ErrorBoundary';
import { Loading } from '../components/kit/Loading';
import { OverlaysHidden } from '../components/kit/Overlay';
import { InFront, useVisit, Visit } from '../store/inFront';
import { currentRecords } from '../store/records';
import { useSyncStatus } from '../store/sync';
import { savedAs } from '../store/unfinishedReports';
import { PlacementContext } from './placement';
import { entryOf } from './screens';

/** These know what to do with a copy that is still being read. */
const EARLY = ['Tabs', 'Home', 'QuickReport'];

type Props = { route: { name: string; params?: { id?: string } }; children: ReactNode };

/** The copy holds nothing of a report that is only on this device. */
function showsNewReport({ name, params: { id = '' } = {} }: Props['route']): boolean {
  return name.endsWith('Detail') && savedAs(currentRecords(), id)?.version === 0;
}

function ScreenLayout({ route, children }: Props) {
  const canShow = useSyncStatus(
    (status) => !status.reading || EARLY.includes(route.name) || showsNewReport(route),
  );
  const inFront = useIsFocused();
  const visit = useVisit(inFront);
  useEffect(() => (inFront ? withdrawQuestion : undefined), [inFront]);
  // A browser would let the keyboard reach the controls of a tab that lies behind another.
  const hidden = !inFront && Platform.OS === 'web';
  return (
    <View style={hidden ? styles.hidden : styles.shown}>
      <InFront value={inFront}>
        <Visit value={visit}>
          <OverlaysHidden value={hidden}>
            <ErrorBoundary>
              <Suspense fallback={<Loading />}>{canShow ? children : <Loading />}</Suspense>
            </ErrorBoundary>
          </OverlaysHidden>
        </Visit>
      </InFront>
    </View>
  );
}

export const screenLayout = ({ route, children }: Props) => (
  <PlacementContext value={entryOf(route.name)?.menu?.placement}>
    <ScreenLayout route={route}>{children}</ScreenLayout>
  </PlacementContext>
);

const styles = StyleSheet.create({ shown: { flex: 1 }, hidden: { display: 'none' } });
