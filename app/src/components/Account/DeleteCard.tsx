import { requireAdminRemains } from '@incident/core/rules/members';
import { useState } from 'react';
import { useText } from '../../i18n/useText';
import { currentRecords, useMe } from '../../store/records';
import { deleteAccount } from '../../store/session';
import { useUnsyncedCount } from '../../store/sync';
import { LeaveSheet } from '../Admin/LeaveSheet';
import { AppText } from '../kit/AppText';
import { Card } from '../kit/Card';
import { PillButton } from '../kit/PillButton';
import { toast } from '../kit/toast';

export function DeleteCard() {
  const t = useText('myAccount');
  const me = useMe();
  const count = useUnsyncedCount();
  const [isAsking, setIsAsking] = useState(false);

  async function remove(revokeChosen: () => Promise<unknown>) {
    requireAdminRemains(me, { ...me, active: false, former: true }, currentRecords());
    await revokeChosen();
    await deleteAccount();
    toast(t('deleted'));
  }

  return (
    <Card title={t('deleteAccount')}>
      <AppText>{t('deleteEffect')}</AppText>
      <PillButton
        variant="dangerText"
        icon="trash-outline"
        label={t('deleteAccount')}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <LeaveSheet
          member={me}
          title={t('deleteQuestion')}
          text={count ? `${t('unsent', { count })} ${t('forGood')}` : t('forGood')}
          confirmLabel={t('deleteForGood')}
          onConfirm={remove}
          onClose={() => setIsAsking(false)}
        />
      )}
    </Card>
  );
}
