import { problem } from '@incident/core/problems';
import { parseOrRefuse } from '@incident/core/records/values';
import { addressesIn, canShareOutside, shareRequestSchema } from '@incident/core/sharing/links';
import { startingWords } from '@incident/core/sharing/summary';
import { useState } from 'react';
import { useAttempt } from '../../hooks/useAttempt';
import { useFormat } from '../../i18n/useFormat';
import { useProblemText } from '../../i18n/useProblemText';
import { useText } from '../../i18n/useText';
import { useDelivery } from '../../store/delivery';
import { useCaseAnswers } from '../../store/forms';
import { useKept } from '../../store/kept';
import { Card } from '../kit/Card';
import { FetchError } from '../shared/FetchError';
import type { TabProps } from '../shared/tabProps';
import { Notice } from '../kit/Notice';
import { PillButton } from '../kit/PillButton';
import { RevocableRow } from '../shared/RevocableRow';
import { Stack } from '../kit/Stack';
import { TextField } from '../kit/TextField';
import { MailStatus } from './MailStatus';
import { PreviewSheet, type Draft } from './PreviewSheet';
import { useLinks } from './useLinks';

type Typed = Partial<Record<'addresses' | 'title' | 'text', string>>;

function LinksCard({ incident }: TabProps) {
  const t = useText('share');
  const format = useFormat();
  const { run, errorFor, errorBesides } = useAttempt();
  const links = useLinks(incident.id);
  // The server summarises its own copy, which must be the one that is previewed.
  const synced = useDelivery(incident.id, ['incident', 'action']).state === 'synced';
  const [typed, setTyped] = useKept<Typed>(`share/${incident.id}`);
  const { addresses = '', title, text } = { ...startingWords(useCaseAnswers(incident)), ...typed };
  const [draft, setDraft] = useState<Draft>();
  const set = (field: keyof Typed) => (value: string) =>
    setTyped((before) => ({ ...before, [field]: value }));

  function preview() {
    const { shape } = shareRequestSchema;
    const emails = addressesIn(addresses);
    setDraft({
      emails: [...new Set(parseOrRefuse(shape.emails, emails.length ? emails : [''], 'emails'))],
      title: parseOrRefuse(shape.title, title, 'title'),
      text: parseOrRefuse(shape.text, text, 'text'),
    });
  }

  // The title and text stay, so that a next share does not start from the report's own words again.
  async function shared() {
    set('addresses')('');
    await links.reload();
  }

  return (
    <Card title={t('externals')}>
      {incident.number !== undefined && <FetchError of={links} />}
      {links.items.map(({ id, email, expiresAt, mail }) => (
        <Stack key={id} gap="none">
          <RevocableRow
            title={email}
            subtitle={t('validUntil', { date: format.date(expiresAt) })}
            path={`/incidents/${incident.id}/links/${id}`}
            question={{ title: t('revokeQuestion', { email }) }}
            onRevoked={links.reload}
          />
          <MailStatus mail={mail} />
        </Stack>
      ))}
      <TextField
        label={t('emails')}
        hint={t('emailsHint')}
        value={addresses}
        onChangeText={set('addresses')}
        error={errorBesides('title', 'text')}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <TextField
        label={t('title')}
        hint={t('titleHint')}
        value={title}
        onChangeText={set('title')}
        error={errorFor('title')}
      />
      <TextField
        multiline
        label={t('text')}
        hint={t('textHint')}
        value={text}
        onChangeText={set('text')}
        error={errorFor('text')}
      />
      {!synced && <Notice tone="warning" text={t('waitForSync')} />}
      <PillButton icon="eye-outline" label={t('preview')} disabled={!synced} onPress={() => run(preview)} />
      {draft && (
        <PreviewSheet
          incident={incident}
          draft={draft}
          links={links.items}
          onShared={shared}
          onClose={() => setDraft(undefined)}
        />
      )}
    </Card>
  );
}

export function OutsidersCard({ incident }: TabProps) {
  const t = useText('share');
  const describe = useProblemText();
  if (canShareOutside(incident)) return <LinksCard key={incident.id} incident={incident} />;
  return (
    <Card title={t('externals')}>
      <Notice text={describe(problem('draft_stays_inside'))} />
    </Card>
  );
}
