import { problem } from '@incident/core/problems';
import type { ReportInput } from '@incident/core/report/input';
import { editOf } from '@incident/core/report/submit';
import { derivedId } from '@incident/core/records/ids';
import { useAttempt } from '../../hooks/useAttempt';
import { useProblemText } from '../../i18n/useProblemText';
import { useText } from '../../i18n/useText';
import { useRecord } from '../../store/records';
import { postToThread } from '../../store/refused';
import { Notice } from '../kit/Notice';
import { PillButton } from '../kit/PillButton';
import { Stack } from '../kit/Stack';
import { toastDelivery } from '../shared/toastDelivery';
import { asText, useEntryWords } from './useEntryWords';

type Props = { report: ReportInput; onPosted: () => unknown };

/** Says why the edit cannot be saved, and moves its text and photos to the thread. */
export function PostEdit({ report, onPosted }: Props) {
  const t = useText('syncStatus');
  const describe = useProblemText();
  const words = useEntryWords();
  const { run, busy, error } = useAttempt();
  const { incidentId } = report;
  const isClosed = useRecord('incident', incidentId)?.status === 'closed';
  const edit = editOf(report);
  const text = asText(words.lines(edit));
  const photos = edit.add?.photoPaths ?? [];

  async function post() {
    const source = derivedId(incidentId, report.base ?? 0, text, ...photos);
    const ids = await postToThread({ source, incidentId, text, photos });
    await onPosted();
    void toastDelivery(t('posted'), ...ids);
  }

  return (
    <Stack gap="sm" style={{ width: '100%' }}>
      <Notice
        tone="warning"
        text={error ?? describe(problem(isClosed ? 'incident_closed' : 'incident_locked'))}
      />
      {(!!text || photos.length > 0) && (
        <PillButton icon="chatbubble-outline" label={t('post')} busy={busy} onPress={() => run(post)} />
      )}
    </Stack>
  );
}
