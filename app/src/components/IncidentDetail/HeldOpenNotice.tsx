import type { Incident } from '@incident/core/records/incident';
import { compareCodes } from '@incident/core/text/order';
import { useDates } from '../../hooks/useDates';
import { useText } from '../../i18n/useText';
import { useChildren } from '../../store/records';
import { Notice } from '../kit/Notice';

/** Says why Close did not hold, where a rule answered it with an action. */
export function HeldOpenNotice({ incident }: { incident: Incident }) {
  const t = useText('messages');
  const dates = useDates();
  const last = useChildren('message', incident.id)
    .filter(({ note }) => note?.kind === 'reopened')
    .sort((a, b) => compareCodes(a.createdAt, b.createdAt))
    .at(-1)?.note;
  if (incident.pendingClosure)
    return (
      <Notice
        text={t('closureWaits')}
        title={t('wasClosed', { date: dates.full(incident.pendingClosure.closedAt) })}
      />
    );
  if (incident.status !== 'actions_open' || last?.kind !== 'reopened' || !last.byRule) return null;
  return <Notice tone="warning" text={t('heldOpen', { title: last.actionTitle })} />;
}
