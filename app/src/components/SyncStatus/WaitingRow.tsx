import type { QueueEntry } from '@incident/core/device/entry';
import { useText } from '../../i18n/useText';
import { useSyncStatus } from '../../store/sync';
import { ListRow } from '../kit/ListRow';
import { ProgressBar } from '../kit/ProgressBar';
import { Stack } from '../kit/Stack';
import { useEntryWords } from './useEntryWords';

type Props = { entries: readonly [QueueEntry, ...QueueEntry[]] };

/** One record's unsent changes and files. */
export function WaitingRow({ entries }: Props) {
  const t = useText('syncStatus');
  const words = useEntryWords();
  const [first] = entries;
  const fraction = useSyncStatus(({ upload }) =>
    upload?.recordId === first.change.recordId ? upload.fraction : undefined,
  );
  const count = entries.reduce((sum, { unsentFiles }) => sum + (unsentFiles?.length ?? 0), 0);
  const summary = words.summary(first, entries.every(({ pushed }) => pushed) ? t('textArrived') : undefined);
  return (
    <Stack gap="xs" testID="waiting">
      <ListRow
        icon={fraction === undefined ? 'time-outline' : 'cloud-upload-outline'}
        title={words.title(entries.at(-1) ?? first)}
        subtitle={count ? `${summary} · ${t('filesLeft', { count })}` : summary}
      />
      {fraction !== undefined && <ProgressBar value={fraction} label={t('uploading')} />}
    </Stack>
  );
}
