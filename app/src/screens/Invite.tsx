import { inviteUses, joinsAsCrew, type Invite as CreatedInvite } from '@incident/core/accounts/protocol';
import { parseOrRefuse } from '@incident/core/records/values';
import { useState } from 'react';
import { api } from '../api/client';
import { RoleFields, useRoleChoice } from '../components/Admin/RoleFields';
import { Card } from '../components/kit/Card';
import { InviteCard } from '../components/Invite/InviteCard';
import { OpenInvites } from '../components/Invite/OpenInvites';
import { Notice } from '../components/kit/Notice';
import { PillButton } from '../components/kit/PillButton';
import { TextField } from '../components/kit/TextField';
import { Screen } from '../components/shared/Screen';
import { useAttempt } from '../hooks/useAttempt';
import { useText } from '../i18n/useText';
import { syncNow } from '../store/sync';

export function Invite() {
  const t = useText('invite');
  const choice = useRoleChoice();
  const { role, siteIds } = choice;
  const [invite, setInvite] = useState<CreatedInvite>();
  const [people, setPeople] = useState('1');
  const attempt = useAttempt();
  const failure = attempt.errorBesides('uses');

  const create = () =>
    attempt.run(async () => {
      if (!choice.check()) return;
      const uses = joinsAsCrew(role) ? parseOrRefuse(inviteUses, Number(people), 'uses') : 1;
      // A site that was just added may not have been sent yet.
      if (siteIds.length > 0) await syncNow();
      const { data } = await api.post<CreatedInvite>('/invites', { role, siteIds, uses });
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
        <>
          <Card gap="lg">
            <RoleFields choice={choice} />
            {joinsAsCrew(role) && (
              <TextField
                label={t('people')}
                hint={t('peopleHint')}
                inputMode="numeric"
                selectTextOnFocus
                value={people}
                onChangeText={(typed) => {
                  setPeople(typed);
                  attempt.clear();
                }}
                error={attempt.errorFor('uses')}
              />
            )}
            {failure && <Notice tone="danger" text={failure} />}
            <PillButton icon="qr-code-outline" label={t('create')} busy={attempt.busy} onPress={create} />
          </Card>
          <OpenInvites onShow={setInvite} />
        </>
      )}
    </Screen>
  );
}
