import { incidentStatuses, severities, type Incident } from '@incident/core/records/incident';
import { can } from '@incident/core/rules/permissions';
import { shortCategoryLabels } from '@incident/core/text/vocabulary';
import { useMemo } from 'react';
import { useDates } from '../../hooks/useDates';
import { useLanguage } from '../../i18n/language';
import { useText } from '../../i18n/useText';
import { useMe, useRecords } from '../../store/records';
import { table } from '../../theme/table';
import { UnreadBadge } from '../Messages/UnreadBadge';
import { FormBadges } from '../shared/FormBadges';
import { SeverityBadge, StatusBadge } from '../shared/IncidentBadges';
import { SyncBadge } from '../shared/SyncBadge';
import { UrgentBadge } from '../Urgent/UrgentBadge';
import type { Column } from './columns';
import { CellText } from './TableRow';

export function useIncidentColumns(): Column<Incident>[] {
  const t = useText('desk');
  const field = useText('fields');
  const language = useLanguage();
  const dates = useDates();
  const sites = useRecords('site');
  const investigates = can(useMe(), 'investigate');
  return useMemo(() => {
    const names = new Map<string | undefined, string>(sites.map(({ id, name }) => [id, name]));
    const site = ({ siteId }: Incident) => names.get(siteId);
    const category = (incident: Incident) =>
      incident.category && shortCategoryLabels[incident.category][language];
    return [
      {
        key: 'number',
        heading: t('number'),
        width: table.number,
        spare: 1,
        sortBy: ({ number }) => number,
        cell: ({ number }) => (number ? `#${number}` : ''),
      },
      {
        key: 'title',
        heading: field('title'),
        sortBy: ({ title }) => title,
        cell: (incident) => (
          <>
            <CellText main struck={!!incident.voidReason}>
              {incident.title}
            </CellText>
            <UrgentBadge incident={incident} />
            <UnreadBadge incidentId={incident.id} />
            <SyncBadge entity="incident" id={incident.id} />
            {investigates && <FormBadges incident={incident} flagsOnly />}
          </>
        ),
      },
      {
        key: 'date',
        heading: t('date'),
        width: table.short,
        spare: 4,
        sortBy: ({ occurredAt }) => Date.parse(occurredAt),
        cell: ({ occurredAt }) => dates.short(dates.dayOf(occurredAt)),
      },
      { key: 'site', heading: field('siteId'), width: table.medium, spare: 5, sortBy: site, cell: site },
      {
        key: 'category',
        heading: field('category'),
        width: table.short,
        spare: 6,
        sortBy: category,
        cell: category,
      },
      {
        key: 'severity',
        heading: field('severity'),
        width: table.short,
        spare: 2,
        sortBy: ({ severity }) => severity && severities.indexOf(severity),
        cell: ({ severity }) => <SeverityBadge severity={severity} />,
      },
      {
        key: 'status',
        heading: field('status'),
        width: table.medium,
        spare: 3,
        sortBy: ({ status, voidReason }) => (voidReason ? undefined : incidentStatuses.indexOf(status)),
        cell: (incident) => <StatusBadge incident={incident} brief />,
      },
    ];
  }, [t, field, language, dates, sites, investigates]);
}
