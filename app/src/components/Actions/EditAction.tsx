import type { Action } from '@incident/core/records/action';
import { textLimits } from '@incident/core/records/values';
import type { Origin } from '@incident/core/rules/origin';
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
import { CauseChoice } from '../Investigation/CauseChoice';
import { Card } from '../kit/Card';
import { ChoiceChips } from '../kit/ChoiceChips';
import { Details } from '../kit/Details';
import { TextField } from '../kit/TextField';
import { ClosedNotice } from '../shared/ClosedNotice';
import { confirm } from '../kit/confirm';
import { DateField } from '../shared/typing/DateField';
import { DeleteButton } from '../shared/DeleteButton';
import { Field } from '../kit/Field';
import { Notice } from '../kit/Notice';
import { EditorScreen } from '../shared/EditorScreen';
import { Segments } from '../kit/Segments';
import { SelectField } from '../kit/SelectField';
import { TitleFields } from '../shared/TitleFields';
import { OriginLink } from './OriginLink';
import { ProgressCard } from './ProgressCard';
import { useDueDateCheck } from './useDueDateCheck';

/** A new action starts as a measure for `causeId`. */
type Props = { origin: Origin; action: Action | undefined; causeId?: string };

export function EditAction({ origin, action, causeId }: Props) {
  const t = useText('actions');
  const me = useMe();
  const field = useText('fields');
  const format = useFormat();
  const today = useToday();
  const goBack = useGoBack();
  const incident = 'status' in origin ? origin : undefined;
  const parent = incident ? { incidentId: origin.id } : { observationId: origin.id };
  const due = useDueDateCheck(action);
  const seesCauses = can(me, 'seeConfidential');
  const initial = {
    ...parent,
    priority: 'medium' as const,
    ...(causeId && seesCauses && { causeIds: [causeId] }),
  };
  const editor = useRecordEditor('action', action, initial, due.check);
  const { values, set, errorFor } = editor;
  const owners = useMemberOptions(values.ownerUid);
  const reopens = !action && incident?.status === 'closed';
  const moves = due.moves(values.dueDate);

  async function submit() {
    const question = {
      title: t('addToClosedTitle'),
      text: t('addToClosedHint'),
      confirmLabel: t('addToClosed'),
    };
    if (reopens && !(await confirm(question))) return;
    await editor.submit(() => {
      due.end();
      goBack();
    });
  }

  return (
    <EditorScreen
      title={action?.title ?? t('new')}
      editor={editor}
      saveLabel={t('save')}
      error={moves ? due.field.error : undefined}
      onSave={submit}
    >
      {action && incident && <ClosedNotice incidentId={incident.id} />}
      {reopens && <Notice tone="warning" icon="lock-closed-outline" text={t('addToClosedHint')} />}
      {action && <ProgressCard action={action} />}
      <Card gap="lg">
        <OriginLink action={{ ...parent, incidentTitle: origin.title }} />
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
        {moves ? (
          <TextField {...due.field} maxLength={textLimits.address} />
        ) : (
          !!action?.dueDateReason && <Details details={[[field('dueDateReason'), action.dueDateReason]]} />
        )}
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
        {incident && seesCauses && (
          <CauseChoice
            incident={incident}
            value={values.causeIds}
            onChange={(causeIds) => set({ causeIds })}
          />
        )}
      </Card>
      {action && can(me, 'investigate') && (
        <DeleteButton
          entity="action"
          id={action.id}
          question={t('deleteTitle')}
          consequence={t('deleteHint')}
        />
      )}
    </EditorScreen>
  );
}
