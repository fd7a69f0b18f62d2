import type { Incident, IncidentStatus, Severity } from '@incident/core/records/incident';
import { incidentStatusLabels, nearMissLabel, severityLabels } from '@incident/core/text/vocabulary';
import { incidentListText } from '../i18n/incidents';
import { useLanguage } from '../i18n/language';
import type { Tone } from '../theme';
import { Badge } from './Badge';

const statusTones: Record<IncidentStatus, Tone> = {
  draft: 'neutral',
  reported: 'info',
  investigating: 'info',
  actions_open: 'info',
  closed: 'success',
};
const severityTones: Record<Severity, Tone> = {
  minor: 'success',
  moderate: 'warning',
  serious: 'danger',
  fatal: 'danger',
};

type Props = { incident: Pick<Incident, 'status' | 'severity' | 'nearMiss' | 'importId'> };

export function IncidentBadges({ incident: { status, severity, nearMiss, importId } }: Props) {
  const language = useLanguage();
  return (
    <>
      <Badge label={incidentStatusLabels[status][language]} tone={statusTones[status]} />
      {severity && <Badge label={severityLabels[severity][language]} tone={severityTones[severity]} />}
      {nearMiss && <Badge label={nearMissLabel[language]} tone="neutral" />}
      {!!importId && <Badge label={incidentListText.phrases.imported[language]} tone="neutral" />}
    </>
  );
}
