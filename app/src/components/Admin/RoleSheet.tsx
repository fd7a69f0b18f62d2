import type { Member } from '@incident/core/records/member';
import { can } from '@incident/core/rules/permissions';
import { useState } from 'react';
import { useAttempt } from '../../hooks/useAttempt';
import { useText } from '../../i18n/useText';
import { useMe } from '../../store/records';
import { confirm } from '../kit/confirm';
import { EditorSheet } from '../kit/EditorSheet';
import { changeMember } from './changeMember';
import { IntegrationsLeft } from './IntegrationsLeft';
import { RoleFields, useRoleChoice } from './RoleFields';
import { useIntegrationsOf } from './useIntegrationsOf';

const without = (items: readonly string[], others: readonly string[]) =>
  items.filter((item) => !others.includes(item));

export function RoleSheet({ member, onClose }: { member: Member; onClose: () => void }) {
  const t = useText('members');
  // Only what was changed here is sent, so that another admin's change meanwhile stands.
  const [{ uid, role: firstRole, siteIds: firstSites = [] }] = useState(member);
  const choice = useRoleChoice(firstRole, firstSites);
  const { role, siteIds } = choice;
  const integrations = useIntegrationsOf(member);
  const me = useMe();
  const { run, busy, error } = useAttempt();
  const stepsDown = integrations.isAdmin && !can({ uid, role }, 'administer');

  async function submit() {
    if (!choice.check()) return;
    const question = { title: t('stepDownQuestion'), text: t('stepDownEffect'), confirmLabel: t('stepDown') };
    if (stepsDown && uid === me.uid && !(await confirm({ ...question, danger: true }))) return;
    const change = {
      fields: role === firstRole ? {} : { role },
      add: { siteIds: without(siteIds, firstSites) },
      remove: { siteIds: without(firstSites, siteIds) },
    };
    if (await run(() => changeMember(uid, change, stepsDown ? integrations.revokeChosen : undefined)))
      onClose();
  }

  return (
    <EditorSheet
      title={t('roleOf', { name: member.name })}
      edited={choice.isEdited}
      busy={busy || (stepsDown && integrations.isLoading)}
      onSave={submit}
      {...{ error, onClose }}
    >
      <RoleFields choice={choice} />
      {stepsDown && <IntegrationsLeft of={integrations} />}
    </EditorSheet>
  );
}
