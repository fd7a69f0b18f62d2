import { hasSites } from '@incident/core/rules/members';
import type { Role } from '@incident/core/records/role';
import { compareText } from '@incident/core/text/order';
import { roleLabels } from '@incident/core/text/vocabulary';
import { useState } from 'react';
import { useFormat } from '../../i18n/useFormat';
import { useText } from '../../i18n/useText';
import { useRecords } from '../../store/records';
import { ChoiceChips } from '../kit/ChoiceChips';
import { Notice } from '../kit/Notice';

/** A role, with the sites that go with it. */
export function useRoleChoice(initialRole: Role = 'reporter', initialSiteIds: readonly string[] = []) {
  const [role, setRole] = useState(initialRole);
  const [picked, setPicked] = useState(initialSiteIds);
  const [wasChecked, setWasChecked] = useState(false);
  const sites = useRecords('site')
    .filter(({ id, archived }) => !archived || initialSiteIds.includes(id))
    .sort((a, b) => compareText(a.name, b.name));
  const siteIds = hasSites(role) ? sites.map(({ id }) => id).filter((id) => picked.includes(id)) : [];
  const lacksSite = hasSites(role) && siteIds.length === 0;
  return {
    role,
    setRole,
    sites,
    siteIds,
    setPicked,
    isEdited: role !== initialRole || picked.join() !== initialSiteIds.join(),
    showsLack: wasChecked && lacksSite,
    /** Whether it can be saved. If not, the fields say why. */
    check() {
      setWasChecked(true);
      return !lacksSite;
    },
  };
}

export function RoleFields({ choice }: { choice: ReturnType<typeof useRoleChoice> }) {
  const t = useText('members');
  const invite = useText('invite');
  const format = useFormat();
  const { role, setRole, sites, siteIds, setPicked, showsLack } = choice;
  return (
    <>
      <ChoiceChips
        label={invite('role')}
        hint={invite(role)}
        options={format.options(roleLabels)}
        value={role}
        onChange={setRole}
      />
      {hasSites(role) &&
        (sites.length > 0 ? (
          <ChoiceChips
            many
            label={t('sites')}
            error={showsLack ? t('pickSite') : undefined}
            options={sites.map(({ id, name }) => ({ value: id, label: name }))}
            value={siteIds}
            onChange={setPicked}
          />
        ) : (
          <Notice tone={showsLack ? 'danger' : 'warning'} text={t('addSitesFirst')} />
        ))}
    </>
  );
}
