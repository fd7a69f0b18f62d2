import { isPressing } from '@incident/core/records/alert';
import type { Incident } from '@incident/core/records/incident';
import { useAttempt } from '../../hooks/useAttempt';
import { useText } from '../../i18n/useText';
import { markReadQuietly } from '../../store/alerts';
import { currentRecords, save } from '../../store/records';
import { Notice } from '../kit/Notice';
import { PillButton } from '../kit/PillButton';
import { incidentName } from '../shared/incidentName';

export function OnItButton({ incident, onAnswered }: { incident: Incident; onAnswered?: () => void }) {
  const { id, number, title } = incident;
  const t = useText('urgent');
  const { run, busy, error } = useAttempt();

  async function answer() {
    await save({ entity: 'incident', recordId: id, fields: { acknowledged: true } });
    onAnswered?.();
    const alerts = currentRecords().children('alert', id);
    alerts.filter((alert) => isPressing(alert) && !alert.read).forEach(markReadQuietly);
  }

  return (
    <>
      {error && <Notice tone="warning" text={error} />}
      <PillButton
        variant="danger"
        icon="hand-left-outline"
        label={t('onIt')}
        accessibilityLabel={t('onThis', { name: incidentName(number, title) })}
        busy={busy}
        onPress={() => run(answer)}
      />
    </>
  );
}
