import type { Invite as CreatedInvite } from '@incident/core/accounts/protocol';
import { useState } from 'react';
import { api } from '../api/client';
import { RoleFields, useRoleChoice } from '../components/Admin/RoleFields';
import { Card } from '../components/kit/Card';
import { InviteCard } from '../components/Invite/InviteCard';
import { Notice } from '../components/kit/Notice';
import { PillButton } from '../components/kit/PillButton';
import { Screen } from '../components/shared/Screen';
import { useAttempt } from '../hooks/useAttempt';
import { useText } from '../i18n/useText';
import { syncNow } from '../store/sync';

export function Invite() {
  const t = useText('invite');
  const choice = useRoleChoice();
  const { role, siteIds } = choice;
  const [invite, setInvite] = useState<CreatedInvite>();
  const attempt = useAttempt();

  const create = () =>
    attempt.run(async () => {
      if (!choice.check()) return;
      // A site that was just added may not have been sent yet.
      if (siteIds.length > 0) await syncNow();
      const { data } = await api.post<CreatedInvite>('/invites', { role, siteIds });
      setInvite(data);
    });

  return (
    <Screen title={t('title')} width="narrow">
      {invite ? (
        <>
          <InviteCard {...invite} />
          <PillButton variant="text" icon="add" label={t('another')} onPress={() => setInvite(undefined)} />
        </>
      ) : (
        <Card gap="lg">
          <RoleFields choice={choice} />
          {attempt.error && <Notice tone="danger" text={attempt.error} />}
          <PillButton icon="qr-code-outline" label={t('create')} busy={attempt.busy} onPress={create} />
        </Card>
      )}
    </Screen>
  );
}
