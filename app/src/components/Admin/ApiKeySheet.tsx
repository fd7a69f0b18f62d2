import { newApiKeySchema } from '@incident/core/integrations/apiKeys';
import { parseOrRefuse } from '@incident/core/records/values';
import { useState } from 'react';
import { api } from '../../api/client';
import { useAttempt } from '../../hooks/useAttempt';
import { useText } from '../../i18n/useText';
import { EditorSheet } from '../kit/EditorSheet';
import { TextField } from '../kit/TextField';

export function ApiKeySheet({ onSaved, onClose }: { onSaved: () => void; onClose: () => void }) {
  const t = useText('integrations');
  const { run, busy, errorFor, errorBesides } = useAttempt();
  const [label, setLabel] = useState('');
  const [key, setKey] = useState<string>();

  async function create() {
    setKey(
      (await api.post<{ key: string }>('/api-keys', parseOrRefuse(newApiKeySchema, { label }))).data.key,
    );
    onSaved();
  }

  return (
    <EditorSheet
      title={t('addKey')}
      edited={label !== ''}
      busy={busy}
      error={errorBesides('label')}
      secret={{ label: t('key'), value: key }}
      onSave={() => run(create)}
      onClose={onClose}
    >
      <TextField
        label={t('label')}
        hint={t('keyAuthor')}
        value={label}
        onChangeText={setLabel}
        error={errorFor('label')}
        enterKeyHint="done"
        onSubmitEditing={() => run(create)}
      />
    </EditorSheet>
  );
}
