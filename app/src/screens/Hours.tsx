import { addMonths, monthOf } from '@incident/core/kpis/period';
import { compareText } from '@incident/core/text/order';
import { useState } from 'react';
import { AppText } from '../components/kit/AppText';
import { cellAt, HOURS } from '../components/Hours/cells';
import { HoursGrid } from '../components/Hours/HoursGrid';
import { RoundButton } from '../components/kit/RoundButton';
import { Row } from '../components/kit/Row';
import { Screen } from '../components/shared/Screen';
import { SelectField } from '../components/kit/SelectField';
import { useToday } from '../hooks/useDates';
import { useText } from '../i18n/useText';
import type { ScreenProps } from '../navigation/screenProps';
import { useRecords } from '../store/records';
import { typedIn } from '../store/typing';

const ORGANISATION = 'organisation';

function HoursOf({ asked }: { asked: string | undefined }) {
  const t = useText('hours');
  const today = useToday();
  const thisYear = Number(today.slice(0, 4));
  // It opens where hours were left unsaved, or else on last month: in January that is last year's December.
  const [first] = useState(
    () =>
      typedIn(HOURS)
        .map(cellAt)
        .find(({ siteId }) => !asked || siteId === asked) ?? {
        month: addMonths(monthOf(today), -1),
        siteId: asked,
      },
  );
  const [year, setYear] = useState(Number(first.month.slice(0, 4)));
  const [scope, setScope] = useState(first.siteId ?? ORGANISATION);
  const sites = useRecords('site')
    .map(({ id, name }) => ({ value: id, label: name }))
    .sort((a, b) => compareText(a.label, b.label));

  return (
    <Screen title={t('title')} width="narrow">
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
      <HoursGrid key={scope} year={year} siteId={scope === ORGANISATION ? undefined : scope} />
    </Screen>
  );
}

export function Hours({ route }: ScreenProps<{ siteId?: string } | undefined>) {
  const asked = useRecords('site').find(({ id }) => id === route.params?.siteId)?.id;
  return <HoursOf key={asked} asked={asked} />;
}
