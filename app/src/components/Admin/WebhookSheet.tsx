import { newWebhookSchema, type WebhookTrigger } from '@incident/core/integrations/webhooks';
import { parseOrRefuse } from '@incident/core/records/values';
import { triggerLabels } from '@incident/core/text/vocabulary';
import { useState } from 'react';
import { api } from '../../api/client';
import { useAttempt } from '../../hooks/useAttempt';
import { useFormat } from '../../i18n/useFormat';
import { useText } from '../../i18n/useText';
import { ChoiceChips } from '../kit/ChoiceChips';
import { EditorSheet } from '../kit/EditorSheet';
import { TextField } from '../kit/TextField';

export function WebhookSheet({ onSaved, onClose }: { onSaved: () => void; onClose: () => void }) {
  const t = useText('integrations');
  const format = useFormat();
  const { run, busy, errorFor, errorBesides } = useAttempt();
  const [event, setEvent] = useState<WebhookTrigger>('incident.reported');
  const [url, setUrl] = useState('');
  const [secret, setSecret] = useState<string>();

  async function create() {
    const body = parseOrRefuse(newWebhookSchema, { event, url });
    setSecret((await api.post<{ secret: string }>('/webhooks', body)).data.secret);
    onSaved();
  }

  return (
    <EditorSheet
      title={t('addWebhook')}
      edited={url !== ''}
      busy={busy}
      error={errorBesides('url')}
      secret={{ label: t('secret'), value: secret }}
      onSave={() => run(create)}
      onClose={onClose}
    >
      <ChoiceChips
        label={t('when')}
        options={format.options(triggerLabels)}
        value={event}
        onChange={setEvent}
      />
      <TextField
        label={t('url')}
        value={url}
        onChangeText={setUrl}
        error={errorFor('url')}
        placeholder="https://"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={() => run(create)}
      />
    </EditorSheet>
  );
}
