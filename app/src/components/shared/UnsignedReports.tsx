import { categoryLabels } from '@incident/core/text/vocabulary';
import { useEffect, useState } from 'react';
import { useAttempt } from '../../hooks/useAttempt';
import { useFormat } from '../../i18n/useFormat';
import { useText } from '../../i18n/useText';
import { useMe } from '../../store/records';
import {
  claimReport,
  declineReports,
  listUnsignedReports,
  type UnsignedReport,
} from '../../store/unsignedReports';
import { AppText } from '../kit/AppText';
import { ListRow } from '../kit/ListRow';
import { Notice } from '../kit/Notice';
import { PillButton } from '../kit/PillButton';
import { Sheet } from '../kit/Sheet';
import { Stack } from '../kit/Stack';

const warn = (error: unknown) => console.warn('The unsigned reports are not available', error);

/** Asks the member whether the reports that were written while nobody was signed in are theirs. */
export function UnsignedReports() {
  const t = useText('session');
  const report = useText('report');
  const format = useFormat();
  const { name } = useMe();
  const attempt = useAttempt();
  const [reports, setReports] = useState<UnsignedReport[]>([]);
  // A claimed one stays listed, so that no other report's button moves under the finger.
  const [claimed, setClaimed] = useState<string[]>([]);
  useEffect(() => void listUnsignedReports().then(setReports, warn), []);

  const open = reports.map(({ id }) => id).filter((id) => !claimed.includes(id));
  if (!open.length) return null;
  const close = () => setReports([]);
  const decline = () => void declineReports(open).catch(warn).then(close);
  const claim = (id: string) =>
    attempt.run(async () => {
      await claimReport(id);
      setClaimed((ids) => [...ids, id]);
    });
  const failure = attempt.errorBesides();

  return (
    <Sheet
      title={t('yoursTitle', { count: reports.length })}
      onClose={close}
      footer={
        <PillButton variant="text" label={t(claimed.length ? 'restNotMine' : 'notMine')} onPress={decline} />
      }
    >
      <AppText>{t('yoursText', { count: reports.length, name })}</AppText>
      {reports.map(({ id, category, occurredAt, photoPaths, isReported }) => (
        <Stack key={id} gap="xs">
          <ListRow
            icon={isReported ? 'document-text-outline' : 'create-outline'}
            title={format.date(occurredAt, 'dateTime')}
            subtitle={[
              category && format.phrase(categoryLabels[category]),
              photoPaths.length > 0 && report('photos', { count: photoPaths.length }),
              !isReported && t('notFinished'),
            ]
              .filter(Boolean)
              .join(' · ')}
          />
          <PillButton
            label={t(claimed.includes(id) ? 'claimed' : isReported ? 'claimAndSend' : 'claim')}
            disabled={claimed.includes(id)}
            onPress={() => claim(id)}
          />
        </Stack>
      ))}
      {failure && <Notice tone="danger" text={failure} />}
    </Sheet>
  );
}
