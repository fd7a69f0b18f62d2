import type { Member } from '@incident/core/records/member';
import { roleLabels } from '@incident/core/text/vocabulary';
import { useState } from 'react';
import { useAttempt } from '../../hooks/useAttempt';
import { adminText } from '../../i18n/admin';
import { myAccountText } from '../../i18n/myAccount';
import { useFormat } from '../../i18n/useFormat';
import { useText } from '../../i18n/useText';
import { save } from '../../store/records';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { confirm } from '../confirm';
import { ListRow } from '../ListRow';
import { Notice } from '../Notice';
import { PillButton } from '../PillButton';
import { RoundButton } from '../RoundButton';
import { Row } from '../Row';
import { SelectField } from '../SelectField';
import { SyncBadge } from '../SyncBadge';
import { ResetLinkSheet } from './ResetLinkSheet';

export function MemberCard({ member, isMe }: { member: Member; isMe: boolean }) {
  const t = useText(adminText);
  const account = useText(myAccountText);
  const [isResetting, setIsResetting] = useState(false);
  const format = useFormat();
  const { run, error } = useAttempt();
  const { uid, name, email, role, active } = member;
  const change = (fields: Partial<Member>) => run(() => save({ entity: 'member', recordId: uid, fields }));

  async function toggle() {
    const question = { title: t('deactivateQuestion', { name }), text: t('deactivateEffect') };
    if (active && !(await confirm({ ...question, confirmLabel: t('deactivate'), danger: true }))) return;
    await change({ active: !active });
  }

  const toggleLabel = t(active ? 'deactivate' : 'activate');
  return (
    <Card gap="xs" testID={`member-${uid}`}>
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
                onPress={() => setIsResetting(true)}
              />
            )}
          </Row>
        }
      />
      <Row wrap justify="space-between">
        {active ? (
          <SelectField
            chip
            label={t('role')}
            options={format.options(roleLabels)}
            value={role}
            onChange={(chosen) => change({ role: chosen })}
          />
        ) : (
          <Badge tone="neutral" label={t('deactivated')} />
        )}
        {!isMe && (
          <PillButton
            variant={active ? 'dangerText' : 'text'}
            label={toggleLabel}
            accessibilityLabel={`${toggleLabel}: ${name}`}
            onPress={toggle}
          />
        )}
      </Row>
      {error && <Notice tone="danger" text={error} />}
      {isResetting && <ResetLinkSheet member={member} onClose={() => setIsResetting(false)} />}
    </Card>
  );
}
