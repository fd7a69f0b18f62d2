import { problem } from '@incident/core/problems';
import { blankForm, formOf, hasWork, type ReportForm } from '@incident/core/report/form';
import { canEditIncident } from '@incident/core/rules/status';
import { useEffect, useState } from 'react';
import { EmptyState } from '../components/EmptyState';
import { Loading } from '../components/Loading';
import { ReportEditor } from '../components/QuickReport/ReportEditor';
import { Screen } from '../components/Screen';
import { toast } from '../components/toast';
import { newId } from '../device/ids';
import { reportText } from '../i18n/report';
import { useProblemText } from '../i18n/useProblemText';
import { useText } from '../i18n/useText';
import type { ScreenProps } from '../navigation/params';
import { useMe, useRecord } from '../store/records';
import { leaveForm, openForm, unfinishedForm, useReportForms } from '../store/reportForms';

type Props = ScreenProps<'QuickReport'>;

/** A new report, an unfinished one (`unfinished`), or an edit of a saved one (`incidentId`). */
export function QuickReport(props: Props) {
  const t = useText(reportText);
  const describe = useProblemText();
  const me = useMe();
  const { incidentId, unfinished } = props.route.params ?? {};
  const incident = useRecord('incident', incidentId);
  const loaded = useReportForms((state) => state.loaded);
  const [first, setFirst] = useState<ReportForm>();

  if (first && (!incidentId || first.incidentId === incidentId)) {
    return (
      <OpenForm
        key={first.incidentId}
        first={first}
        isReported={!!incident && incident.status !== 'draft'}
        {...props}
      />
    );
  }

  const resumed = incidentId ?? unfinished;
  const editable = incident && canEditIncident(me, incident) ? formOf(incident) : undefined;
  const waiting = resumed !== undefined && !loaded;
  const start = !waiting && (unfinishedForm(resumed) ?? (incidentId ? editable : freshForm()));
  if (start) setFirst(start);

  const reason = !incident
    ? 'not_found'
    : incident.status === 'closed'
      ? 'incident_closed'
      : incident.reporterUid === me.uid
        ? 'incident_locked'
        : 'forbidden';
  return (
    <Screen title={t(incidentId ? 'editTitle' : 'title')}>
      {waiting ? (
        <Loading />
      ) : (
        <EmptyState icon="lock-closed-outline" title={t('gone')} text={describe(problem(reason))} />
      )}
    </Screen>
  );
}

const freshForm = () => blankForm(newId(), Date.now());

function OpenForm({ first, isReported, navigation }: Props & { first: ReportForm; isReported: boolean }) {
  const t = useText(reportText);
  const id = first.incidentId;
  const form = useReportForms((state) => state.forms[id]) ?? first;
  const keptForLater = t('keptForLater');

  useEffect(() => {
    openForm(first);
    return () => leaveForm(first.incidentId);
  }, [first]);

  useEffect(
    () => navigation.addListener('beforeRemove', () => unfinishedForm(id) && toast(keptForLater, 'info')),
    [navigation, id, keptForLater],
  );

  // With the form's id in the address, a reloaded page comes back to it.
  const isWorthResuming = !form.original && hasWork(form);
  useEffect(() => {
    if (isWorthResuming) navigation.setParams({ unfinished: id });
  }, [navigation, isWorthResuming, id]);

  return (
    <ReportEditor
      form={form}
      isReported={isReported}
      onSaved={() =>
        form.original
          ? navigation.popTo('IncidentDetail', { id })
          : navigation.replace('IncidentDetail', { id })
      }
      onDiscarded={() => (navigation.canGoBack() ? navigation.goBack() : navigation.navigate('Home'))}
    />
  );
}
