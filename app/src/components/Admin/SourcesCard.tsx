import type { GeoSources } from '@incident/core/geo/context';
import type { MailSource } from '@incident/core/mail/outcome';
import { useFetched } from '../../api/useFetched';
import { useDates } from '../../hooks/useDates';
import { useText } from '../../i18n/useText';
import { AppText } from '../kit/AppText';
import { Badge } from '../kit/Badge';
import { Card } from '../kit/Card';
import { FetchError } from '../shared/FetchError';
import { Loading } from '../kit/Loading';
import { Row } from '../kit/Row';
import { Stack } from '../kit/Stack';

const tones = { connected: 'success', not_set: 'neutral', failing: 'danger' } as const;
const sources = ['weather', 'geocoder', 'mail'] as const;

function LastFailure({ at, fault }: NonNullable<MailSource['lastFailure']>) {
  const t = useText('mail');
  const dates = useDates();
  return <AppText variant="caption">{t('lastFailure', { when: dates.full(at), fault: t(fault) })}</AppText>;
}

export function SourcesCard() {
  const t = useText('admin');
  const geo = useFetched<GeoSources>('/geo/sources');
  const mail = useFetched<MailSource>('/mail/source');
  const states = geo.data && mail.data && { ...geo.data, ...mail.data };
  const error = geo.error ?? mail.error;
  const reload = async () => void (await Promise.all([geo.reload(), mail.reload()]));
  return (
    <Card title={t('sources')}>
      <FetchError of={{ error, reload }} />
      {!states && !error && <Loading />}
      {states &&
        sources.map((source) => (
          <Stack key={source} gap="xxs">
            <Row justify="space-between" wrap>
              <AppText variant="strong">{t(source)}</AppText>
              <Badge tone={tones[states[source]]} label={t(states[source])} />
            </Row>
            {states[source] === 'not_set' && <AppText variant="caption">{t(`${source}Missing`)}</AppText>}
            {source === 'mail' && states.lastFailure && <LastFailure {...states.lastFailure} />}
          </Stack>
        ))}
      <AppText variant="caption">{t('sourcesHint')}</AppText>
    </Card>
  );
}
