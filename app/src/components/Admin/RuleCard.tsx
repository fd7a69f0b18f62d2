import type { Effect, Rule } from '@incident/core/integrations/automation';
import type { Webhook } from '@incident/core/integrations/webhooks';
import { memberName } from '@incident/core/records/member';
import {
  categoryLabels,
  severityLabels,
  triggerLabels,
  yesNoUnknownLabels,
} from '@incident/core/text/vocabulary';
import { useFormat } from '../../i18n/useFormat';
import { useText } from '../../i18n/useText';
import { useRecords } from '../../store/records';
import { AppText } from '../kit/AppText';
import { Badge } from '../kit/Badge';
import { Row } from '../kit/Row';
import { RuleVisibilityNotice } from './RuleVisibilityNotice';
import { SwitchableCard } from './SwitchableCard';

type Props = { rule: Rule; webhooks: readonly Webhook[]; onEdit: () => void; onChanged: () => Promise<void> };

export function RuleCard({ rule, webhooks, onEdit, onChanged }: Props) {
  const t = useText('integrations');
  const format = useFormat();
  const { effect, category, severity, anyoneHurt } = rule;
  const field = useText('fields');
  const site = useRecords('site').find(({ id }) => id === rule.siteId);
  const member = useRecords('member').find(({ uid }) => 'memberUid' in effect && uid === effect.memberUid);
  const conditions = [
    category && format.phrase(categoryLabels[category]),
    severity && format.phrase(severityLabels[severity]),
    anyoneHurt && `${field('anyoneHurt')}: ${format.phrase(yesNoUnknownLabels[anyoneHurt])}`,
    site?.name,
  ].filter((label) => label !== undefined);

  const webhook = webhooks.find(({ id }) => 'webhookId' in effect && id === effect.webhookId);

  function whyIdle() {
    if (member?.active === false) return t('memberGone');
    if (webhook?.active === false) return t('webhookOff');
    if (rule.siteId && !site) return t('siteGone');
    return site?.archived ? t('siteArchived') : undefined;
  }

  function describe(what: Effect): string {
    const name = memberName(member, format.language);
    if (what.type === 'notify') return t('notifies', { name });
    if (what.type === 'action') return t('createsAction', { name, title: what.title, count: what.dueInDays });
    return webhook ? t('calls', { url: webhook.url }) : t('webhook');
  }

  return (
    <SwitchableCard
      title={format.phrase(triggerLabels[rule.event])}
      path={`/automation-rules/${rule.id}`}
      active={rule.active}
      idle={whyIdle()}
      onEdit={onEdit}
      deleteQuestion={t('deleteRule')}
      onChanged={onChanged}
    >
      {conditions.length > 0 && (
        <Row wrap>
          {conditions.map((label, index) => (
            <Badge key={index} label={label} />
          ))}
        </Row>
      )}
      <AppText>{describe(effect)}</AppText>
      {effect.type === 'action' && rule.event === 'incident.closed' && (
        <AppText variant="caption">{t('reopens')}</AppText>
      )}
      {effect.type === 'notify' && <RuleVisibilityNotice memberUid={effect.memberUid} siteId={rule.siteId} />}
    </SwitchableCard>
  );
}
