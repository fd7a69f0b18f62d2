import type { Incident } from '@incident/core/records/incident';
import { awaitsAnswerFrom } from '@incident/core/rules/urgency';
import { useDates } from '../../hooks/useDates';
import { useMemberName } from '../../hooks/useMembers';
import { useText } from '../../i18n/useText';
import { useMe } from '../../store/records';
import { useOnline } from '../../store/sync';
import { CallFirst } from '../Emergency/CallFirst';
import { SiteCalls } from '../Emergency/SiteCalls';
import { Notice } from '../kit/Notice';
import { UrgentCard } from './UrgentCard';

function Answered({ uid, at }: { uid: string; at: string | undefined }) {
  const t = useText('urgent');
  const dates = useDates();
  const name = useMemberName(uid);
  return (
    <Notice
      testID="urgent-answer"
      tone={at ? 'success' : 'warning'}
      icon="hand-left-outline"
      title={useMe().uid === uid ? t('youAreOnIt') : t('isOnIt', { name })}
      text={at ? dates.recent(at) : t('notSent')}
    />
  );
}

/** Who is on an urgent report. While nobody is, it asks those who can answer, and gives the others numbers to call. */
export function UrgentAnswer({ incident }: { incident: Incident }) {
  const { urgentAt, acknowledgedBy, acknowledgedAt, status, voidReason, number, siteId } = incident;
  const t = useText('urgent');
  const me = useMe();
  const online = useOnline();
  if (!urgentAt || status === 'closed') return null;
  // Voiding answers a report, but nobody is on it then.
  if (acknowledgedBy) return voidReason ? null : <Answered uid={acknowledgedBy} at={acknowledgedAt} />;
  return (
    <>
      {awaitsAnswerFrom(me, incident) ? (
        <UrgentCard incident={incident} />
      ) : (
        <>
          {/* Without a number nobody has it at all, which the delivery notice says. */}
          {number !== undefined && (
            <Notice
              testID="urgent-answer"
              tone="warning"
              icon="eye-off-outline"
              title={t(online ? 'nobodyYet' : 'unknownOffline')}
              text={t('nobodyYetHint')}
            />
          )}
          <CallFirst />
        </>
      )}
      <SiteCalls siteId={siteId} />
    </>
  );
}
