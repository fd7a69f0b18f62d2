import { memberName } from '@incident/core/records/member';
import { statusesOf } from '@incident/core/search/incidentFilter';
import { splitList } from '@incident/core/search/params';
import type { Phrase } from '@incident/core/text/languages';
import { phrase } from '@incident/core/text/translate';
import { categoryLabels, incidentStatusLabels, severityLabels } from '@incident/core/text/vocabulary';
import { useDates } from '../../hooks/useDates';
import { useLanguage } from '../../i18n/language';
import { useText } from '../../i18n/useText';
import { useRecord } from '../../store/records';
import type { ListFilter } from './listFilter';

export const statusSegments = { all: 'all', open: 'open', closed: 'closed', draft: 'drafts' } as const;

/** The filters in force that neither the search box nor the segments show. */
export function useFilterChips(filter: ListFilter): { name: string; label: string }[] {
  const t = useText('incidentList');
  const field = useText('fields');
  const form = useText('formStatus');
  const voiding = useText('voiding');
  const language = useLanguage();
  const dates = useDates();
  const site = useRecord('site', filter.site);
  const reporter = useRecord('member', filter.reporter);
  const { status, nearMiss, from, to } = filter;
  const words = (codes: string[], labels: Record<string, Phrase>) =>
    codes.map((code) => labels[code]?.[language]).join(', ');

  const labels: Partial<Record<keyof ListFilter, string | false>> = {
    status: status && !(status in statusSegments) && words(statusesOf(status), incidentStatusLabels),
    category: words(splitList(filter.category), categoryLabels),
    severity: words(splitList(filter.severity), {
      ...severityLabels,
      none: phrase('incidentList', 'noSeverityChip'),
    }),
    nearMiss: nearMiss && t(nearMiss === 'true' ? 'onlyNearMisses' : 'noNearMisses'),
    voided: filter.voided && voiding(filter.voided === 'true' ? 'only' : 'without'),
    form: filter.form && form(filter.form),
    site: filter.site && (site?.name ?? field('siteId')),
    reporter: filter.reporter && memberName(reporter, language),
    from: from && t('fromDay', { day: dates.date(from) }),
    to: to && t('toDay', { day: dates.date(to) }),
  };
  return Object.entries(labels).flatMap(([name, label]) => (label ? { name, label } : []));
}
