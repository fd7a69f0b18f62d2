import type { Action } from '@incident/core/records/action';
import type { Incident } from '@incident/core/records/incident';
import { can } from '@incident/core/rules/permissions';
import { controlLevelLabels, priorityLabels } from '@incident/core/text/vocabulary';
import { yearFrom } from '@incident/core/time/typed';
import { useToday } from '../../hooks/useDates';
import { useGoBack } from '../../hooks/useGoBack';
import { useMemberOptions } from '../../hooks/useMembers';
import { useRecordEditor } from '../../hooks/useRecordEditor';
import { useFormat } from '../../i18n/useFormat';
import { useText } from '../../i18n/useText';
import { useMe } from '../../store/records';
import { Card } from '../kit/Card';
import { ChoiceChips } from '../kit/ChoiceChips';
import { ClosedNotice } from '../shared/ClosedNotice';
import { confirm } from '../kit/confirm';
import { DateField } from '../shared/typing/DateField';
import { DeleteButton } from '../shared/DeleteButton';
import { Field } from '../kit/Field';
import { Notice } from '../kit/Notice';
import { RestoredNotice } from '../shared/typing/RestoredNotice';
import { SaveBar } from '../kit/SaveBar';
import { Screen } from '../shared/Screen';
import { Segments } from '../kit/Segments';
import { SelectField } from '../kit/SelectField';
import { TitleFields } from '../shared/TitleFields';
import { IncidentLink } from './IncidentLink';
import { ProgressCard } from './ProgressCard';

type Props = { incident: Incident; action: Action | undefined };

export function EditAction({ incident, action }: Props) {
  const t = useText('actions');
  const me = useMe();
  const field = useText('fields');
  const format = useFormat();
  const today = useToday();
  const goBack = useGoBack();
  const editor = useRecordEditor('action', action, { incidentId: incident.id, priority: 'medium' });
  const { values, set, errorFor } = editor;
  const owners = useMemberOptions(values.ownerUid);
  const reopens = !action && incident.status === 'closed';

  async function submit() {
    const question = {
      title: t('addToClosedTitle'),
      text: t('addToClosedHint'),
      confirmLabel: t('addToClosed'),
    };
    if (reopens && !(await confirm(question))) return;
    await editor.submit(goBack);
  }

  return (
    <Screen
      title={action?.title ?? t('new')}
      width="narrow"
      footer={<SaveBar label={t('save')} error={editor.error} busy={editor.busy} onSave={submit} />}
    >
      <RestoredNotice editor={editor} />
      {action && <ClosedNotice incidentId={incident.id} />}
      {reopens && <Notice tone="warning" icon="lock-closed-outline" text={t('addToClosedHint')} />}
      {action && <ProgressCard action={action} />}
      <Card gap="lg">
        <IncidentLink action={{ incidentId: incident.id, incidentTitle: incident.title }} />
        <TitleFields editor={editor} />
        <SelectField
          label={field('ownerUid')}
          options={owners}
          value={values.ownerUid}
          error={errorFor('ownerUid')}
          onChange={(ownerUid) => set({ ownerUid })}
        />
        <DateField
          label={field('dueDate')}
          name={editor.nameOf('dueDate')}
          likely={yearFrom(today)}
          value={values.dueDate}
          error={errorFor('dueDate')}
          onChange={(dueDate) => set({ dueDate })}
        />
        <Field label={field('priority')}>
          <Segments
            label={field('priority')}
            options={format.options(priorityLabels)}
            value={values.priority}
            onChange={(priority) => set({ priority })}
          />
        </Field>
        <ChoiceChips
          label={field('controlLevel')}
          hint={t('controlHint')}
          options={format.options(controlLevelLabels)}
          value={values.controlLevel}
          onChange={(controlLevel) => set({ controlLevel })}
          onClear={() => set({ controlLevel: undefined })}
        />
      </Card>
      {action && can(me, 'investigate') && (
        <DeleteButton
          entity="action"
          id={action.id}
          question={t('deleteTitle')}
          consequence={t('deleteHint')}
        />
      )}
    </Screen>
  );
}
