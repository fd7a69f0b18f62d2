import { parseOrRefuse } from '@incident/core/records/values';
import { shareRequestSchema, type ShareLink } from '@incident/core/sharing/links';
import { useState } from 'react';
import { useFetched } from '../../api/useFetched';
import { useAttempt } from '../../hooks/useAttempt';
import { shareText } from '../../i18n/outbound';
import { useFormat } from '../../i18n/useFormat';
import { useText } from '../../i18n/useText';
import { useSyncState } from '../../store/records';
import { Card } from '../Card';
import { FetchError } from '../FetchError';
import type { TabProps } from '../IncidentDetail/tabs';
import { Notice } from '../Notice';
import { PillButton } from '../PillButton';
import { RevocableRow } from '../RevocableRow';
import { TextField } from '../TextField';
import { PreviewSheet, type Draft } from './PreviewSheet';

export function OutsidersCard({ incident }: TabProps) {
  const t = useText(shareText);
  const format = useFormat();
  const { run, errorFor, errorBesides } = useAttempt();
  const links = useFetched<{ items: ShareLink[] }>(`/incidents/${incident.id}/links`);
  // The server summarises its own copy, which must be the one that is previewed.
  const synced = useSyncState('incident', incident.id) === 'synced';
  const [addresses, setAddresses] = useState('');
  const [text, setText] = useState(incident.description);
  const [draft, setDraft] = useState<Draft>();

  function preview() {
    const { shape } = shareRequestSchema;
    const typed = addresses.split(/[\s,;]+/).filter(Boolean);
    setDraft({
      emails: parseOrRefuse(shape.emails, typed.length ? typed : [''], 'emails'),
      text: parseOrRefuse(shape.text, text, 'text'),
    });
  }

  function shared() {
    setAddresses('');
    void links.reload();
  }

  return (
    <Card title={t('externals')}>
      {incident.number !== undefined && <FetchError of={links} />}
      {links.data?.items.map(({ id, email, expiresAt }) => (
        <RevocableRow
          key={id}
          title={email}
          subtitle={t('validUntil', { date: format.date(expiresAt) })}
          path={`/incidents/${incident.id}/links/${id}`}
          question={{ title: t('revokeQuestion', { email }) }}
          onRevoked={links.reload}
        />
      ))}
      <TextField
        label={t('emails')}
        hint={t('emailsHint')}
        value={addresses}
        onChangeText={setAddresses}
        error={errorBesides('text')}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <TextField
        multiline
        label={t('text')}
        hint={t('textHint')}
        value={text}
        onChangeText={setText}
        error={errorFor('text')}
      />
      {!synced && <Notice tone="warning" text={t('waitForSync')} />}
      <PillButton icon="eye-outline" label={t('preview')} disabled={!synced} onPress={() => run(preview)} />
      {draft && (
        <PreviewSheet
          incident={incident}
          draft={draft}
          onShared={shared}
          onClose={() => setDraft(undefined)}
        />
      )}
    </Card>
  );
}
