import { deadlineOf, describeDeadline, isPending } from '@incident/core/investigation/deadline';
import { standing } from '@incident/core/investigation/signoffs';
import { oldestFirst } from '@incident/core/investigation/timeline';
import { wholeFileOf } from '@incident/core/forms/caseFile';
import { isUnanswered } from '@incident/core/records/investigation';
import { memberName } from '@incident/core/records/member';
import { useNavigation } from '@react-navigation/native';
import { useToday } from '../../hooks/useDates';
import { useLanguage } from '../../i18n/language';
import { useText } from '../../i18n/useText';
import { currentRecords, useMe, useRecords } from '../../store/records';
import { toneOf } from '../Investigation/DeadlineNotice';
import { Notice } from '../kit/Notice';
import { incidentName } from '../shared/incidentName';

/** Reports that the inspectorate waits for. Only those who may see injury data hold their records. */
export function Deadlines() {
  const t = useText('investigation');
  const language = useLanguage();
  const navigation = useNavigation();
  const today = useToday();
  const records = currentRecords();
  useRecords('incident');
  const notified = useRecords('notice').filter(({ party }) => party === 'inspectorate');
  const ids = new Set(
    oldestFirst([...useRecords('inquiry'), ...notified]).map(({ incidentId }) => incidentId),
  );
  return [...ids].map((id) => {
    const incident = records.get('incident', id);
    const deadline = incident && deadlineOf(wholeFileOf(records, incident), today);
    if (!incident || !deadline || !isPending(deadline, incident)) return null;
    return (
      <Notice
        key={id}
        testID="home-deadline"
        tone={toneOf(deadline)}
        icon="calendar-outline"
        title={incidentName(incident.number, incident.title)}
        text={
          deadline.state === 'running'
            ? `${t('deadline')}. ${describeDeadline(deadline, language)}`
            : describeDeadline(deadline, language)
        }
        onPress={() => navigation.navigate('IncidentDetail', { id, tab: 'investigation' })}
      />
    );
  });
}

export function SignRequests() {
  const t = useText('investigation');
  const language = useLanguage();
  const navigation = useNavigation();
  const { uid } = useMe();
  const records = currentRecords();
  useRecords('incident');
  const own = useRecords('signoff').filter(({ ownerUid }) => ownerUid === uid);
  return [...new Set(own.map(({ incidentId }) => incidentId))].map((id) => {
    const incident = records.get('incident', id);
    const request = standing(own.filter(({ incidentId }) => incidentId === id)).find(isUnanswered);
    if (!incident || incident.voidReason || !request) return null;
    return (
      <Notice
        key={id}
        testID="home-sign-request"
        icon="ribbon-outline"
        title={incidentName(incident.number, incident.title)}
        text={t('request', { name: memberName(records.get('member', request.authorUid), language) })}
        onPress={() => navigation.navigate('IncidentDetail', { id })}
      />
    );
  });
}
