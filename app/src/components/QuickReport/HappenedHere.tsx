import { withHappenedHere, type ReportInput } from '@incident/core/report/input';
import { useText } from '../../i18n/useText';
import { changeReport } from '../../store/unfinishedReports';
import { ChoiceChips } from '../kit/ChoiceChips';

/** Asked when the device's position may not be the report's. Until it is a yes, the report has none. */
export function HappenedHere({ report, hint }: { report: ReportInput; hint?: string }) {
  const t = useText('circumstances');
  const { incidentId, happenedHere, unsafeSituation } = report;
  return (
    <ChoiceChips
      label={t(unsafeSituation ? 'isHere' : 'happenedHere')}
      hint={hint}
      options={(['here', 'elsewhere'] as const).map((value) => ({ value, label: t(value) }))}
      value={happenedHere === undefined ? undefined : happenedHere ? 'here' : 'elsewhere'}
      onChange={(answer) => changeReport(incidentId, (held) => withHappenedHere(held, answer === 'here'))}
    />
  );
}
