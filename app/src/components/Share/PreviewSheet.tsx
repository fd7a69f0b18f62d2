import type { Incident } from '@incident/core/records/incident';
import { linkLifetimeDays, type ShareLink, type ShareReply } from '@incident/core/sharing/links';
import { summarise, type OwnWords } from '@incident/core/sharing/summary';
import { useState } from 'react';
import { api } from '../../api/client';
import { useAttempt } from '../../hooks/useAttempt';
import { useLanguage } from '../../i18n/language';
import { useText } from '../../i18n/useText';
import { useChildren, useOrganisation } from '../../store/records';
import { AppText } from '../kit/AppText';
import { Card } from '../kit/Card';
import { CopyField } from '../kit/CopyField';
import { Details } from '../kit/Details';
import { Notice } from '../kit/Notice';
import { PillButton } from '../kit/PillButton';
import { Sheet } from '../kit/Sheet';
import { Stack } from '../kit/Stack';
import { MailStatus } from './MailStatus';

export type Draft = OwnWords & { emails: string[] };

type Props = {
  incident: Incident;
  draft: Draft;
  /** The incident's links as the server has them now. */
  links: readonly ShareLink[];
  onShared: () => Promise<void>;
  onClose: () => void;
};

/** Shows what outsiders will read, and then their links. */
export function PreviewSheet({ incident, draft, links, onShared, onClose }: Props) {
  const t = useText('share');
  const common = useText('common');
  const language = useLanguage();
  const { run, busy, error } = useAttempt();
  const [reply, setReply] = useState<ShareReply>();
  const organisation = useOrganisation();
  const actions = useChildren('action', incident.id);
  const { heading, title, text, facts } = summarise({ incident, organisation, actions }, draft, language);
  const replaced = draft.emails.filter((email) => links.some((link) => link.email === email));

  async function share() {
    setReply((await api.post<ShareReply>(`/incidents/${incident.id}/share`, { ...draft, language })).data);
    await onShared();
  }

  if (reply) {
    return (
      <Sheet
        sticky
        title={t('linksReady')}
        onClose={onClose}
        footer={<PillButton label={common('done')} onPress={onClose} />}
      >
        <Notice tone={reply.mailed ? 'info' : 'warning'} text={t(reply.mailed ? 'shownOnce' : 'notMailed')} />
        {reply.links.map(({ id, email, url, mail }) => (
          <Stack key={id} gap="xs">
            <CopyField label={email} value={url} />
            <MailStatus mail={links.find((link) => link.id === id)?.mail ?? mail} />
          </Stack>
        ))}
      </Sheet>
    );
  }
  const footer = (
    <>
      {error && <Notice tone="danger" text={error} />}
      <PillButton icon="share-outline" label={t('share')} busy={busy} onPress={() => run(share)} />
    </>
  );
  return (
    <Sheet title={t('previewTitle')} onClose={onClose} footer={footer}>
      <Card gap="sm">
        <AppText variant="caption">{heading}</AppText>
        <AppText variant="heading">{title}</AppText>
        {!!text && <AppText>{text}</AppText>}
        <Details details={facts.map(({ label, value }) => [label, value])} />
      </Card>
      <AppText variant="strong">{draft.emails.join(', ')}</AppText>
      <AppText variant="caption">{t('lifetime', { days: linkLifetimeDays })}</AppText>
      {replaced.length > 0 && <Notice text={t('replaces', { emails: replaced.join(', ') })} />}
    </Sheet>
  );
}
