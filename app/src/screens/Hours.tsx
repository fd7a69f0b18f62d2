import { useState } from 'react';
import { AppText } from '../components/AppText';
import { HoursGrid } from '../components/Hours/HoursGrid';
import { RoundButton } from '../components/RoundButton';
import { Row } from '../components/Row';
import { Screen } from '../components/Screen';
import { SelectField } from '../components/SelectField';
import { useToday } from '../hooks/useDates';
import { hoursText } from '../i18n/charts';
import { useText } from '../i18n/useText';
import { useRecords } from '../store/records';

const ORGANISATION = 'organisation';

export function Hours() {
  const t = useText(hoursText);
  const today = useToday();
  const thisYear = Number(today.slice(0, 4));
  // In January the month to fill in is last year's December.
  const [year, setYear] = useState(today.slice(5, 7) === '01' ? thisYear - 1 : thisYear);
  const [scope, setScope] = useState(ORGANISATION);
  const sites = useRecords('site')
    .map(({ id, name }) => ({ value: id, label: name }))
    .sort((a, b) => a.label.localeCompare(b.label));

  return (
    <Screen title={t('title')} width="form">
      <AppText>{t('intro')}</AppText>
      {sites.length > 0 && (
        <SelectField
          label={t('scope')}
          options={[{ value: ORGANISATION, label: t('organisation') }, ...sites]}
          value={scope}
          onChange={setScope}
        />
      )}
      <Row>
        <RoundButton repeats icon="chevron-back" label={t('earlier')} onPress={() => setYear(year - 1)} />
        <AppText variant="title" role="heading" aria-level={2} align="center" grow>
          {year}
        </AppText>
        <RoundButton
          repeats
          icon="chevron-forward"
          label={t('later')}
          disabled={year >= thisYear}
          onPress={() => setYear(year + 1)}
        />
      </Row>
      <HoursGrid year={year} siteId={scope === ORGANISATION ? undefined : scope} />
    </Screen>
  );
}
