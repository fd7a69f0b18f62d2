import type { ByPoster } from '@incident/core/records/guest';
import { can } from '@incident/core/rules/permissions';
import { useText } from '../../i18n/useText';
import { useMe } from '../../store/records';
import { useDial } from '../Emergency/useDial';
import { AppText } from '../kit/AppText';
import { Card } from '../kit/Card';
import { Details } from '../kit/Details';
import { PillButton } from '../kit/PillButton';

type Props = { report: ByPoster | undefined; hasThread?: boolean };

/** Others are not even told whether the writer left any details. */
export function GuestCard({ report, hasThread }: Props) {
  const t = useText('posters');
  const guest = useText('guest');
  const dial = useDial();
  if (!can(useMe(), 'seeConfidential') || !report?.posterId) return null;
  const { name, company, phone } = report.contactDetails ?? {};
  return (
    <Card title={t('guest')}>
      {report.contactDetails && (
        <Details
          details={[
            [guest('name'), name],
            [guest('company'), company],
            [guest('phone'), phone],
          ]}
        />
      )}
      <AppText variant="caption">
        {`${t(report.contactDetails ? 'confidential' : 'anonymous')} ${t(hasThread ? 'howToAsk' : 'raiseToAsk')}`}
      </AppText>
      {!!phone && /\d/.test(phone) && (
        <PillButton
          variant="secondary"
          icon="call-outline"
          label={t('call', { phone })}
          onPress={() => dial(phone)}
        />
      )}
    </Card>
  );
}
