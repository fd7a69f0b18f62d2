import type { Incident, IncidentStatus, Severity } from '@incident/core/records/incident';
import { phrase } from '@incident/core/text/translate';
import { incidentStatusLabels, nearMissLabel, severityLabels } from '@incident/core/text/vocabulary';
import { useLanguage } from '../../i18n/language';
import type { Tone } from '../../theme';
import { Badge } from '../kit/Badge';

const IMPORTED = phrase('incidentList', 'imported');
const BY_POSTER = phrase('posters', 'byPoster');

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

type Props = { incident: Pick<Incident, 'status' | 'severity' | 'nearMiss' | 'importId' | 'posterId'> };

export function IncidentBadges({ incident: { status, severity, nearMiss, importId, posterId } }: Props) {
  const language = useLanguage();
  return (
    <>
      <Badge label={incidentStatusLabels[status][language]} tone={statusTones[status]} />
      {severity && <Badge label={severityLabels[severity][language]} tone={severityTones[severity]} />}
      {nearMiss && <Badge label={nearMissLabel[language]} tone="neutral" />}
      {!!posterId && <Badge label={BY_POSTER[language]} tone="neutral" icon="qr-code-outline" />}
      {!!importId && <Badge label={IMPORTED[language]} tone="neutral" />}
    </>
  );
}
