import { mayHearOf } from '@incident/core/notifications/audience';
import { alertKinds, type AlertKind } from '@incident/core/records/alert';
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

  function toggle(kind: AlertKind, on: boolean) {
    const muted = { muted: [kind] };
    void run(() =>
      save({ entity: 'member', recordId: me.uid, ...(on ? { remove: muted } : { add: muted }) }),
    );
  }

  return (
    <Card title={menu('Notifications')} gap="xs">
      <AppText variant="caption">{t('togglesHint')}</AppText>
      {alertKinds
        .filter((kind) => mayHearOf(me, kind))
        .map((kind) => (
          <Toggle key={kind} label={t(kind)} value={isOn(kind)} onChange={(on) => toggle(kind, on)} />
        ))}
      {isOn('overdue') && permission === 'undecided' && (
        <Notice text={t('offer')} action={{ label: t('switchOn'), onPress: () => run(switchOnReminders) }} />
      )}
      {isOn('overdue') && permission === 'denied' && (
        <Notice
          tone="warning"
          text={t('blocked')}
          action={{ label: t('openSettings'), onPress: () => run(() => Linking.openSettings()) }}
        />
      )}
      {error && <Notice tone="danger" text={error} />}
    </Card>
  );
}
