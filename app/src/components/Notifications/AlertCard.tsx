import { pathOf } from '@incident/core/notifications/pushService';
import { headlineOf } from '@incident/core/notifications/text';
import type { Alert, AlertKind } from '@incident/core/records/alert';
import { useLinkTo } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDates } from '../../hooks/useDates';
import { useLanguage } from '../../i18n/language';
import { useText } from '../../i18n/useText';
import { currentRecords, save, subscribeToRecords } from '../../store/records';
import { colors, radius, size, space, tones } from '../../theme';
import { AppText } from '../kit/AppText';
import { Card } from '../kit/Card';
import { Icon, type IconName } from '../kit/Icon';
import { Stack } from '../kit/Stack';
import { subjectOf } from './subject';

const icons: Record<AlertKind, IconName> = {
  reported: 'document-text-outline',
  assigned: 'checkbox-outline',
  overdue: 'alarm-outline',
  reply: 'chatbubble-outline',
  closed: 'checkmark-done-outline',
  reopened: 'refresh-outline',
  shared: 'people-outline',
  rule: 'flash-outline',
};

export const markRead = ({ id }: Alert) => save({ entity: 'alert', recordId: id, fields: { read: true } });

export function AlertCard({ alert }: { alert: Alert }) {
  const t = useText('notifications');
  const linkTo = useLinkTo();
  const headline = headlineOf(alert, useLanguage());
  const subject = useSyncExternalStore(subscribeToRecords, () => subjectOf(alert, currentRecords()));
  const time = useDates().recent(alert.createdAt);
  const tone = alert.kind === 'overdue' ? tones.danger : tones.info;

  function open() {
    linkTo(pathOf(alert));
    markRead(alert).catch((error) => console.warn('The notification stays unread', error));
  }

  const label = [!alert.read && t('unread'), headline, subject, time].filter(Boolean).join(', ');
  return (
    <Card onPress={open} label={label} testID="alert-card" style={styles.card}>
      <View style={[styles.tile, { backgroundColor: tone.fill }]}>
        <Icon name={icons[alert.kind]} size="lg" color={tone.text} />
      </View>
      <Stack gap="xxs" grow>
        <AppText variant="strong" color={alert.read ? 'heading' : 'primary'}>
          {headline}
        </AppText>
        {!!subject && <AppText numberOfLines={2}>{subject}</AppText>}
        <AppText variant="caption">{time}</AppText>
      </Stack>
      {!alert.read && <View style={styles.dot} />}
      <Icon name="chevron-forward" color={colors.muted} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: space.md },
  tile: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
  },
  dot: { width: size.dot, height: size.dot, borderRadius: radius.pill, backgroundColor: colors.danger },
});
