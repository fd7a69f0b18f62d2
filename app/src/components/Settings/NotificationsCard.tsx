import { mayHearOf } from '@incident/core/notifications/audience';
import { switchableKinds, type AlertKind } from '@incident/core/records/alert';
import { Linking } from 'react-native';
import { useAttempt } from '../../hooks/useAttempt';
import { useText } from '../../i18n/useText';
import { save, useMe } from '../../store/records';
import { switchOnReminders, usePushPermission } from '../../store/reminders';
import { AppText } from '../kit/AppText';
import { Card } from '../kit/Card';
import { Notice } from '../kit/Notice';
import { Toggle } from '../kit/Toggle';

export function NotificationsCard() {
  const t = useText('notifications');
  const menu = useText('navigation');
  const me = useMe();
  const permission = usePushPermission();
  const { run, error } = useAttempt();
  const isOn = (kind: AlertKind) => !me.muted?.includes(kind);
  const answersReports = mayHearOf(me, 'urgent');
  const needsPermission = answersReports || isOn('overdue');

  function toggle(kind: AlertKind, on: boolean) {
    const muted = { muted: [kind] };
    void run(() =>
      save({ entity: 'member', recordId: me.uid, ...(on ? { remove: muted } : { add: muted }) }),
    );
  }

  return (
    <Card title={menu('Notifications')} gap="xs">
      <AppText variant="caption">{t('togglesHint')}</AppText>
      {answersReports && <AppText variant="caption">{t('alwaysUrgent')}</AppText>}
      {switchableKinds
        .filter((kind) => mayHearOf(me, kind))
        .map((kind) => (
          <Toggle key={kind} label={t(kind)} value={isOn(kind)} onChange={(on) => toggle(kind, on)} />
        ))}
      {needsPermission && permission === 'undecided' && (
        <Notice
          text={t(answersReports ? 'offerUrgent' : 'offer')}
          action={{
            label: t(answersReports ? 'switchOnUrgent' : 'switchOn'),
            onPress: () => run(switchOnReminders),
          }}
        />
      )}
      {needsPermission && permission === 'denied' && (
        <Notice
          tone="warning"
          text={t(answersReports ? 'blockedUrgent' : 'blocked')}
          action={{ label: t('openSettings'), onPress: () => run(() => Linking.openSettings()) }}
        />
      )}
      {error && <Notice tone="danger" text={error} />}
    </Card>
  );
}
