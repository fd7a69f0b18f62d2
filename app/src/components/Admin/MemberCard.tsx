import { hasSites } from '@incident/core/rules/members';
import type { Member } from '@incident/core/records/member';
import { roleLabels } from '@incident/core/text/vocabulary';
import { useState } from 'react';
import { useAttempt } from '../../hooks/useAttempt';
import { useFormat } from '../../i18n/useFormat';
import { useText } from '../../i18n/useText';
import { Badge } from '../kit/Badge';
import { Card } from '../kit/Card';
import { Chip } from '../kit/Chip';
import { ListRow } from '../kit/ListRow';
import { Notice } from '../kit/Notice';
import { PillButton } from '../kit/PillButton';
import { RoundButton } from '../kit/RoundButton';
import { Row } from '../kit/Row';
import { SyncBadge } from '../shared/SyncBadge';
import { changeMember } from './changeMember';
import { LeaveSheet } from './LeaveSheet';
import { MemberTwoFactor } from './MemberTwoFactor';
import { ResetLinkSheet } from './ResetLinkSheet';
import { RoleSheet } from './RoleSheet';
import { SiteNames } from './SiteNames';

export function MemberCard({ member, isMe }: { member: Member; isMe: boolean }) {
  const t = useText('admin');
  const account = useText('myAccount');
  const [sheet, setSheet] = useState<'role' | 'reset' | 'deactivate'>();
  const format = useFormat();
  const { run, error } = useAttempt();
  const { uid, name, email, role = 'reporter', active } = member;
  const onClose = () => setSheet(undefined);
  const activate = () => run(() => changeMember(uid, { fields: { active: true } }));

  const roleLabel = format.phrase(roleLabels[role]);
  const toggleLabel = t(active ? 'deactivate' : 'activate');
  return (
    <Card gap="sm" testID={`member-${uid}`}>
      <ListRow
        title={name}
        subtitle={email}
        trailing={
          <Row>
            <SyncBadge entity="member" id={uid} />
            {active && !isMe && (
              <RoundButton
                icon="key-outline"
                label={`${account('resetPassword')}: ${name}`}
                onPress={() => setSheet('reset')}
              />
            )}
          </Row>
        }
      />
      <Row wrap justify="space-between">
        {active ? (
          <Chip
            selected
            label={roleLabel}
            accessibilityLabel={`${t('role')}: ${roleLabel}`}
            trailingIcon="chevron-down"
            onPress={() => setSheet('role')}
          />
        ) : (
          <Badge tone="neutral" label={t('deactivated')} />
        )}
        {!isMe && (
          <PillButton
            variant={active ? 'dangerText' : 'text'}
            label={toggleLabel}
            accessibilityLabel={`${toggleLabel}: ${name}`}
            onPress={active ? () => setSheet('deactivate') : activate}
          />
        )}
      </Row>
      {active && hasSites(role) && <SiteNames siteIds={member.siteIds} />}
      {active && <MemberTwoFactor member={member} isMe={isMe} />}
      {error && <Notice tone="danger" text={error} />}
      {sheet === 'role' && <RoleSheet {...{ member, onClose }} />}
      {sheet === 'reset' && <ResetLinkSheet {...{ member, onClose }} />}
      {sheet === 'deactivate' && (
        <LeaveSheet
          {...{ member, onClose }}
          title={t('deactivateQuestion', { name })}
          text={t('deactivateEffect')}
          confirmLabel={t('deactivate')}
          onConfirm={(revokeChosen) => changeMember(uid, { fields: { active: false } }, revokeChosen)}
        />
      )}
    </Card>
  );
}
