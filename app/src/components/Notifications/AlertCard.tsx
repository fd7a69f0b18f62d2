import { pathOf } from '@incident/core/notifications/pushService';
import { headlineOf } from '@incident/core/notifications/text';
import { isPressing, type Alert, type AlertKind } from '@incident/core/records/alert';
import { memberName } from '@incident/core/records/member';
import { useLinkTo } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDates } from '../../hooks/useDates';
import { useLanguage } from '../../i18n/language';
import { useText } from '../../i18n/useText';
import { markReadQuietly } from '../../store/alerts';
import { currentRecords, subscribeToRecords, useRecord } from '../../store/records';
import { colors, radius, size, space, tones } from '../../theme';
import { AppText } from '../kit/AppText';
import { Card } from '../kit/Card';
import { Icon, type IconName } from '../kit/Icon';
import { Stack } from '../kit/Stack';
import { subjectOf } from './subject';

const icons: Record<AlertKind, IconName> = {
  urgent: 'medkit-outline',
  unanswered: 'medkit-outline',
  acknowledged: 'hand-left-outline',
  dueSoon: 'calendar-outline',
  actionReopened: 'refresh-outline',
  toVerify: 'shield-checkmark-outline',
  stillOverdue: 'alarm-outline',
  unsafe: 'warning-outline',
  reported: 'document-text-outline',
  assigned: 'checkbox-outline',
  overdue: 'alarm-outline',
  reply: 'chatbubble-outline',
  closed: 'checkmark-done-outline',
  reopened: 'refresh-outline',
  shared: 'people-outline',
  reportDue: 'calendar-outline',
  reportLate: 'alarm-outline',
  toSign: 'ribbon-outline',
  signed: 'ribbon-outline',
  declined: 'close-circle-outline',
  rule: 'flash-outline',
};

export function AlertCard({ alert }: { alert: Alert }) {
  const t = useText('notifications');
  const linkTo = useLinkTo();
  const language = useLanguage();
  const headline = headlineOf(alert, language);
  const subject = useSyncExternalStore(subscribeToRecords, () => subjectOf(alert, currentRecords()));
  const time = useDates().recent(alert.createdAt);
  const urgent = useText('urgent');
  const isAboutInjury = isPressing(alert) || alert.kind === 'acknowledged';
  const helperUid = useRecord('incident', isAboutInjury ? alert.incidentId : undefined)?.acknowledgedBy;
  const helper = useRecord('member', helperUid);
  const answer = helper && urgent('isOnIt', { name: memberName(helper, language) });
  const tone =
    isPressing(alert) || alert.kind === 'overdue' || alert.kind === 'reportLate' ? tones.danger : tones.info;

  function open() {
    linkTo(pathOf(alert));
    markReadQuietly(alert);
  }

  const label = [!alert.read && t('unread'), headline, subject, answer, time].filter(Boolean).join(', ');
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
        {answer && (
          <AppText variant="caption" color="success">
            {answer}
          </AppText>
        )}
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
