import type { Invite as CreatedInvite } from '@incident/core/accounts/protocol';
import type { Role } from '@incident/core/rules/permissions';
import { roleLabels } from '@incident/core/text/vocabulary';
import { useState } from 'react';
import { api } from '../api/client';
import { Card } from '../components/Card';
import { ChoiceChips } from '../components/ChoiceChips';
import { InviteCard } from '../components/Invite/InviteCard';
import { Notice } from '../components/Notice';
import { PillButton } from '../components/PillButton';
import { Screen } from '../components/Screen';
import { useAttempt } from '../hooks/useAttempt';
import { inviteText } from '../i18n/invite';
import { useFormat } from '../i18n/useFormat';
import { useText } from '../i18n/useText';

export function Invite() {
  const t = useText(inviteText);
  const format = useFormat();
  const [role, setRole] = useState<Role>('reporter');
  const [invite, setInvite] = useState<CreatedInvite>();
  const attempt = useAttempt();

  const create = () =>
    attempt.run(async () => {
      const { data } = await api.post<CreatedInvite>('/invites', { role });
      setInvite(data);
    });

  return (
    <Screen title={t('title')} width="form">
      {invite ? (
        <>
          <InviteCard {...invite} />
          <PillButton variant="text" icon="add" label={t('another')} onPress={() => setInvite(undefined)} />
        </>
      ) : (
        <Card gap="lg">
          <ChoiceChips
            label={t('role')}
            hint={t(role)}
            options={format.options(roleLabels)}
            value={role}
            onChange={setRole}
          />
          {attempt.error && <Notice tone="danger" text={attempt.error} />}
          <PillButton icon="qr-code-outline" label={t('create')} busy={attempt.busy} onPress={create} />
        </Card>
      )}
    </Screen>
  );
}
