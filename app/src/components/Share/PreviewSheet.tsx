import type { Incident } from '@incident/core/records/incident';
import { linkLifetimeDays, type ShareReply } from '@incident/core/sharing/links';
import { summarise } from '@incident/core/sharing/summary';
import { useState } from 'react';
import { api } from '../../api/client';
import { useAttempt } from '../../hooks/useAttempt';
import { commonText } from '../../i18n/common';
import { useLanguage } from '../../i18n/language';
import { shareText } from '../../i18n/outbound';
import { useText } from '../../i18n/useText';
import { useChildren, useOrganisation, useRecords } from '../../store/records';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { CopyField } from '../CopyField';
import { Facts } from '../Facts';
import { Notice } from '../Notice';
import { PillButton } from '../PillButton';
import { Sheet } from '../Sheet';

export type Draft = { emails: string[]; text: string };

type Props = { incident: Incident; draft: Draft; onShared: () => void; onClose: () => void };

/** Shows what outsiders will read, and then their links. */
export function PreviewSheet({ incident, draft, onShared, onClose }: Props) {
  const t = useText(shareText);
  const common = useText(commonText);
  const language = useLanguage();
  const { run, busy, error } = useAttempt();
  const [reply, setReply] = useState<ShareReply>();
  const organisation = useOrganisation();
  const site = useRecords('site').find(({ id }) => id === incident.siteId);
  const actions = useChildren('action', incident.id);
  const { heading, title, facts } = summarise({ incident, organisation, site, actions }, language);

  async function share() {
    setReply((await api.post<ShareReply>(`/incidents/${incident.id}/share`, { ...draft, language })).data);
    onShared();
  }

  if (reply) {
    return (
      <Sheet
        title={t('linksReady')}
        onClose={onClose}
        footer={<PillButton label={common('done')} onPress={onClose} />}
      >
        <Notice tone={reply.mailed ? 'success' : 'warning'} text={t(reply.mailed ? 'mailed' : 'notMailed')} />
        {reply.links.map(({ id, email, url }) => (
          <CopyField key={id} label={email} value={url} />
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
        {!!draft.text && <AppText>{draft.text}</AppText>}
        <Facts facts={facts.map(({ label, value }) => [label, value])} />
      </Card>
      <AppText variant="strong">{draft.emails.join(', ')}</AppText>
      <AppText variant="caption">{t('lifetime', { days: linkLifetimeDays })}</AppText>
    </Sheet>
  );
}
