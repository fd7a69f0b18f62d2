import { can } from '@incident/core/rules/permissions';
import { metClosedIncident, stepOf } from '@incident/core/device/delivery/delivery';
import { useNavigation } from '@react-navigation/native';
import { useAttempt } from '../../hooks/useAttempt';
import { useLargeText } from '../../hooks/useLargeText';
import { useText } from '../../i18n/useText';
import { useDelivery } from '../../store/delivery';
import { useMe } from '../../store/records';
import { reopenAndRetry } from '../../store/refused';
import { Notice } from '../kit/Notice';
import { RefusedStep } from '../SyncStatus/RefusedStep';
import type { TabProps } from '../shared/tabProps';

/** Stays in sight above the tabs' content, where refused work has just vanished from. It says one thing at a time. */
export function RefusedNotice({ incident }: TabProps) {
  const t = useText('delivery');
  const navigation = useNavigation();
  const { run, error } = useAttempt();
  const { refused } = useDelivery(incident.id);
  const mayReopen = can(useMe(), 'investigate', incident);
  const review = () => navigation.navigate('SyncStatus');
  // It does not scroll, so large text leaves no room for the explanation.
  const isBrief = useLargeText() && !error;
  const saying = (title: string, text: string) => (isBrief ? { text: title } : { title, text });
  const shared = { testID: 'refused-notice', tone: 'danger' } as const;

  const count = refused.filter(metClosedIncident).length;
  if (count && mayReopen) {
    const send = {
      label: t(incident.status === 'closed' ? 'reopenAndSend' : 'sendAgain'),
      onPress: () => run(() => reopenAndRetry(incident.id)),
    };
    return (
      <Notice
        {...shared}
        {...saying(t('notSaved', { count }), error ?? t('metClosed'))}
        action={[send, { label: t('review'), onPress: review }]}
      />
    );
  }
  const step = refused.find(stepOf);
  if (step) return <RefusedStep entry={step} />;
  return (
    refused.length > 0 && <Notice {...shared} {...saying(t('refused'), t('refusedHint'))} onPress={review} />
  );
}
