import type { Webhook } from '@incident/core/integrations/webhooks';
import { useState } from 'react';
import { useFetched } from '../api/useFetched';
import { ListScreen } from '../components/Admin/ListScreen';
import { WebhookCard } from '../components/Admin/WebhookCard';
import { WebhookSheet } from '../components/Admin/WebhookSheet';
import { useText } from '../i18n/useText';

const STATUS_REFRESH_MS = 5000;

export function Webhooks() {
  const t = useText('integrations');
  const list = useFetched<{ items: Webhook[] }>('/webhooks', STATUS_REFRESH_MS);
  const [adding, setAdding] = useState(false);
  return (
    <ListScreen
      title={t('webhooks')}
      list={list}
      empty={{ icon: 'git-network-outline', title: t('noWebhooks'), text: t('webhooksPurpose') }}
      add={{ label: t('addWebhook'), onPress: () => setAdding(true) }}
      renderItem={(webhook) => <WebhookCard key={webhook.id} webhook={webhook} onChanged={list.reload} />}
    >
      {adding && <WebhookSheet onSaved={list.reload} onClose={() => setAdding(false)} />}
    </ListScreen>
  );
}
