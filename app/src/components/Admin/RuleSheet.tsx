import {
  effectTypes,
  newRuleSchema,
  type Effect,
  type NewRule,
  type Rule,
} from '@incident/core/integrations/automation';
import { incidentEvents, type Webhook } from '@incident/core/integrations/webhooks';
import type { Priority } from '@incident/core/records/action';
import { parseOrRefuse } from '@incident/core/records/values';
import {
  categoryLabels,
  priorityLabels,
  severityLabels,
  triggerLabels,
  yesNoUnknownLabels,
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

type RuleInput = Omit<NewRule, 'effect'> & {
  type: Effect['type'];
  memberUid?: string;
  webhookId?: string;
  title: string;
  dueInDays: string;
  priority: Priority;
};

const blank: RuleInput = {
  event: 'incident.reported',
  type: 'notify',
  title: '',
  dueInDays: '7',
  priority: 'medium',
};
const effectFields = ['effect.memberUid', 'effect.webhookId', 'effect.title', 'effect.dueInDays'];

function ruleOf({ type, memberUid, webhookId, title, dueInDays, priority, ...trigger }: RuleInput): NewRule {
  const details = {
    notify: () => ({ memberUid }),
    action: () => ({ memberUid, title, priority, dueInDays: typedNumber(dueInDays, 'effect.dueInDays') }),
    webhook: () => ({ webhookId }),
  }[type]();
  return parseOrRefuse(newRuleSchema, { ...trigger, effect: { type, ...details } });
}

function inputOf({ id, active, authorUid, effect, ...trigger }: Rule): RuleInput {
  const dueInDays = effect.type === 'action' ? String(effect.dueInDays) : blank.dueInDays;
  return { ...blank, ...trigger, ...effect, dueInDays };
}

type Props = { rule?: Rule; webhooks: readonly Webhook[]; onSaved: () => Promise<void>; onClose: () => void };

export function RuleSheet({ rule, webhooks, onSaved, onClose }: Props) {
  const t = useText('integrations');
  const format = useFormat();
  const { run, busy, errorFor, errorBesides } = useAttempt();
  const [opened] = useState(rule ? inputOf(rule) : blank);
  const [input, setInput] = useState(opened);
  const members = useMemberOptions(input.memberUid);
  const sites = useRecords('site').filter(({ id, archived }) => !archived || id === input.siteId);

  const set =
    <Key extends keyof RuleInput>(key: Key) =>
    (value: RuleInput[Key]) =>
      setInput((before) => ({ ...before, [key]: value }));
  const condition = (key: 'category' | 'severity' | 'anyoneHurt' | 'siteId') => ({
    placeholder: t('any'),
    onClear: () => set(key)(undefined),
  });

  async function store() {
    if (rule) await api.put(`/automation-rules/${rule.id}`, ruleOf(input));
    else await api.post('/automation-rules', ruleOf(input));
    await onSaved();
    onClose();
  }

  return (
    <EditorSheet
      title={t(rule ? 'editRule' : 'addRule')}
      edited={input !== opened}
      busy={busy}
      error={errorBesides(...effectFields)}
      onSave={() => run(store)}
      onClose={onClose}
    >
      <SelectField
        label={t('when')}
        options={incidentEvents.map((value) => ({ value, label: format.phrase(triggerLabels[value]) }))}
        value={input.event}
        onChange={set('event')}
      />
      <SelectField
        label={t('category')}
        options={format.options(categoryLabels)}
        value={input.category}
        onChange={set('category')}
        {...condition('category')}
      />
      <SelectField
        label={t('severity')}
        hint={input.severity && input.event === 'incident.reported' ? t('severityHint') : undefined}
        options={format.options(severityLabels)}
        value={input.severity}
        onChange={set('severity')}
        {...condition('severity')}
      />
      <SelectField
        label={t('anyoneHurt')}
        options={format.options(yesNoUnknownLabels)}
        value={input.anyoneHurt}
        onChange={set('anyoneHurt')}
        {...condition('anyoneHurt')}
      />
      {(sites.length > 0 || input.siteId !== undefined) && (
        <SelectField
          label={t('site')}
          options={sites.map(({ id, name }) => ({ value: id, label: name }))}
          value={input.siteId}
          onChange={set('siteId')}
          {...condition('siteId')}
        />
      )}
      <ChoiceChips
        label={t('effect')}
        hint={input.type === 'action' && input.event === 'incident.closed' ? t('reopens') : undefined}
        options={effectTypes.map((value) => ({ value, label: t(value) }))}
        value={input.type}
        onChange={set('type')}
      />
      {input.type === 'webhook' ? (
        <SelectField
          label={t('whichWebhook')}
          hint={webhooks.length ? undefined : t('addWebhookFirst')}
          error={errorFor('effect.webhookId')}
          options={webhooks.map(({ id, url }) => ({ value: id, label: url }))}
          value={input.webhookId}
          onChange={set('webhookId')}
        />
      ) : (
        <SelectField
          label={t(input.type === 'notify' ? 'recipient' : 'owner')}
          error={errorFor('effect.memberUid')}
          options={members}
          value={input.memberUid}
          onChange={set('memberUid')}
        />
      )}
      {input.type === 'notify' && <RuleVisibilityNotice memberUid={input.memberUid} siteId={input.siteId} />}
      {input.type === 'action' && (
        <>
          <TextField
            label={t('actionTitle')}
            value={input.title}
            onChangeText={set('title')}
            error={errorFor('effect.title')}
          />
          <TextField
            label={t('dueInDays')}
            inputMode="numeric"
            value={input.dueInDays}
            onChangeText={set('dueInDays')}
            error={errorFor('effect.dueInDays')}
          />
          <ChoiceChips
            label={t('priority')}
            options={format.options(priorityLabels)}
            value={input.priority}
            onChange={set('priority')}
          />
        </>
      )}
    </EditorSheet>
  );
}
