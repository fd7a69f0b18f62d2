import type { ApiKey } from '@incident/core/integrations/apiKeys';
import { useState } from 'react';
import { Linking } from 'react-native';
import { api } from '../api/client';
import { useFetched } from '../api/useFetched';
import { ApiKeySheet } from '../components/Admin/ApiKeySheet';
import { ListScreen } from '../components/Admin/ListScreen';
import { MadeBy } from '../components/Admin/MadeBy';
import { Card } from '../components/kit/Card';
import { PillButton } from '../components/kit/PillButton';
import { RevocableRow } from '../components/shared/RevocableRow';
import { useFormat } from '../i18n/useFormat';
import { useText } from '../i18n/useText';

export function ApiKeys() {
  const t = useText('integrations');
  const format = useFormat();
  const list = useFetched<{ items: ApiKey[] }>('/api-keys');
  const [adding, setAdding] = useState(false);
  const usage = ({ createdAt, lastUsedAt }: ApiKey) =>
    `${t('created', { date: format.date(createdAt) })} · ${lastUsedAt ? t('lastUsed', { date: format.date(lastUsedAt) }) : t('neverUsed')}`;

  return (
    <ListScreen
      title={t('keys')}
      list={list}
      empty={{ icon: 'key-outline', title: t('noKeys'), text: t('keysPurpose') }}
      add={{ label: t('addKey'), onPress: () => setAdding(true) }}
      renderItem={(key) => (
        <Card key={key.id}>
          <RevocableRow
            title={key.label}
            subtitle={usage(key)}
            path={`/api-keys/${key.id}`}
            question={{ title: t('revokeQuestion', { label: key.label }), text: t('revokeEffect') }}
            onRevoked={list.reload}
          />
          <MadeBy uid={key.authorUid} />
        </Card>
      )}
    >
      <PillButton
        variant="text"
        icon="open-outline"
        label={t('reference')}
        onPress={() => Linking.openURL(api.getUri({ url: '/docs' }))}
      />
      {adding && <ApiKeySheet onSaved={list.reload} onClose={() => setAdding(false)} />}
    </ListScreen>
  );
}
