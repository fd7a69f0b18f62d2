import { mayHearOf } from '@incident/core/notifications/audience';
import { isToDo } from '@incident/core/rules/status';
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

/** Asks those who answer reports, and others once they own an action. iOS asks only once, and it must not get in the way of a report. */
export function ReminderOffer() {
  const t = useText('notifications');
  const me = useMe();
  const answersReports = mayHearOf(me, 'urgent');
  const offer = answersReports ? 'warningsOffered' : 'remindersOffered';
  const actions = useRecords('action');
  const permission = usePushPermission();
  const { run, error } = useAttempt();
  const [answered, setAnswered] = useState(true);
  useEffect(() => void readPreference(offer).then((seen) => setAnswered(Boolean(seen))), [offer]);

  if (answered || permission !== 'undecided') return null;
  const ownsAction = actions.some((action) => action.ownerUid === me.uid && isToDo(action));
  if (!answersReports && (!ownsAction || me.muted?.includes('overdue'))) return null;

  function close() {
    setAnswered(true);
    void writePreference(offer, 'yes');
  }

  return (
    <Card>
      <AppText>{t(answersReports ? 'offerUrgent' : 'offer')}</AppText>
      {error && <Notice tone="danger" text={error} />}
      <Row wrap>
        <PillButton
          icon="alarm-outline"
          label={t(answersReports ? 'switchOnUrgent' : 'switchOn')}
          onPress={() => run(() => switchOnReminders().then(close))}
        />
        <PillButton variant="text" label={t('notNow')} onPress={close} />
      </Row>
    </Card>
  );
}
