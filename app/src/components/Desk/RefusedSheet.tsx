import type { Incident } from '@incident/core/records/incident';
import { useText } from '../../i18n/useText';
import { ListRow } from '../kit/ListRow';
import { PillButton } from '../kit/PillButton';
import { Sheet } from '../kit/Sheet';
import { Stack } from '../kit/Stack';
import { incidentName } from '../shared/incidentName';

export type Outcome = { refused: { incident: Incident; reason: string }[]; total: number };

/** The rows that a change to a selection left as they were, each with its reason. */
export function RefusedSheet({ refused, total, onClose }: Outcome & { onClose: () => void }) {
  const t = useText('desk');
  const common = useText('common');
  return (
    <Sheet
      title={t('refused', { some: refused.length, total })}
      onClose={onClose}
      footer={<PillButton label={common('done')} onPress={onClose} />}
    >
      <Stack gap="none">
        {refused.map(({ incident: { id, number, title }, reason }) => (
          <ListRow key={id} testID="refused-row" title={incidentName(number, title)} subtitle={reason} />
        ))}
      </Stack>
    </Sheet>
  );
}
