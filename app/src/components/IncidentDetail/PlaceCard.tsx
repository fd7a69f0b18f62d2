import { describeWeather } from '@incident/core/weather/describe';
import { useLanguage } from '../../i18n/language';
import { useText } from '../../i18n/useText';
import { Card } from '../kit/Card';
import { ListRow } from '../kit/ListRow';
import { MapPin } from '../shared/MapPin';
import { Notice } from '../kit/Notice';
import type { TabProps } from '../shared/tabProps';

const sources = { auto: 'automatic', approximate: 'approximate', manual: 'typed' } as const;

export function PlaceCard({ incident }: TabProps) {
  const { lat, locationOff, address, addressSource, weather } = incident;
  const t = useText('incidentDetail');
  const field = useText('fields');
  const language = useLanguage();
  const captured = (name: 'address' | 'weather', value: string | undefined, source?: keyof typeof sources) =>
    value
      ? { title: value, subtitle: source && t(sources[source]) }
      : { title: field(name), subtitle: t('notRecorded') };
  return (
    <Card title={t('place')} gap="sm">
      <MapPin record={incident} />
      {lat === undefined && locationOff && (
        <Notice tone="neutral" icon="navigate-outline" text={field('locationOff')} />
      )}
      <ListRow testID="address" icon="location-outline" {...captured('address', address, addressSource)} />
      <ListRow
        testID="weather"
        icon="partly-sunny-outline"
        {...captured('weather', weather && describeWeather(weather, language), weather?.source)}
      />
    </Card>
  );
}
