import type { MailOutcome } from '@incident/core/mail/outcome';
import { useText } from '../../i18n/useText';
import { AppText } from '../kit/AppText';
import { Badge } from '../kit/Badge';
import { Row } from '../kit/Row';

const looks = {
  waiting: { tone: 'warning', icon: 'time-outline' },
  sent: { tone: 'success', icon: 'checkmark' },
  failed: { tone: 'danger', icon: 'alert-circle-outline' },
} as const;

/** What became of the mail with one link. Nothing for a link that the sharer passes on. */
export function MailStatus({ mail }: { mail: MailOutcome | undefined }) {
  const t = useText('mail');
  if (!mail) return null;
  const { state, fault } = mail;
  const remedy = fault === 'limit_reached' ? 'passOn' : 'shareAgain';
  return (
    <Row wrap>
      <Badge {...looks[state]} label={t(state)} />
      {fault && (
        <AppText variant="caption">{`${t(fault)} ${t(state === 'waiting' ? 'willRetry' : remedy)}`}</AppText>
      )}
    </Row>
  );
}
