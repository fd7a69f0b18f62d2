import type { Retention } from '@incident/core/privacy/protocol';
import { useState } from 'react';
import { api } from '../../api/client';
import { useFetched } from '../../api/useFetched';
import { useAttempt } from '../../hooks/useAttempt';
import { useText } from '../../i18n/useText';
import { AppText } from '../kit/AppText';
import { Card } from '../kit/Card';
import { Loading } from '../kit/Loading';
import { Notice } from '../kit/Notice';
import { PillButton } from '../kit/PillButton';
import { FetchError } from '../shared/FetchError';
import { RetentionSheet } from './RetentionSheet';

export function RetentionCard() {
  const t = useText('privacy');
  const retention = useFetched<Retention>('/privacy/retention');
  const { run, busy, error } = useAttempt();
  const [editing, setEditing] = useState(false);
  const years = retention.data?.years;
  const switchOff = () => run(() => api.put('/privacy/retention', { years: null }).then(retention.reload));

  return (
    <Card title={t('retention')}>
      <FetchError of={retention} />
      {!retention.data && !retention.error && <Loading />}
      {retention.data && (
        <>
          <AppText>{years ? t('retentionOn', { count: years }) : t('retentionOff')}</AppText>
          <PillButton
            variant="secondary"
            label={t(years ? 'changeRetention' : 'setRetention')}
            onPress={() => setEditing(true)}
          />
        </>
      )}
      {error && <Notice tone="danger" text={error} />}
      {!!years && <PillButton variant="text" label={t('switchOff')} busy={busy} onPress={switchOff} />}
      {editing && (
        <RetentionSheet years={years} onSaved={retention.reload} onClose={() => setEditing(false)} />
      )}
    </Card>
  );
}
