import { useText } from '../../i18n/useText';
import { useNewestIncidents } from '../../store/ordered';
import { incidentName } from '../shared/incidentName';
import { OptionSheet } from '../kit/OptionSheet';
import { isCounted } from '@incident/core/rules/status';

type Props = { except: readonly (string | undefined)[]; onPick: (id: string) => void; onClose: () => void };

export function IncidentPicker({ except, onPick, onClose }: Props) {
  const t = useText('standard');
  const options = useNewestIncidents()
    .filter((incident) => isCounted(incident) && !except.includes(incident.id))
    .map((incident) => ({ value: incident.id, label: incidentName(incident.number, incident.title) }));
  return (
    <OptionSheet
      title={t('linkIncident')}
      options={options}
      value={undefined}
      onChange={onPick}
      onClose={onClose}
    />
  );
}
