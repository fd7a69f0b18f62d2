import { incidentsSeenBy } from '@incident/core/integrations/automation';
import { useText } from '../../i18n/useText';
import { useRecord } from '../../store/records';
import { Notice } from '../kit/Notice';

type Props = { memberUid: string | undefined; siteId: string | undefined };

/** Says so when the member whom a rule notifies will not hear of all its incidents. */
export function RuleVisibilityNotice({ memberUid, siteId }: Props) {
  const t = useText('integrations');
  const member = useRecord('member', memberUid);
  const seen = member?.active ? incidentsSeenBy({ siteId }, member) : undefined;
  if (!member || !seen || seen === 'all') return null;
  return (
    <Notice tone={seen === 'none' ? 'warning' : 'info'} text={t(`sees_${seen}`, { name: member.name })} />
  );
}
