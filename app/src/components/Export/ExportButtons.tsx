import { stepOf, type Delivery } from '@incident/core/device/delivery/delivery';
import { childEntitiesOf } from '@incident/core/kinds/kinds';
import type { Incident } from '@incident/core/records/incident';
import { useState } from 'react';
import { download } from '../../api/download';
import { useAttempt } from '../../hooks/useAttempt';
import { useText } from '../../i18n/useText';
import { deliver, useDelivery } from '../../store/delivery';
import { confirm } from '../kit/confirm';
import { Notice } from '../kit/Notice';
import { FormatButtons, type Format } from '../shared/FormatButtons';
import { useEntryWords } from '../SyncStatus/useEntryWords';

/** No document holds messages. */
const exportedKinds = [
  'incident' as const,
  ...childEntitiesOf('incident').filter((entity) => entity !== 'message'),
];

type Props = {
  incident: Incident;
  /** The file's, before the incident's number. */
  name: string;
  labels: Record<Format, string>;
  params: object;
};

export function ExportButtons({ incident: { id, number }, name, labels, params }: Props) {
  const t = useText('export');
  const common = useText('common');
  const say = useText('delivery');
  const { run, busy, error } = useAttempt();
  const [chosen, setChosen] = useState<Format>('pdf');
  const words = useEntryWords();
  const { waiting } = useDelivery(id, exportedKinds);

  const partsOf = (entries: Delivery['waiting']) => [...new Set(entries.map(words.kind))].join(', ');

  /** The server makes the file from what it has. */
  async function isWholeEnough(): Promise<boolean> {
    const after = await deliver(id, exportedKinds);
    const missing = [...after.waiting, ...after.refused.filter((entry) => !stepOf(entry))];
    if (!missing.length) return true;
    const text = say('exportMissing', { parts: partsOf(missing) });
    return confirm({ title: say('exportIncomplete'), text, confirmLabel: say('exportAnyway') });
  }

  function exportAs(format: Format) {
    setChosen(format);
    return run(async () => {
      if (await isWholeEnough())
        await download(`/incidents/${id}/export`, `${name}-${number}.${format}`, { format, ...params });
    });
  }

  return (
    <>
      {waiting.length > 0 && (
        <Notice
          tone="warning"
          text={number ? say('exportWaiting', { parts: partsOf(waiting) }) : t('pending')}
        />
      )}
      {error && (
        <Notice
          tone="danger"
          title={t('failed')}
          text={error}
          action={{ label: common('retry'), onPress: () => exportAs(chosen) }}
        />
      )}
      <FormatButtons labels={labels} busy={busy ? chosen : undefined} disabled={!number} onPress={exportAs} />
    </>
  );
}
