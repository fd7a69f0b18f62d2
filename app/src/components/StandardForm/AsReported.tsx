import type { Incident } from '@incident/core/records/incident';
import { describeWeather } from '@incident/core/weather/describe';
import { useDates } from '../../hooks/useDates';
import { useLanguage } from '../../i18n/language';
import { useText } from '../../i18n/useText';
import { useRecord } from '../../store/records';
import { AppText } from '../kit/AppText';
import { Card } from '../kit/Card';
import { PhotoGallery } from '../shared/photos/PhotoGallery';
import { Stack } from '../kit/Stack';

export function AsReported({ incident }: { incident: Incident }) {
  const t = useText('standard');
  const language = useLanguage();
  const dates = useDates();
  const site = useRecord('site', incident.siteId);
  const { title, description, photoPaths, address, weather } = incident;
  return (
    <Card title={t('asReported')}>
      <AppText selectable color="heading">
        {description || title}
      </AppText>
      {photoPaths.length > 0 && <PhotoGallery paths={photoPaths} />}
      <Stack gap="none">
        <AppText variant="caption">
          {[...new Set([dates.occurred(incident), site?.name, address])].filter(Boolean).join(' · ')}
        </AppText>
        {weather && <AppText variant="caption">{describeWeather(weather, language)}</AppText>}
      </Stack>
    </Card>
  );
}
