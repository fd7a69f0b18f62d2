import { siteIdOf, withValues, type ReportInput } from '@incident/core/report/input';
import { useSiteOptions } from '../../hooks/useSiteOptions';
import { useText } from '../../i18n/useText';
import { useRecords } from '../../store/records';
import { changeReport, useLastSiteId } from '../../store/unfinishedReports';
import { SelectField } from '../kit/SelectField';

/** The site that the report would be saved with. */
export const useSiteId = (report: ReportInput) => siteIdOf(report, useRecords('site'), useLastSiteId());

export function SiteChoice({ report, error }: { report: ReportInput; error?: string }) {
  const t = useText('circumstances');
  const siteId = useSiteId(report);
  const options = useSiteOptions(siteId);
  const choose = (id?: string) =>
    changeReport(report.incidentId, (held) => ({ ...withValues(held, { siteId: id }), siteChosen: true }));
  if (options.length === 0) return null;
  return (
    <SelectField
      label={t('site')}
      placeholder={t('chooseSite')}
      options={options}
      value={siteId}
      onChange={choose}
      onClear={() => choose()}
      error={error}
    />
  );
}
