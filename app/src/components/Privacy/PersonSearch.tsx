import { peopleQuerySchema, privacyLimits, type Person } from '@incident/core/privacy/protocol';
import { parseOrRefuse } from '@incident/core/records/values';
import { useState } from 'react';
import { api } from '../../api/client';
import { useAttempt } from '../../hooks/useAttempt';
import { useText } from '../../i18n/useText';
import { AppText } from '../kit/AppText';
import { Card } from '../kit/Card';
import { ListRow } from '../kit/ListRow';
import { Notice } from '../kit/Notice';
import { PillButton } from '../kit/PillButton';
import { TextField } from '../kit/TextField';

export function PersonSearch({ onChoose }: { onChoose: (name: string) => void }) {
  const t = useText('privacy');
  const { run, busy, errorFor, errorBesides } = useAttempt();
  const [query, setQuery] = useState('');
  const [found, setFound] = useState<{ query: string; items: Person[] }>();
  const otherError = errorBesides('query');

  const find = () =>
    run(async () => {
      setFound(undefined);
      const body = parseOrRefuse(peopleQuerySchema, { query });
      setFound({ ...body, ...(await api.post<{ items: Person[] }>('/privacy/people', body)).data });
    });

  return (
    <Card>
      <AppText>{t('purpose')}</AppText>
      <TextField
        label={t('query')}
        icon="search-outline"
        value={query}
        onChangeText={setQuery}
        error={errorFor('query')}
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        onSubmitEditing={find}
      />
      {otherError && <Notice tone="danger" text={otherError} />}
      <PillButton label={t('find')} busy={busy} onPress={find} />
      {found?.items.length === 0 && <Notice tone="neutral" text={t('nobody')} />}
      {found?.items.map(({ name, capacities, details }) => (
        <ListRow
          key={name}
          icon="person-outline"
          title={name}
          subtitle={[...capacities.map((capacity) => t(capacity)), ...details].join(' · ')}
          onPress={() => onChoose(name)}
        />
      ))}
      {found?.items.length === privacyLimits.people && <AppText variant="caption">{t('refine')}</AppText>}
      {found && (
        <ListRow
          icon="document-text-outline"
          title={t('inTexts', { name: found.query })}
          onPress={() => onChoose(found.query)}
        />
      )}
    </Card>
  );
}
