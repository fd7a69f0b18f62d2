import { problem, type ProblemCode } from '@incident/core/problems';
import type { Incident } from '@incident/core/records/incident';
import { blankReport, reportOf, hasLainIdle, hasWork, type ReportInput } from '@incident/core/report/input';
import { canEditIncident } from '@incident/core/rules/status';
import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { EmptyState } from '../components/kit/EmptyState';
import { Loading } from '../components/kit/Loading';
import { ReportEditor } from '../components/QuickReport/ReportEditor';
import { Screen } from '../components/shared/Screen';
import { toast } from '../components/kit/toast';
import { newId } from '../device/ids';
import { useGoBack } from '../hooks/useGoBack';
import { useProblemText } from '../i18n/useProblemText';
import { useText } from '../i18n/useText';
import { IncidentDetail } from '../navigation/afterReport';
import type { ScreenProps } from '../navigation/screenProps';
import { useMe, useRecord } from '../store/records';
import {
  leaveReport,
  openReport,
  unfinishedReport,
  useOpenReport,
  useOpenReports,
} from '../store/unfinishedReports';
import { useSession } from '../store/sessionState';

type Props = ScreenProps<{ incidentId?: string; unfinished?: string } | undefined>;

/** A new report, an unfinished one (`unfinished`), or an edit of a saved one (`incidentId`). */
export function QuickReport(props: Props) {
  const t = useText('report');
  const describe = useProblemText();
  const me = useMe();
  const lapsed = useSession((session) => session.lapsed);
  const { unfinished, ...params } = props.route.params ?? {};
  // Without a sign-in, a saved report may be someone else's.
  const incidentId = lapsed ? undefined : params.incidentId;
  const incident = useRecord('incident', incidentId);
  const loaded = useOpenReports((state) => state.loaded);
  const asked = incidentId ?? unfinished;
  const [opened, setOpened] = useState<{ first: ReportInput; asked: string | undefined }>();
  const startAfresh = useCallback(() => setOpened(undefined), []);

  // A new report stays open while its id comes into the address, or goes from it.
  if (
    opened &&
    (asked === opened.asked || asked === opened.first.incidentId || (!asked && !opened.first.original))
  ) {
    const { first } = opened;
    const isReported = !!incident && incident.status !== 'draft';
    return (
      <OpenForm
        key={first.incidentId}
        first={first}
        isReported={isReported}
        onIdle={startAfresh}
        {...props}
      />
    );
  }

  const editable = incident && canEditIncident(me, incident) ? reportOf(incident) : undefined;
  const waiting = asked !== undefined && !loaded;
  const start = !waiting && (unfinishedReport(asked) ?? (incidentId ? editable : freshForm()));
  if (start) setOpened({ first: start, asked });

  return (
    <Screen title={t(incidentId ? 'editTitle' : 'title')}>
      {waiting ? (
        <Loading />
      ) : (
        <EmptyState
          icon="lock-closed-outline"
          title={t('gone')}
          text={describe(problem(whyLocked(incident, me.uid)))}
        />
      )}
    </Screen>
  );
}

const freshForm = () => blankReport(newId(), Date.now());

function whyLocked(incident: Incident | undefined, uid: string): ProblemCode {
  if (!incident) return 'not_found';
  if (incident.status === 'closed') return 'incident_closed';
  return incident.reporterUid === uid ? 'incident_locked' : 'forbidden';
}

type OpenProps = Props & { first: ReportInput; isReported: boolean; onIdle: () => void };

function OpenForm({ first, isReported, onIdle, navigation }: OpenProps) {
  const t = useText('report');
  const goBack = useGoBack();
  const id = first.incidentId;
  const report = useOpenReport(first);
  const session = useText('session');
  const [isUnsigned] = useState(() => useSession.getState().lapsed !== false);
  const keptForLater = isUnsigned ? session('keptForSignIn') : t('keptForLater');

  useEffect(() => {
    openReport(first);
    return () => leaveReport(first.incidentId);
  }, [first]);

  useEffect(
    () => navigation.addListener('beforeRemove', () => unfinishedReport(id) && toast(keptForLater, 'info')),
    [navigation, id, keptForLater],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      const held = useOpenReports.getState().reports[id];
      if (state === 'active' && held && hasLainIdle(held, Date.now())) onIdle();
    });
    return () => subscription.remove();
  }, [id, onIdle]);

  // With the report's id in the address, a reloaded page comes back to it.
  const isWorthResuming = !report.original && hasWork(report);
  useEffect(() => {
    if (isWorthResuming) navigation.setParams({ unfinished: id });
  }, [navigation, isWorthResuming, id]);

  // A save leads there at once, and the network may be gone by then.
  useEffect(() => {
    if (isWorthResuming) IncidentDetail.loadAhead();
  }, [isWorthResuming]);

  return (
    <ReportEditor
      report={report}
      isReported={isReported}
      onSaved={() => {
        if (isUnsigned) navigation.popTo('SignIn');
        else if (report.original) navigation.popTo('IncidentDetail', { id });
        else navigation.replace(report.unsafeSituation ? 'ObservationDetail' : 'IncidentDetail', { id });
      }}
      onDiscarded={goBack}
    />
  );
}
