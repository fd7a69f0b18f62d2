import { isOpenAction } from '@incident/core/rules/status';
import { useEffect, useState } from 'react';
import { useAttempt } from '../../hooks/useAttempt';
import { useText } from '../../i18n/useText';
import { readPreference, writePreference } from '../../store/preferences';
import { useMe, useRecords } from '../../store/records';
import { switchOnReminders, usePushPermission } from '../../store/reminders';
import { AppText } from '../kit/AppText';
import { Card } from '../kit/Card';
import { Notice } from '../kit/Notice';
import { PillButton } from '../kit/PillButton';
import { Row } from '../kit/Row';

/** Asks once there is an action to be reminded of. iOS asks only once, and it must not get in the way of a report. */
export function ReminderOffer() {
  const t = useText('notifications');
  const { uid, muted } = useMe();
  const actions = useRecords('action');
  const permission = usePushPermission();
  const { run, error } = useAttempt();
  const [answered, setAnswered] = useState(true);
  useEffect(() => void readPreference('remindersOffered').then((seen) => setAnswered(Boolean(seen))), []);

  if (answered || permission !== 'undecided' || muted?.includes('overdue')) return null;
  if (!actions.some((action) => action.ownerUid === uid && isOpenAction(action))) return null;

  function close() {
    setAnswered(true);
    void writePreference('remindersOffered', 'yes');
  }

  return (
    <Card>
      <AppText>{t('offer')}</AppText>
      {error && <Notice tone="danger" text={error} />}
      <Row wrap>
        <PillButton
          icon="alarm-outline"
          label={t('switchOn')}
          onPress={() => run(() => switchOnReminders().then(close))}
        />
        <PillButton variant="text" label={t('notNow')} onPress={close} />
      </Row>
    </Card>
  );
}
