import type { Site } from '@incident/core/records/site';
import { compareText } from '@incident/core/text/order';
import { useState } from 'react';
import { SiteSheet } from '../components/Admin/SiteSheet';
import { Card } from '../components/kit/Card';
import { EmptyState } from '../components/kit/EmptyState';
import { ListRow } from '../components/kit/ListRow';
import { LostValues } from '../components/shared/LostValues';
import { PillButton } from '../components/kit/PillButton';
import { Screen } from '../components/shared/Screen';
import { useText } from '../i18n/useText';
import { useRecords } from '../store/records';

const inUseFirst = (a: Site, b: Site) =>
  Number(!!a.archived) - Number(!!b.archived) || compareText(a.name, b.name);

export function Sites() {
  const t = useText('admin');
  const sites = [...useRecords('site')].sort(inUseFirst);
  const [editing, setEditing] = useState<{ site?: Site }>();
  const details = ({ archived, address, seveso = 'no' }: Site) =>
    [archived && t('archived'), address, seveso !== 'no' && `Seveso: ${t(seveso)}`]
      .filter(Boolean)
      .join(' · ');

  return (
    <Screen
      title={t('sites')}
      width="narrow"
      footer={<PillButton icon="add" label={t('addSite')} onPress={() => setEditing({})} />}
    >
      {sites.map(
        (site) =>
          site.lostValues && <LostValues key={site.id} entity="site" record={site} title={site.name} />,
      )}
      {sites.length === 0 ? (
        <EmptyState icon="location-outline" title={t('noSites')} text={t('sitesPurpose')} />
      ) : (
        <Card gap="xs">
          {sites.map((site) => (
            <ListRow
              key={site.id}
              icon="location-outline"
              title={site.name}
              subtitle={details(site)}
              onPress={() => setEditing({ site })}
            />
          ))}
        </Card>
      )}
      {editing && <SiteSheet site={editing.site} onClose={() => setEditing(undefined)} />}
    </Screen>
  );
}
