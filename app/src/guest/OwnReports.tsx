import { isAllSent, type KeptReport } from '@incident/core/posters/outbox';
import { useState } from 'react';
import { Card } from '../components/kit/Card';
import { ListRow } from '../components/kit/ListRow';
import { useText } from '../i18n/useText';
import { showReceipt } from './address';
import { reportsIn, useKept } from './kept';

const hasQuestion = ({ state }: KeptReport) => state?.messages.at(-1)?.from === 'team';
const needsAttention = (report: KeptReport) => !isAllSent(report) || hasQuestion(report);

/** The reports on this phone: all of them, or those that do or do not wait for their writer. */
export function OwnReports({ needingAttention }: { needingAttention?: boolean }) {
  const t = useText('guest');
  const words = useText('vocabulary');
  const kept = reportsIn(useKept());
  // One that goes while the page is open stays on top, so that its writer sees it arrive and does not write it again.
  const [waited] = useState(() => kept.filter(needsAttention).map(({ receipt }) => receipt));
  const isOnTop = (report: KeptReport) => waited.includes(report.receipt) || needsAttention(report);
  const reports = kept
    .filter(({ state, written }) => state ?? written)
    .filter((report) => needingAttention === undefined || isOnTop(report) === needingAttention);
  if (reports.length === 0) return null;

  function standing(report: KeptReport): string {
    const { state, unsentPhotos } = report;
    if (!state) return t('notSent');
    if (unsentPhotos.length > 0) return t('photosWaiting', { number: unsentPhotos.length });
    if (!isAllSent(report)) return t('waiting');
    if (hasQuestion(report)) return t('newQuestion');
    return state.status ? words(`incidentStatus.${state.status}`) : t('received');
  }

  const name = ({ state, title }: KeptReport) =>
    [state?.number && `#${state.number}`, title].filter(Boolean).join(' ') || t('received');

  return (
    <Card title={t('yours')} gap="xs">
      {reports.map((report) => (
        <ListRow
          key={report.receipt}
          icon={
            isAllSent(report)
              ? hasQuestion(report)
                ? 'chatbubbles-outline'
                : 'checkmark-circle-outline'
              : 'cloud-offline-outline'
          }
          title={name(report)}
          subtitle={standing(report)}
          onPress={() => showReceipt(report.receipt)}
        />
      ))}
    </Card>
  );
}
