import { isDelivered, type Webhook } from '@incident/core/integrations/webhooks';
import { triggerLabels } from '@incident/core/text/vocabulary';
import { useFormat } from '../../i18n/useFormat';
import { useText } from '../../i18n/useText';
import { AppText } from '../kit/AppText';
import { Badge } from '../kit/Badge';
import { Row } from '../kit/Row';
import { MadeBy } from './MadeBy';
import { SwitchableCard } from './SwitchableCard';

export function WebhookCard({ webhook, onChanged }: { webhook: Webhook; onChanged: () => Promise<void> }) {
  const t = useText('integrations');
  const format = useFormat();
  const { id, event, url, active, lastCalledAt, lastStatus: status, lastFailure } = webhook;
  const delivered = isDelivered(status);
  return (
    <SwitchableCard
      title={format.phrase(triggerLabels[event])}
      path={`/webhooks/${id}`}
      active={active}
      deleteQuestion={t('deleteWebhook')}
      testLabel={t('test')}
      onChanged={onChanged}
    >
      <AppText selectable>{url}</AppText>
      {lastCalledAt ? (
        <Row wrap>
          <Badge
            tone={delivered ? 'success' : 'danger'}
            label={t(lastFailure ?? (delivered ? 'delivered' : 'refused'), { status })}
          />
          <AppText variant="caption">{format.date(lastCalledAt, 'dateTime')}</AppText>
        </Row>
      ) : (
        <AppText variant="caption">{t('neverCalled')}</AppText>
      )}
      <MadeBy uid={webhook.authorUid} />
    </SwitchableCard>
  );
}
