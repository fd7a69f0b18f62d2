import { can } from '@incident/core/rules/permissions';
import { compareText } from '@incident/core/text/order';
import { useAttempt } from '../../hooks/useAttempt';
import { useText } from '../../i18n/useText';
import { save, useOrganisation, useRecords } from '../../store/records';
import { AppText } from '../kit/AppText';
import { Card } from '../kit/Card';
import { Notice } from '../kit/Notice';
import { SyncBadge } from '../shared/SyncBadge';
import { Toggle } from '../kit/Toggle';

export function RequireTwoFactorCard() {
  const t = useText('twoFactor');
  const { id, requireTwoFactor = false } = useOrganisation();
  const { run, error } = useAttempt();
  const names = useRecords('member')
    .filter((member) => member.active && can(member, 'seeInjuries') && !member.twoFactor)
    .map(({ name }) => name)
    .sort((a, b) => compareText(a, b));
  const set = (value: boolean) =>
    run(() => save({ entity: 'organisation', recordId: id, fields: { requireTwoFactor: value } }));

  return (
    <Card title={t('title')} trailing={<SyncBadge entity="organisation" id={id} />}>
      <Toggle label={t('require')} hint={t('requireHint')} value={requireTwoFactor} onChange={set} />
      {names.length > 0 && <AppText variant="caption">{t('lacking', { names: names.join(', ') })}</AppText>}
      {error && <Notice tone="danger" text={error} />}
    </Card>
  );
}
