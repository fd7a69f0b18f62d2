import {
  effectTypes,
  newRuleSchema,
  type Effect,
  type NewRule,
} from '@incident/core/integrations/automation';
import { incidentEvents, type Webhook } from '@incident/core/integrations/webhooks';
import type { Priority } from '@incident/core/records/action';
import { parseOrRefuse } from '@incident/core/records/values';
import {
  categoryLabels,
  priorityLabels,
  severityLabels,
  triggerLabels,
} from '@incident/core/text/vocabulary';
import { useState } from 'react';
import { api } from '../../api/client';
import { useAttempt } from '../../hooks/useAttempt';
import { useMemberOptions } from '../../hooks/useMembers';
import { useFormat } from '../../i18n/useFormat';
import { useText } from '../../i18n/useText';
import { useRecords } from '../../store/records';
import { ChoiceChips } from '../kit/ChoiceChips';
import { EditorSheet } from '../kit/EditorSheet';
import { SelectField } from '../kit/SelectField';
import { TextField } from '../kit/TextField';
import { RuleVisibilityNotice } from './RuleVisibilityNotice';
import { typedNumber } from './typedNumber';

type Form = Omit<NewRule, 'effect'> & {
  type: Effect['type'];
  memberUid?: string;
  webhookId?: string;
  title: string;
  dueInDays: string;
  priority: Priority;
};

const blank: Form = {
  event: 'incident.reported',
  type: 'notify',
  title: '',
  dueInDays: '7',
  priority: 'medium',
};
const effectFields = ['effect.memberUid', 'effect.webhookId', 'effect.title', 'effect.dueInDays'];

function ruleOf({ type, memberUid, webhookId, title, dueInDays, priority, ...trigger }: Form): NewRule {
  const details = {
    notify: () => ({ memberUid }),
    action: () => ({ memberUid, title, priority, dueInDays: typedNumber(dueInDays, 'effect.dueInDays') }),
    webhook: () => ({ webhookId }),
  }[type]();
  return parseOrRefuse(newRuleSchema, { ...trigger, effect: { type, ...details } });
}

type Props = { webhooks: readonly Webhook[]; onSaved: () => Promise<void>; onClose: () => void };

export function RuleSheet({ webhooks, onSaved, onClose }: Props) {
  const t = useText('integrations');
  const format = useFormat();
  const { run, busy, errorFor, errorBesides } = useAttempt();
  const [form, setForm] = useState(blank);
  const members = useMemberOptions(undefined);
  const sites = useRecords('site').filter(({ archived }) => !archived);

  const set =
    <Key extends keyof Form>(key: Key) =>
    (value: Form[Key]) =>
      setForm((before) => ({ ...before, [key]: value }));
  const condition = (key: 'category' | 'severity' | 'siteId') => ({
    placeholder: t('any'),
    onClear: () => set(key)(undefined),
  });

  async function create() {
    await api.post('/automation-rules', ruleOf(form));
    await onSaved();
    onClose();
  }

  return (
    <EditorSheet
      title={t('addRule')}
      edited={form !== blank}
      busy={busy}
      error={errorBesides(...effectFields)}
      onSave={() => run(create)}
      onClose={onClose}
    >
      <SelectField
        label={t('when')}
        options={incidentEvents.map((value) => ({ value, label: format.phrase(triggerLabels[value]) }))}
        value={form.event}
        onChange={set('event')}
      />
      <SelectField
        label={t('category')}
        options={format.options(categoryLabels)}
        value={form.category}
        onChange={set('category')}
        {...condition('category')}
      />
      <SelectField
        label={t('severity')}
        hint={form.severity && form.event === 'incident.reported' ? t('severityHint') : undefined}
        options={format.options(severityLabels)}
        value={form.severity}
        onChange={set('severity')}
        {...condition('severity')}
      />
      {sites.length > 0 && (
        <SelectField
          label={t('site')}
          options={sites.map(({ id, name }) => ({ value: id, label: name }))}
          value={form.siteId}
          onChange={set('siteId')}
          {...condition('siteId')}
        />
      )}
      <ChoiceChips
        label={t('effect')}
        hint={form.type === 'action' && form.event === 'incident.closed' ? t('reopens') : undefined}
        options={effectTypes.map((value) => ({ value, label: t(value) }))}
        value={form.type}
        onChange={set('type')}
      />
      {form.type === 'webhook' ? (
        <SelectField
          label={t('whichWebhook')}
          hint={webhooks.length ? undefined : t('addWebhookFirst')}
          error={errorFor('effect.webhookId')}
          options={webhooks.map(({ id, url }) => ({ value: id, label: url }))}
          value={form.webhookId}
          onChange={set('webhookId')}
        />
      ) : (
        <SelectField
          label={t(form.type === 'notify' ? 'recipient' : 'owner')}
          error={errorFor('effect.memberUid')}
          options={members}
          value={form.memberUid}
          onChange={set('memberUid')}
        />
      )}
      {form.type === 'notify' && <RuleVisibilityNotice memberUid={form.memberUid} siteId={form.siteId} />}
      {form.type === 'action' && (
        <>
          <TextField
            label={t('actionTitle')}
            value={form.title}
            onChangeText={set('title')}
            error={errorFor('effect.title')}
          />
          <TextField
            label={t('dueInDays')}
            inputMode="numeric"
            value={form.dueInDays}
            onChangeText={set('dueInDays')}
            error={errorFor('effect.dueInDays')}
          />
          <ChoiceChips
            label={t('priority')}
            options={format.options(priorityLabels)}
            value={form.priority}
            onChange={set('priority')}
          />
        </>
      )}
    </EditorSheet>
  );
}
