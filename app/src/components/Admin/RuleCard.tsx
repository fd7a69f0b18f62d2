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
import { Notice } from '../kit/Notice';
import { Row } from '../kit/Row';
import { RuleVisibilityNotice } from './RuleVisibilityNotice';
import { SwitchableCard } from './SwitchableCard';

type Props = { rule: Rule; webhooks: readonly Webhook[]; onChanged: () => Promise<void> };

export function RuleCard({ rule, webhooks, onChanged }: Props) {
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

  function describe(what: Effect): string {
    const name = memberName(member, format.language);
    if (what.type === 'notify') return t('notifies', { name });
    if (what.type === 'action') return t('createsAction', { name, title: what.title, count: what.dueInDays });
    const url = webhooks.find(({ id }) => id === what.webhookId)?.url;
    return url ? t('calls', { url }) : t('webhook');
  }

  return (
    <SwitchableCard
      title={format.phrase(triggerLabels[rule.event])}
      path={`/automation-rules/${rule.id}`}
      active={rule.active}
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
      {member?.active === false && <Notice tone="warning" text={t('memberGone')} />}
      {effect.type === 'notify' && <RuleVisibilityNotice memberUid={effect.memberUid} siteId={rule.siteId} />}
    </SwitchableCard>
  );
}
