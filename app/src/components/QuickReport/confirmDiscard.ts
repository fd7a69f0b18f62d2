import type { ReportInput } from '@incident/core/report/input';
import { translator } from '@incident/core/text/translate';
import { currentLanguage } from '../../i18n/language';
import { discardReport } from '../../store/unfinishedReports';
import { confirm } from '../kit/confirm';

/** Resolves to whether the user went through with it. */
export async function confirmDiscard(report: ReportInput): Promise<boolean> {
  const t = translator('report', currentLanguage());
  const confirmed = await confirm({
    title: t(report.original ? 'discardEditQuestion' : 'discardQuestion'),
    text: t('discardWhy'),
    confirmLabel: t('discard'),
    danger: true,
  });
  if (confirmed) await discardReport(report.incidentId);
  return confirmed;
}
